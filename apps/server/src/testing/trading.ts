import { lineOf } from '@pet-trade/core'

/** Shorthands for the steps of a trade, through the real routes of a test server. */
export const tradingOn = (server) => {
  const offer = (as, trade, { items = [lineOf('crow', 'FR')], key } = {}) =>
    server.call(`POST /trades/${trade.id}/offers`, { as, body: { items }, headers: key && { 'idempotency-key': key } })
  const answer = (as, offerId, verb) => server.call(`POST /offers/${offerId}/${verb}`, { as })
  const read = async (trade, as) => (await server.call(`GET /trades/${trade.id}`, { as })).body

  /** The trade's status, then each given offer's. */
  const statusesOf = async (trade, ...offerIds) => {
    const { status, offers } = await read(trade)
    return [status, ...offerIds.map((id) => offers.find((found) => found.id === id)?.status)]
  }

  /** An open trade with one waiting offer. */
  const offered = async (options) => {
    const [owner, visitor] = [await server.addPlayer(), await server.addPlayer()]
    const trade = await server.addTrade(owner)
    return { owner, visitor, trade, offerId: (await offer(visitor, trade, options)).body.id }
  }

  /** A pending trade. */
  const accepted = async (options) => {
    const deal = await offered(options)
    await answer(deal.owner, deal.offerId, 'accept')
    return deal
  }

  return { offer, answer, read, statusesOf, offered, accepted }
}
