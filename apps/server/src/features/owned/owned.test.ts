import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const [cow, owl] = [
  { itemId: 'cow', form: 'NP' },
  { itemId: 'owl', form: 'FR' },
]
const anEdit = (...changes) => ({ id: randomUUID(), changes })
const send = (as, ...edits) => server.call('POST /my-items/edits', { as, body: { edits } })
const stacksOf = async (as) => (await server.call('GET /my-items', { as })).body.stacks

test('edits from two devices all count, and each once, however often it is sent', async () => {
  const player = await server.addPlayer()
  const phone = [anEdit({ ...cow, by: 2 }), anEdit({ ...owl, by: 1 })]
  const tablet = [{ ...anEdit({ ...cow, by: 3 }, { ...owl, isLocked: true }), id: randomUUID().toUpperCase() }]
  await Promise.all([send(player, ...phone, ...phone), send(player, ...tablet), send(player, ...phone), send(player, ...tablet)])
  expect(await stacksOf(player)).toEqual([
    { ...cow, qty: 5, isLocked: false },
    { ...owl, qty: 1, isLocked: true },
  ])
})

test('a full list keeps what it has and says what it left out, and too large a request is refused', async () => {
  const player = await server.addPlayer()
  const many = Array.from({ length: 1000 }, (_, at) => ({
    itemId: String(at).padStart(120, 'x'),
    form: 'MFR',
    atLeast: 9999,
    isLocked: true,
  }))
  expect((await send(player, anEdit(...many), anEdit(cow))).status).toBe(400)
  await send(player, anEdit(...many))
  const { body } = await send(player, anEdit({ ...cow, by: 1 }, { ...many[0], by: -1 }))
  expect([body.leftOut, body.stacks.length, body.stacks[0].qty]).toEqual([1, 1000, 9998])
})
