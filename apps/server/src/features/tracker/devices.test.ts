import { randomUUID } from 'node:crypto'
import * as core from '@pet-trade/core'
import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { aPet } from '../../../../../packages/core/src/testing/pets'
import { readRules } from './growthTable'
import { findRows } from './petRows'

const server = serverForTests()
let rules
beforeAll(async () => void (rules = await readRules(server.context)))

const NEON = { itemId: 'owl', variant: 'neon' }
const log = (pet, tasks) => ({ type: 'log', petId: pet.id, tasks, day: '2027-03-10' })
const remove = (pet) => ({ type: 'remove', petId: pet.id })
const at = (hour) => new Date(Date.UTC(2027, 5, 1, hour)).toISOString()
const grown = (length) => Array.from({ length }, () => aPet({ stage: 'full_grown' }))
const tasksOf = (pet) => core.tasksDone(pet, rules.table.legendary)

/** A phone that is offline between its syncs, built from the parts that the app uses. */
const deviceOf = (as) => {
  let [copy, revision, queue] = [{ pets: [], goals: [], taskDays: {} }, undefined, []]
  const series = { id: randomUUID(), number: 0 }
  const enqueue = (queued) => queue.push({ ...queued, series: { ...series, number: ++series.number } })
  const device = {
    undos: [],
    sent: [],
    reports: [],
    view: () => core.withWaiting(core.ledgerOf(copy), queue, rules),
    pet: (index = 0) => device.view().pets.at(index % device.view().pets.length),
    do: (edit) => {
      const view = device.view()
      const queued = { id: randomUUID(), edit, day: '2027-03-10', name: core.nameInEdit(view, edit, rules) }
      if (core.applyEdit(view, queued, rules).refusal) return
      enqueue(queued)
      if (!edit.goal) device.undos.push(core.undoOf(view, queued, rules))
    },
    undo: () => device.undos.length > 0 && enqueue({ id: randomUUID(), ...device.undos.pop() }),
    sync: async ({ losesReply = false } = {}) => {
      const edits = queue.slice(0, core.MAX_EDITS_PER_SYNC)
      const { status, body } = await (edits.length > 0
        ? server.call('POST /pets/edits', { as, body: { edits, revision } })
        : server.call(`GET /pets${revision ? `?revision=${revision}` : ''}`, { as }))
      expect(status, body.message).toBe(200)
      if (losesReply) return
      ;[copy, revision, queue] = [core.withReply(copy, body), body.revision, queue.slice(edits.length)]
      device.sent.push(...edits)
      device.reports.push(
        ...body.refused.map((refused) => ({ ...refused, name: edits.find(({ id }) => id === refused.id).name }))
      )
      if (queue.length > 0) await device.sync()
    },
  }
  return device
}

const syncInOrder = async (...devices) => {
  for (const device of [...devices, ...devices]) await device.sync()
}

const devicesWith = async (pets, count = 2) => {
  const as = await server.addPlayer({ pro: true })
  const devices = Array.from({ length: count }, () => deviceOf(as))
  await server.call('POST /pets/edits', { as, body: { edits: [{ id: randomUUID(), edit: { type: 'add', pets } }] } })
  for (const device of devices) await device.sync()
  return Object.assign(devices, { stored: async () => (await server.call('GET /pets', { as })).body })
}

