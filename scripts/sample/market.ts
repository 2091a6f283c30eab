import {
  appraise,
  DAY_MS,
  HOUR_MS,
  lineOf,
  lineValueOf,
  MINUTE_MS,
  type Catalogue,
  type TradeLine,
  type TradeSides,
} from '@pet-trade/core'
import type { Cast, Player, Stage } from './stage'

const NOTES = ['Small adds welcome!', 'Looking for my dream pet', 'Online after school', 'Upgrading, so no downgrades please', '']
/** Hours of the UTC day, the busiest first. */
const HOURS = [19, 20, 18, 21, 17, 16, 22, 15, 23, 14, 0, 13, 1, 12, 10, 8]
const DAYS = 9
const TRADES_A_DAY = 14

export interface SampleTrade extends TradeSides {
  /** Filled in when the post is played. */
  id: string
  owner: Player
  agoMs: number
}

export interface Market {
  post: (owner: Player, agoMs: number, note?: string) => SampleTrade
  offer: (trade: SampleTrade, from: Player, afterMs: number) => { id: string }
  /** An offer that is accepted an hour after the post and, if `completes`, completed and rated an hour later. */
  deal: (trade: SampleTrade, partner: Player, completes: boolean) => void
}

export const openMarket = ({ dice, call, at }: Stage, catalogue: Catalogue): Market => {
  const valueOf = (line: TradeLine): number => lineValueOf(line, catalogue) ?? Infinity
  const pets = catalogue.items
    .filter(({ category, values }) => category === 'pet' && values.FR)
    .map(({ id }) => lineOf(id, 'FR'))
    .sort((one, other) => valueOf(other) - valueOf(one))
  const stock = [...pets, ...pets.map(({ itemId }) => lineOf(itemId, 'NFR'))].sort((one, other) => valueOf(other) - valueOf(one))

  /** Up to three other pets that are worth roughly as much. */
  const matchFor = (side: TradeLine[]): TradeLine[] => {
    const lines: TradeLine[] = []
    let missing = appraise({ give: side, get: [] }, catalogue).give * dice.between(0.86, 1.16)
    for (let slot = dice.pick([1, 2, 3]); slot > 0; slot--) {
      const isFree = ({ itemId }: TradeLine): boolean => ![...side, ...lines].some((line) => line.itemId === itemId)
      const line = stock.find((found) => valueOf(found) <= (slot > 1 ? missing * 0.65 : missing) && isFree(found))
      if (!line) break
      lines.push(line)
      missing -= valueOf(line)
    }
    return lines
  }

  const post: Market['post'] = (owner, agoMs, note = dice.pick(NOTES)) => {
    const give = [dice.pick(pets.slice(0, 60), 2)]
    const trade = { id: '', owner, agoMs, give, get: matchFor(give) }
    at(agoMs, async () => Object.assign(trade, await call(owner, 'POST /trades', { give, get: trade.get, note })))
    return trade
  }

  const offer: Market['offer'] = (trade, from, afterMs) => {
    const made = { id: '' }
    const items = matchFor(trade.give)
    at(trade.agoMs - afterMs, async () => Object.assign(made, await call(from, `POST /trades/${trade.id}/offers`, { items })))
    return made
  }

  const deal: Market['deal'] = (trade, partner, completes) => {
    const made = offer(trade, partner, HOUR_MS / 2)
    at(trade.agoMs - HOUR_MS, () => call(trade.owner, `POST /offers/${made.id}/accept`))
    if (!completes) return
    at(trade.agoMs - 2 * HOUR_MS, async () => {
      await call(trade.owner, `POST /trades/${trade.id}/complete`)
      for (const rater of [trade.owner, partner])
        await call(rater, `POST /trades/${trade.id}/rating`, { stars: dice.pick([5, 4, 3], 2) })
    })
  }

  return { post, offer, deal }
}

/** Nine days of trading among the other traders, so that the oldest trades have closed themselves. */
export const planEverydayTrades = ({ dice, call, at, now }: Stage, { others }: Cast, market: Market): void => {
  const sinceMidnight = now % DAY_MS
  for (let count = 0; count < DAYS * TRADES_A_DAY; count++) {
    const agoMs = sinceMidnight + (count % DAYS) * DAY_MS - (dice.pick(HOURS, 2) + dice.between(0, 1)) * HOUR_MS
    const owner = others[Math.floor(count / DAYS)]!
    const visitor = (): Player => dice.pick(others.filter((player) => player !== owner))
    const trade = market.post(owner, agoMs)
    market.offer(trade, visitor(), dice.between(5, 25) * MINUTE_MS)

    const fate = dice.pick(['open', 'open', 'open', 'open', 'completed', 'completed', 'completed', 'pending', 'closed'])
    if (fate === 'closed') at(agoMs - 3 * HOUR_MS, () => call(owner, `POST /trades/${trade.id}/close`))
    else if (fate !== 'open') market.deal(trade, visitor(), fate === 'completed')
  }
  others.slice(-8).forEach((owner, index) => {
    const trade = market.post(owner, (4 + index * 23) * MINUTE_MS)
    market.offer(trade, others[index]!, 15 * MINUTE_MS)
  })
}
