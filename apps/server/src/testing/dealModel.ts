/**
 * What should happen to one trade, written apart from the server's code. The `owner` posted it; the `visitor` and the `moderator`
 * may offer. A step changes the state and returns the notices that it causes, as `[player, kind]`, or returns null for a refusal.
 */
export const newDeal = () => ({
  status: 'open',
  isHidden: false,
  isLate: false,
  isBlocked: false,
  offers: [],
  boosts: [],
  out: {},
})

export const dealOf = ({ offers }) => offers.find(({ status }) => status === 'accepted')
export const shownStatusOf = (deal) => (deal.isHidden ? 'hidden' : deal.status)

const is = (deal, ...statuses) => statuses.includes(shownStatusOf(deal))
const waiting = ({ offers }, by) => offers.filter(({ status, from }) => status === 'pending' && (!by || from === by))
const mark = (offers, status) => offers.forEach((offer) => (offer.status = status))
const parties = (deal) => ['owner', dealOf(deal)?.from].filter(Boolean)

/** A boost that has time left runs whenever its trade is open. Each of the others has one notice of its end. */
export const runningBoostOf = (deal) => (is(deal, 'open') ? deal.boosts.find(({ isOver }) => !isOver) : undefined)
const endBoosts = (deal) => deal.boosts.forEach((boost) => (boost.isOver = true))

const decline = (offers) => {
  mark(offers, 'declined')
  return [...new Set(offers.map(({ from }) => from))].map((maker) => [maker, 'offer_declined'])
}

const callOff = (deal, by) => {
  const offer = dealOf(deal)
  if (!offer || deal.status === 'completed') return []
  const told = parties(deal).filter((party) => party !== by)
  offer.status = offer.from === by ? 'withdrawn' : 'declined'
  deal.status = 'open'
  return told.map((party) => [party, by ? 'deal_called_off' : 'deal_expired'])
}

const close = (deal, by) => {
  if (deal.status === 'completed') return []
  const notices = [...callOff(deal, by), ...decline(waiting(deal))]
  deal.status = 'closed'
  return notices
}

const leave = (how) => (deal, by) => {
  deal.out[by] = how
  if (by === 'owner') endBoosts(deal)
  if (by === 'owner') return close(deal, by)
  mark(waiting(deal, by), 'withdrawn')
  return dealOf(deal)?.from === by ? callOff(deal, by) : []
}

export const DEAL_STEPS = {
  offer: (deal, by, { items }) => {
    const isBarred = by === 'owner' || (by === 'visitor' && deal.isBlocked)
    if (isBarred || !is(deal, 'open') || waiting(deal, by).some((offer) => offer.items === items)) return null
    deal.offers.push({ from: by, items, status: 'pending', wasAccepted: false })
    runningBoostOf(deal)?.offered.push(by)
    return [['owner', 'offer_received']]
  },
  accept: (deal, by, { offer }) => {
    if (by === 'owner' && offer.status === 'accepted') return []
    if (by !== 'owner' || offer.status !== 'pending') return null
    mark(waiting(deal, offer.from), 'declined')
    Object.assign(offer, { status: 'accepted', wasAccepted: true })
    deal.status = 'pending'
    return [[offer.from, 'offer_accepted'], ...decline(waiting(deal))]
  },
  decline: (deal, by, { offer }) => {
    if (by === 'owner' && offer.status === 'declined') return []
    if (by !== 'owner' || offer.status === 'withdrawn' || !is(deal, 'open', 'pending')) return null
    return offer.status === 'accepted' ? callOff(deal, by) : decline([offer])
  },
  withdraw: (deal, by, { offer }) => {
    if (by !== offer.from || !['pending', 'withdrawn'].includes(offer.status)) return null
    offer.status = 'withdrawn'
    return []
  },
  'call-off': (deal, by, { offer }) => {
    if (![offer.from, 'owner'].includes(by) || !offer.wasAccepted) return null
    if (offer.status !== 'accepted') return []
    return is(deal, 'pending') ? callOff(deal, by) : null
  },
  complete: (deal, by) => {
    if (by !== 'owner' || !is(deal, 'pending', 'completed')) return null
    const notices = is(deal, 'pending') ? [[dealOf(deal).from, 'deal_completed']] : []
    deal.status = 'completed'
    return notices
  },
  close: (deal, by) => (by === 'owner' && is(deal, 'open', 'pending', 'closed') ? close(deal, by) : null),
  /** Hides the trade, or puts it back. */
  hide: (deal) => {
    deal.isHidden = !deal.isHidden
    const notices = parties(deal).map((party) => [party, deal.isHidden ? 'trade_hidden' : 'trade_unhidden'])
    return [...notices, ...(deal.isLate && !deal.isHidden ? close(deal) : decline(waiting(deal)))]
  },
  expire: (deal) => {
    deal.isLate = true
    endBoosts(deal)
    return deal.isHidden ? [] : close(deal)
  },
  /** The visitor wishes for what the trade gives. */
  boost: (deal, by) => {
    if (by !== 'owner' || !is(deal, 'open') || runningBoostOf(deal)) return null
    deal.boosts.push({ isOver: false, saw: [], opened: [], offered: [] })
    return deal.isBlocked || deal.out.visitor ? [] : [['visitor', 'wish_boosted']]
  },
  view: (deal, by, { isOpened }) => {
    if (by !== 'owner') runningBoostOf(deal)?.[isOpened ? 'opened' : 'saw'].push(by)
    return []
  },
  day: (deal) => (endBoosts(deal), []),
  block: (deal, by) => {
    deal.isBlocked = true
    return dealOf(deal)?.from === 'visitor' ? callOff(deal, by) : decline(waiting(deal, 'visitor'))
  },
  suspend: leave('suspended'),
  delete: leave('deleted'),
}