describe.each(['first', 'last'])('when the other device syncs %s', (place) => {
  const sync = (one, other) => (place === 'first' ? syncInOrder(other, one) : syncInOrder(one, other))

  test.each([false, true])('an undone new age leaves its 65 tasks (sent before the undo: %s)', async (isSent) => {
    const [a, b] = await devicesWith([aPet({ stage: 'junior' })])
    a.do(core.ageEdit(a.pet(), 'pre_teen'))
    if (isSent) await a.sync()
    a.undo()
    for (let task = 0; task < 65; task++) b.do(log(b.pet(), 1))
    await sync(a, b)
    expect([tasksOf(a.pet()), tasksOf(b.pet()), a.view().taskDays]).toEqual([75, 75, { '2027-03-10': 65 }])
  })

  test.each([
    ['the same id', {}],
    ['an id of its own', { resultId: randomUUID() }],
  ])('the same Neon, made under %s, holds the tasks of both and outlasts one undo', async (_, named) => {
    const [a, b] = await devicesWith(grown(4))
    a.do(core.combineEdit(a.view().pets))
    b.do({ ...core.combineEdit(b.view().pets), ...named })
    a.do(log(a.pet(), 5))
    b.do(log(b.pet(), 30))
    await sync(a, b)
    expect([b.view().pets.map(tasksOf), a.reports, b.reports]).toEqual([[35], [], []])
    a.undo()
    a.undo()
    await sync(a, b)
    expect(a.view().pets.map(tasksOf)).toEqual([30])
  })

  test('an old Done leaves a reminder that was set later', async () => {
    const [a, b] = await devicesWith([aPet({ remindAt: at(1) })])
    a.do(core.petEdit(a.pet(), { remindAt: null }))
    b.do(core.petEdit(b.pet(), { remindAt: at(9) }))
    await sync(a, b)
    expect([a.pet().remindAt, a.reports, b.reports]).toEqual([at(9), [], []])
  })

  test('an undone delete keeps what it logged meanwhile', async () => {
    const [a, b] = await devicesWith([aPet({ nickname: 'Hoot' })])
    a.do(remove(a.pet()))
    await a.sync()
    a.undo()
    b.do(log(b.pet(), 5))
    await sync(a, b)
    expect([tasksOf(a.pet()), b.reports]).toMatchObject([5, place === 'first' ? [{ name: 'Hoot', reason: 'gone' }] : []])
  })
})

test('a Neon that another device has logged on is not unmade, and the second of two nicknames is reported', async () => {
  const [a, b] = await devicesWith(grown(4))
  a.do(core.combineEdit(a.view().pets))
  await syncInOrder(a, b)
  a.do(core.petEdit(a.pet(), { nickname: 'Glow' }))
  a.undos.pop()
  a.undo()
  b.do(log(b.pet(), 5))
  b.do(core.petEdit(b.pet(), { nickname: 'Shine' }))
  await syncInOrder(b, a)
  expect(a.view().pets).toMatchObject([{ nickname: 'Shine', tasks: 5 }])
  expect(a.reports).toMatchObject([
    { name: 'N Owl', reason: 'changed' },
    { name: 'N Owl', reason: 'in_use' },
  ])
})

test('undoing a potion after the growth table changed gives back the same stage and tasks', async () => {
  const [[a], as] = [await devicesWith([aPet({ stage: 'teen', tasks: 30 })]), await server.addPlayer({ moderator: true })]
  const setTable = async (legendary) => {
    await server.call('PUT /growth-table', { as, body: { legendary } })
    rules = await readRules(server.context)
  }
  a.do(log(a.pet(), 30))
  await a.sync()
  await setTable([5, 5, 5, 5, 5])
  a.undo()
  const offline = a.pet()
  await a.sync()
  expect([offline, a.pet()]).toMatchObject(Array(2).fill({ stage: 'teen', tasks: 30 }))
  await setTable(core.DEFAULT_GROWTH_TABLE.legendary)
})

