import { randomUUID } from 'node:crypto'
import { DAY_MS, DEFAULT_GROWTH_TABLE, KEPT_STEPS, MAX_PETS, MINUTE_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { describe, expect, test, vi } from 'vitest'
import { users } from '#server/db/schema/accounts'
import { petEditReceipts, petEditSeries, pets as petRows, petSteps } from '#server/db/schema/pets'
import { moderationLog } from '#server/db/schema/safety'
import { serverForTests } from '#server/testing/serverForTests'
import { aPet } from '../../../../../packages/core/src/testing/pets'

const server = serverForTests()

const aPro = () => server.addPlayer({ pro: true })
const inMinutes = (minutes) => new Date(server.clock.now().getTime() + minutes * MINUTE_MS).toISOString()
const several = (length, fields) => Array.from({ length }, (_, index) => aPet({ number: index + 1, ...fields }))
const queued = (...edits) => edits.map((edit) => ({ id: randomUUID(), edit }))
const inSeries = (edits, id = randomUUID()) => edits.map((one, index) => ({ ...one, series: { id, number: index + 1 } }))
const send = (as, edits, revision) => server.call('POST /pets/edits', { as, body: { edits, revision } })
const sync = async (as, ...edits) => (await send(as, queued(...edits))).body
const put = (as, body) => server.call('PUT /pets', { as, body })
const petsOf = async (as) => (await server.call('GET /pets', { as })).body.pets
const add = (...pets) => ({ type: 'add', pets })
const log = (pet, tasks) => ({ type: 'log', petId: pet.id, tasks })
const remove = (pet) => ({ type: 'remove', petId: pet.id })
const reasons = ({ refused }) => refused.map(({ reason }) => reason)

describe('PUT /pets', () => {
  test('adds and replaces a pet from its plain fields, and tells the other devices', async () => {
    const [player, refresh] = [await aPro(), vi.spyOn(server.context.live, 'refresh')]
    const pet = { id: randomUUID(), itemId: 'owl', nickname: '<b>Hoot</b>', stage: 'teen', remindAt: inMinutes(1) }
    expect(await put(player, pet)).toMatchObject({ status: 200, body: pet })
    await sync(player, log(pet, 3))
    await put(player, { id: pet.id.toUpperCase(), itemId: 'owl', stage: 'teen' })
    expect(await petsOf(player)).toEqual([aPet({ id: pet.id, stage: 'teen', tasks: 3 })])
    expect(refresh).toHaveBeenCalledWith([player.id], 'pets')
  })

  test('keeps all of a stay in the Pen', async () => {
    const pen = { stage: 'junior', at: inMinutes(60), mode: 'offline' }
    expect((await put(await aPro(), aPet({ pen }))).body.pen).toEqual(pen)
  })

  test.each([
    ['remindAt', '2027-03-10T11:59:00Z'],
    ['remindAt', '9999-12-31T23:59:59-23:00'],
    ['remindAt', 'soon'],
    ['itemId', 'no-such-pet'],
    ['itemId', 'cat-plush'],
    ['stage', 'adult'],
    ['nickname', 'a\0b'],
    ['tasks', 1e12],
    ['repeat', 'daily'],
    ['id', '7'],
  ])('refuses %s %j by name', async (field, value) => {
    const { status, body } = await put(await aPro(), aPet({ [field]: value }))
    expect([status, body.message.split(':')[0]]).toEqual([400, field])
  })

  test('a pet whose reminder has passed can still be renamed', async () => {
    const [player, pet] = [await aPro(), aPet({ remindAt: inMinutes(1) })]
    await put(player, pet)
    server.clock.advance(2 * MINUTE_MS)
    expect((await put(player, { ...pet, nickname: 'Late' })).status).toBe(200)
  })

  test('a pet saved as a Mega by mistake gets its age back', async () => {
    const [player, pet] = [await aPro(), aPet({ stage: 'teen', tasks: 7 })]
    const saveAs = (form) => ({ type: 'change', petId: pet.id, fields: { form } })
    expect((await sync(player, add(pet), saveAs('M'), saveAs('NP'))).pets).toEqual([pet])
  })

  test('half an emoji in a nickname is no server error', async () =>
    expect((await put(await aPro(), aPet({ nickname: 'a\ud83d' }))).status).toBeLessThan(500))

  test('holds the limit against parallel calls', async () => {
    const player = await aPro()
    await sync(player, ...Array.from({ length: 24 }, () => add(...several(20))), add(...several(17)))
    const replies = await Promise.all(several(10).map((pet) => put(player, pet)))
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, ...Array(7).fill(409)])
    expect(reasons(await sync(player, add(aPet())))).toEqual(['full'])
    expect(await petsOf(player)).toHaveLength(MAX_PETS)
  })
})

