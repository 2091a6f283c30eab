export const idsOf = (trades) => trades.map(({ id }) => id)

export const feedPage = async (server, query = {}, as = undefined) => {
  const { status, body } = await server.call(`GET /trades?${new URLSearchParams(query)}`, { as })
  if (status !== 200) throw new Error(`The feed answered ${status}: ${body.message}`)
  return body
}

/** The trades of every page from `query` to the end. */
export const walkFeed = async (server, query = {}, as = undefined) => {
  const { trades, nextCursor } = await feedPage(server, query, as)
  return nextCursor ? [...trades, ...(await walkFeed(server, { ...query, cursor: nextCursor }, as))] : trades
}
