import { expect, test } from 'vitest'
import { connectChat, openChat, threadOf } from '#server/testing/chatClient'
import { SIDES } from '#server/testing/ownedThings'
import { reportForm } from '#server/testing/scamReports'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const NAMES = { displayName: 'Owl Fan', gameUsername: 'owl_fan' }

const refusalsFromNow = () => {
  const heard = []
  server.context.listeners.push({ textRefused: async (_context, event) => void heard.push(event) })
  return heard
}

test.each([
  ['note', 'POST /trades', { ...SIDES, note: 'My Snap is sample2012' }, 'My Snap is sample2012'],
  ['bio', 'PUT /me', { ...NAMES, bio: 'free pets at rb.gy/abc' }, 'rb.gy/abc'],
  ['displayName', 'PUT /me', { ...NAMES, displayName: 'Pet Trade Moderator' }, 'Pet Trade Moderator'],
  ['displayName', 'PUT /me', { ...NAMES, displayName: 'Deleted user' }, 'Deleted user'],
  ['gameUsername', 'PUT /me', { ...NAMES, gameUsername: 'AddMyInsta' }, 'AddMyInsta'],
  ['gameUsername', 'POST /reports', reportForm('call5551234567'), '5551234567'],
])('an unsafe %s in %s is refused with its words, and announced', async (field, route, body, words) => {
  const as = await server.addPlayer({ pro: true })
  const heard = refusalsFromNow()
  expect(await server.call(route, { as, body })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(`${field}: Take out “${words}”.`) },
  })
  expect(heard).toMatchObject([{ player: { id: as.id }, words }])
  expect((await server.call('GET /me', { as })).body.displayName).toBe(as.displayName)
})

test.each([false, true])('an unsafe message is refused with its words, and announced (to a child: %s)', async (child) => {
  const [sender, peer] = [await server.addPlayer(), await server.addPlayer({ child })]
  const { id } = await openChat(server, sender, peer)
  const heard = refusalsFromNow()
  const text = 'hey, send me a pic of you'
  expect((await (await connectChat(server, sender)).send(id, { text })).error).toEqual({
    code: 'unsafe_text',
    message: 'Take out “send me a pic of you”. Asking for pictures is not allowed here.',
  })
  expect(heard).toMatchObject([{ player: { id: sender.id }, kind: 'pictures', text }])
  expect(await threadOf(server, peer, id)).toEqual([])
})

test('only a moderator has the mark or a staff name, and a fake one can be reported', async () => {
  const [moderator, player] = [await server.addPlayer({ moderator: true }), await server.addPlayer()]
  await server.call('PUT /me', { as: moderator, body: { ...NAMES, displayName: 'Moderator Sam' } })
  await server.call('PUT /me', { as: player, body: { ...NAMES, isModerator: true, hasModeratorMark: true } })
  expect((await server.call(`GET /users/${moderator.id}`)).body).toMatchObject({
    displayName: 'Moderator Sam',
    isModerator: true,
  })
  expect((await server.call(`GET /users/${player.id}`)).body).toMatchObject({ ...NAMES, isModerator: false })
  expect((await server.call('POST /reports', { as: player, body: reportForm('AdoptMe_Admin') })).status).toBe(200)
})

test('names change too seldom to spell out a message, and the rest of a profile still saves', async () => {
  const as = await server.addPlayer({ pro: true })
  const save = async (displayName, bio) => (await server.call('PUT /me', { as, body: { ...NAMES, displayName, bio } })).status
  for (const name of ['Hello', 'Come to', 'My server', 'And we', 'Can talk']) expect(await save(name)).toBe(200)
  expect([await save('Tonight'), await save('Can talk', 'I like owls')]).toEqual([429, 200])
})