describe('the edit queue', () => {
  test('edits sent again, even at once, count once', async () => {
    const [player, pet] = [await aPro(), aPet()]
    const edits = queued(add(pet), log(pet, 5), log(aPet(), 1), log(pet, 30))
    const replies = await Promise.all([1, 2, 3].map(() => send(player, [...edits, edits[1]])))
    for (const { body } of replies) expect(body.refused).toEqual([{ id: edits[2].id, reason: 'gone' }])
    expect(await petsOf(player)).toMatchObject([{ stage: 'pre_teen', tasks: 8 }])
  })

  test('tasks from two devices both count, and an undo takes back only its own', async () => {
    const [player, pet] = [await aPro(), aPet({ stage: 'post_teen', tasks: 74 })]
    await sync(player, add(pet))
    await Promise.all([sync(player, log(pet, 5)), sync(player, log(pet, 30))])
    expect((await sync(player, log(pet, -30))).pets).toMatchObject([{ stage: 'full_grown', tasks: 0 }])
  })

  test('a deleted pet comes back only by an undo, with all that was logged on it', async () => {
    const [player, pet] = [await aPro(), aPet()]
    await sync(player, add(pet), log(pet, 4), remove(pet))
    const stale = await sync(
      player,
      log(pet, 1),
      { type: 'change', petId: pet.id, fields: { nickname: 'Back' } },
      add(pet),
      remove(pet)
    )
    expect([reasons(stale), stale.pets, (await put(player, pet)).status]).toEqual([['gone', 'gone', 'gone'], [], 410])
    await sync(player, { type: 'restore', pets: [pet] })
    expect(await petsOf(player)).toEqual([{ ...pet, nickname: 'Back', tasks: 5 }])
  })

  test('two devices combining the same four make one Neon, which can be undone', async () => {
    const [player, parts] = [await aPro(), several(4, { stage: 'full_grown' })]
    await sync(player, add(...parts))
    const combine = () => sync(player, { type: 'combine', petIds: parts.map(({ id }) => id), resultId: randomUUID() })
    expect((await Promise.all([combine(), combine()])).flatMap(reasons)).toEqual([])
    const made = await petsOf(player)
    expect(made).toMatchObject([{ form: 'N', stage: 'newborn' }])
    await sync(player, { type: 'restore', pets: parts, insteadOf: made[0].id })
    expect(await petsOf(player)).toEqual(parts)
  })

  test('an undo that does not name its edit still leaves the tasks of another device', async () => {
    const [player, pet] = [await aPro(), aPet({ stage: 'junior' })]
    await sync(player, add(pet), log(pet, 65))
    const { pets } = await sync(player, { type: 'reach', petId: pet.id, stage: 'pre_teen' }, log(pet, -17))
    expect(pets).toMatchObject([{ stage: 'teen', tasks: 19 }])
  })

  test("an undo cannot reach another player's edit", async () => {
    const [owner, pet] = [await aPro(), aPet()]
    const [added] = queued(add(pet))
    await send(owner, [added])
    await send(await aPro(), [{ ...queued(remove(pet))[0], undoes: added.id }])
    expect(await petsOf(owner)).toEqual([pet])
  })

  test('a reminder that passed while its edit waited is kept, as due', async () => {
    const [player, pet] = [await aPro(), aPet({ remindAt: inMinutes(-60) })]
    expect(await sync(player, add(pet), log(pet, 1))).toMatchObject({ refused: [], pets: [{ ...pet, tasks: 1 }] })
  })

  test('a caller that is up to date gets only what changed', async () => {
    const [player, [kept, logged, removed]] = [await aPro(), several(3)]
    const { revision } = await sync(player, add(kept, logged, removed))
    const { body } = await send(player, queued(log(logged, 1), remove(removed)), revision)
    expect(body).toMatchObject({ isWhole: false, pets: [{ id: logged.id }], removedIds: [removed.id] })
    const since = async (held) => (await server.call(`GET /pets?revision=${held}`, { as: player })).body
    expect(await since(body.revision)).toMatchObject({ isWhole: false, pets: [] })
    expect(await since(revision)).toMatchObject({ isWhole: true, pets: [kept, { tasks: 1 }] })
  })
})

