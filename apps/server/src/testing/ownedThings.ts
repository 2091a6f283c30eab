import { randomUUID } from 'node:crypto'
import { lineOf } from '@pet-trade/core'
import { expect } from 'vitest'
import { connectChat } from './chatClient'
import { aPicture, reportForm } from './scamReports'

export const SIDES = { give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'FR')] }
export const OFFER = { items: [lineOf('crow', 'FR')] }

export const aPet = (fields) => ({ id: randomUUID(), itemId: 'owl', stage: 'junior', ...fields })

export const fileForm = (field, data) => {
  const form = new FormData()
  form.append(field, new Blob([data]), field)
  return form
}

export const pictureForm = async () => fileForm('image', await aPicture().png().toBuffer())

/** Makes things that belong to a Pro `player`, through the real routes and socket. `peer` is whoever they deal with. */
export const thingsOf = (server, player, peer) => {
  const call = async (as, route, body) => {
    const reply = await server.call(route, { as, body })
    expect(reply.status, `${route}: ${reply.body.message}`).toBe(200)
    return reply.body
  }
  const post = async (as, note) => (await call(as, 'POST /trades', { ...SIDES, note })).id

  /** A trade of `owner`, with an offer, taken through these steps. */
  const deal = async (owner, visitor, steps) => {
    const tradeId = await post(owner)
    const { id: offerId } = await call(visitor, `POST /trades/${tradeId}/offers`, OFFER)
    if (steps.includes('accept')) await call(owner, `POST /offers/${offerId}/accept`)
    if (steps.includes('complete')) await call(owner, `POST /trades/${tradeId}/complete`)
    return { tradeId, offerId }
  }

  const message = async (from, to, fields = { text: 'Hello there' }) => {
    const { id: conversationId } = await call(from, 'POST /conversations', { userId: to.id, tradeId: fields.tradeId })
    await (await connectChat(server, from)).send(conversationId, fields)
    const { messages } = await call(from, `GET /conversations/${conversationId}/messages`)
    return { conversationId, messageId: messages[0].id }
  }

  const report = async (as, gameUsername, description) => {
    const images = [await aPicture().jpeg().toBuffer()]
    const { id } = await call(as, 'POST /reports', reportForm(gameUsername, { description, images }))
    const { imageUrls } = (await call(as, 'GET /reports')).reports.find((listed) => listed.id === id)
    return { id, imagePath: imageUrls[0].replace('/api', '') }
  }

  return {
    player,
    peer,
    call,
    trade: (note) => post(player, note),
    peerTrade: () => post(peer),
    offerReceived: (...steps) => deal(player, peer, steps),
    offerMade: (...steps) => deal(peer, player, steps),
    messageSent: (fields) => message(player, peer, fields),
    messageReceived: (fields) => message(peer, player, fields),
    report: (gameUsername = 'suspect', description = undefined) => report(player, gameUsername, description),
    peerReport: () => report(peer, 'suspect'),
    pet: (fields) => call(player, 'PUT /pets', aPet(fields)),
    avatar: async (as = player) => (await call(as, 'PUT /me/avatar', await pictureForm())).avatarUrl.replace('/api', ''),
    flag: async (kind, targetId, as = player) => (await call(as, 'POST /flags', { kind, targetId, reason: 'spam' })).caseId,
  }
}