describe('any edits and undos on two or three devices, synced in any order', () => {
  const onPet = (editOf) => (device, n) => device.pet(n) && device.do(editOf(device.pet(n), n))
  const ACTIONS = {
    log: onPet((pet, n) => log(pet, [1, 5, 30][n % 3])),
    combine: (device) => {
      const { ready } = core.planOf({ ...NEON, variant: 'mega' }, device.view().pets, rules)
      return ready && device.do(core.combineEdit(ready))
    },
    remove: onPet(remove),
    undo: (device) => device.undo(),
    sync: (device, n) => device.sync({ losesReply: n % 5 === 0 }),
    add: (device, n) => device.do({ type: 'add', pets: [aPet({ stage: core.STAGES[n % 6] })] }),
    remind: onPet((pet, n) => core.petEdit(pet, { remindAt: n % 3 ? at(n) : null })),
    goal: (device, n) => {
      const goal = core.findGoal(device.view().goals, NEON) ?? core.goalFrom(NEON)
      device.do(n % 4 ? core.goalEdit(goal, { finishOn: at(n * 24).slice(0, 10) }) : { type: 'dropGoal', goal: NEON })
    },
    form: onPet((pet, n) => core.petEdit(pet, { form: core.FORMS[n % 12], nickname: `Pet ${n}` })),
    age: onPet((pet, n) => core.ageEdit(pet, core.STAGES[n % 6])),
  }
  const anyRun = (names) =>
    fc.record({
      count: fc.integer({ min: 2, max: 3 }),
      steps: fc.array(fc.tuple(fc.nat(5), fc.constantFrom(...names), fc.nat(99)), { minLength: 15, maxLength: 30 }),
    })
  const somePets = () => [...grown(4), aPet({ stage: 'junior' }), aPet({ stage: 'post_teen', tasks: 75, remindAt: at(0) })]
  const holds = (names, check) => fc.assert(fc.asyncProperty(anyRun(names), check), { seed: 17, numRuns: 20 })

  test('leave every device equal to the server, and each refusal named', () =>
    holds([...Object.keys(ACTIONS), 'log', 'undo', 'undo', 'sync'], async ({ count, steps }) => {
      const devices = await devicesWith(somePets(), count)
      for (const [who, name, n] of steps) await ACTIONS[name](devices[who % count], n)
      await syncInOrder(...devices)
      const { pets, goals, taskDays } = await devices.stored()
      for (const device of devices) {
        expect(device.view()).toEqual(core.ledgerOf({ pets, goals, taskDays }))
        for (const { name } of device.reports) expect(name).toMatch(/Owl|Pet \d/)
      }
      expect(new Set(pets.map(({ number }) => number)).size).toBe(pets.length)
    }))

  test('keep each task that was neither undone nor reported', () =>
    holds(['log', 'log', 'log', 'combine', 'remove', 'undo', 'sync', 'remind', 'form'], async ({ count, steps }) => {
      const first = somePets()
      const devices = await devicesWith(first, count)
      for (const [who, name, n] of steps) await ACTIONS[name](devices[who % count], n)
      await syncInOrder(...devices)
      const sent = devices.flatMap((device) => device.sent)
      const reported = devices.flatMap(({ reports }) => reports.map(({ id }) => id))
      const logs = sent.filter(
        ({ id, edit, undoes }) => edit.type === 'log' && !undoes && !sent.some((other) => other.undoes === id)
      )
      // Two Neons that share three pets are one Neon.
      const rows = await findRows(
        server.db,
        logs.map(({ edit }) => edit.petId)
      )
      const trueId = (id) => rows.get(id)?.fate?.sameAs ?? id
      for (const pet of (await devices.stored()).pets) {
        const sum = (some) => core.sumOf(some.filter(({ edit }) => trueId(edit.petId) === pet.id).map(({ edit }) => edit.tasks))
        const gained = tasksOf(pet) - tasksOf(first.find(({ id }) => id === pet.id) ?? aPet())
        expect(gained).toBeGreaterThanOrEqual(sum(logs.filter(({ id }) => !reported.includes(id))))
        expect(gained).toBeLessThanOrEqual(sum(logs))
      }
    }))

  test('end the same without a device that undid all that it did', () =>
    holds(['log', 'log', 'age', 'age', 'remove', 'undo', 'sync', 'sync'], async ({ count, steps }) => {
      const endOf = async (isMeddledWith) => {
        const devices = await devicesWith(somePets(), count)
        // A younger age is a correction, which is refused and reported if it would overwrite unseen growth.
        const older = onPet((pet, n) => ({ type: 'reach', petId: pet.id, stage: core.STAGES[n % 6] }))
        const [meddler, ...others] = devices
        for (const [who, name, n] of steps) {
          const device = devices[who % count]
          if (device === meddler) await (isMeddledWith && ACTIONS[name](device, n))
          // The others send without seeing the answer, so that they choose the same edits both times.
          else await { ...ACTIONS, age: older, sync: () => device.sync({ losesReply: true }) }[name](device, n)
        }
        while (meddler.undo());
        await syncInOrder(...others, meddler)
        const { pets, taskDays } = await devices.stored()
        return [pets.map(({ id, ...rest }) => rest), taskDays]
      }
      expect(await endOf(true)).toEqual(await endOf(false))
    }))
})