describe('what the server keeps', () => {
  const rowCounts = ({ id }) =>
    Promise.all([petSteps, petEditReceipts, petEditSeries].map((table) => server.db.$count(table, eq(table.userId, id))))
  const undo = async (as, { id, edit }) => (await send(as, [{ ...queued(edit)[0], undoes: id }])).body
  const sendAll = async (as, edits) => {
    for (let from = 0; from < edits.length; from += 50) await send(as, edits.slice(from, from + 50))
  }

  test('stops growing with taps, while the oldest still count once and the kept ones can be undone', async () => {
    const [player, [first, second, busy]] = [await aPro(), several(3)]
    const edits = inSeries(
      queued(add(first, second, busy), log(first, 2), log(second, 3), ...Array(KEPT_STEPS - 1).fill(log(busy, 1)))
    )
    await sendAll(player, edits)
    expect(await rowCounts(player)).toEqual([KEPT_STEPS, 0, 1])

    expect((await send(player, edits.slice(0, 50))).body).toMatchObject({ refused: [], pets: [{ tasks: 2 }, { tasks: 3 }, {}] })
    expect([reasons(await undo(player, edits[1])), reasons(await undo(player, edits[2]))]).toEqual([['in_use'], []])
    expect(await petsOf(player)).toMatchObject([{ tasks: 2 }, { tasks: 0 }, {}])
  })

  test('a Neon that is half forgotten is not half undone', async () => {
    const [player, parts, busy] = [await aPro(), several(4, { stage: 'full_grown' }), aPet()]
    const combine = { type: 'combine', petIds: parts.map(({ id }) => id), resultId: randomUUID() }
    const edits = queued(add(busy, ...parts), combine, ...Array(KEPT_STEPS - 3).fill(log(busy, 1)))
    await sendAll(player, edits)
    expect(await undo(player, edits[1])).toMatchObject({
      refused: [{ reason: 'in_use' }],
      pets: [{ id: busy.id }, { form: 'N' }],
    })
  })

  test('a series that comes out of order loses nothing, doubles nothing and repeats its refusals', async () => {
    const [player, pet] = [await aPro(), aPet()]
    const edits = inSeries(queued(add(pet), log(aPet(), 1), log(pet, 1), log(pet, 2), log(pet, 4)))
    for (const place of [0, 1, 3, 3, 2, 4]) await send(player, [edits[place]])
    expect((await send(player, edits)).body).toMatchObject({ refused: [{ id: edits[1].id }], pets: [{ tasks: 7 }] })
    expect(reasons(await undo(player, edits[1]))).toEqual([])
  })
})

test("another player's pet cannot be read, changed or taken", async () => {
  const [owner, other, pet] = [await aPro(), await aPro(), aPet()]
  await put(owner, pet)
  expect((await put(other, { ...pet, nickname: 'Mine' })).status).toBe(404)
  const reply = await sync(other, add(pet), { type: 'restore', pets: [pet] }, log(pet, 1), remove(pet))
  expect([reasons(reply), reply.pets, await petsOf(owner)]).toEqual([['taken', 'taken', 'gone'], [], [pet]])
})

test('pets are read-only while Pro has lapsed, and waiting edits go through on renewal', async () => {
  const [player, pet] = [await aPro(), aPet()]
  await put(player, pet)
  server.clock.advance(31 * DAY_MS)
  const waiting = queued(log(pet, 2))
  expect([(await send(player, waiting)).status, (await put(player, aPet())).status, await petsOf(player)]).toEqual([
    403,
    403,
    [pet],
  ])
  await server.db
    .update(users)
    .set({ proExpiresAt: new Date(inMinutes(60)) })
    .where(eq(users.id, player.id))
  expect((await send(player, waiting)).body.pets).toEqual([{ ...pet, tasks: 2 }])
})

test('reminders can be ended without Pro, and nothing else can ride along', async () => {
  const [player, pet] = [await aPro(), aPet({ remindAt: inMinutes(1), repeat: { hour: 17, minute: 0, weekdays: [1] } })]
  await put(player, pet)
  server.clock.advance(31 * DAY_MS)
  const change = async (fields) => (await send(player, queued({ type: 'change', petId: pet.id, fields }))).status
  expect([await change({ remindAt: inMinutes(5) }), await change({ remindAt: null, nickname: null })]).toEqual([403, 403])
  expect([await change({ remindAt: null, repeat: null }), await petsOf(player)]).toEqual([200, [aPet({ id: pet.id })]])
  const goal = { type: 'goal', goal: { itemId: 'owl', variant: 'neon' }, fields: { repeat: null } }
  expect((await sync(player, goal)).goals).toEqual([])
})

test('a moderator changes the growth table, which is logged and used', async () => {
  const [moderator, player, pet] = [await server.addPlayer({ moderator: true }), await aPro(), aPet({ itemId: 'cat' })]
  const change = (as, body) => server.call('PUT /growth-table', { as, body })
  const common = [2, 2, 2, 2, 2]
  expect((await change(player, { common })).status).toBe(403)
  expect((await change(moderator, { common: [0, 2, 2, 2, 2] })).body.message).toMatch(/^common\.0: /)
  await change(moderator, { common, rare: DEFAULT_GROWTH_TABLE.rare })
  expect((await server.call('GET /growth-table')).body).toEqual({ ...DEFAULT_GROWTH_TABLE, common })
  expect(await server.db.select().from(moderationLog)).toMatchObject([{ moderatorId: moderator.id, at: server.clock.now() }])
  expect((await sync(player, add(pet), log(pet, 5))).pets).toMatchObject([{ stage: 'pre_teen', tasks: 1 }])
})

test("a moderator changes the Pet Pen's rates", async () => {
  const body = { online: 9, offline: 2 }
  expect((await server.call('GET /pen-rates')).body).toEqual({ online: 8, offline: 2 })
  await server.call('PUT /pen-rates', { as: await server.addPlayer({ moderator: true }), body })
  expect((await server.call('GET /pen-rates')).body).toEqual(body)
})

test('after a year, deleted pets and receipts are forgotten and living pets are not', async () => {
  const [player, [kept, deleted]] = [await aPro(), several(2)]
  await sync(player, add(kept, deleted))
  await send(player, inSeries(queued(remove(deleted))))
  server.clock.advance(366 * DAY_MS)
  await server.runJobs()
  expect(await server.db.select().from(petRows).where(eq(petRows.userId, player.id))).toMatchObject([{ id: kept.id }])
  for (const table of [petEditReceipts, petEditSeries, petSteps]) expect(await server.db.select().from(table)).toEqual([])
})
