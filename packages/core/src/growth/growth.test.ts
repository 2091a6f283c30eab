import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import * as core from '../index'
import { aCatalogue, anItem } from '../testing/items'
import { aPet } from '../testing/pets'

const {
  applyEdit,
  DEFAULT_GROWTH_TABLE: table,
  grownBy,
  MAX_PETS,
  RARITIES,
  STAGES,
  tasksDone,
  tasksUntil,
  UNITS_PER_POINT,
} = core

const rules = {
  table,
  catalogue: aCatalogue(
    anItem('Owl', { NP: 100, F: 90, R: 95, N: 470, NFR: 410, M: 2000 }),
    anItem('Cat', { NP: 1, N: 60 }, { rarity: 'common' }),
    anItem('Mystery', 5, { rarity: null }),
    anItem('Ball', 1, { category: 'toy' })
  ),
}
const BORN = { stage: 'newborn', tasks: 0 }
const grown = (total, fields) => Array.from({ length: total }, () => aPet({ stage: 'full_grown', ...fields }))
const next = (state, edit, day) => {
  const { ledger, refusal } = applyEdit(state, { id: crypto.randomUUID(), edit, day }, rules)
  return refusal ?? ledger
}
const after = (pets, ...edits) =>
  edits.reduce((state, edit) => next(state, edit), core.ledgerOf({ pets, goals: [], taskDays: {} }))

describe('growth', () => {
  const anySizes = fc.oneof(
    fc.constantFrom(...Object.values(table)),
    fc.array(fc.integer({ min: 1, max: 999 }), { minLength: 5, maxLength: 5 })
  )

  test('each rarity takes its tasks, and a Legendary is 7 potions', () => {
    expect(RARITIES.map((rarity) => tasksUntil('full_grown', BORN, table[rarity]))).toEqual([25, 36, 54, 107, 183])
    expect([core.potionsFor(183), core.potionsFor(30), core.potionsFor(31)]).toEqual([7, 1, 2])
    expect(grownBy(BORN, core.POTION_TASKS, table.rare)).toEqual({ stage: 'teen', tasks: 9 })
  })

  test('tasks add up however they are split, and an undo takes back exactly its own', () =>
    fc.assert(
      fc.property(anySizes, fc.array(fc.constantFrom(1, 5, 30), { maxLength: 25 }), (sizes, logs) => {
        const total = core.sumOf(logs)
        const end = logs.reduce((growth, tasks) => grownBy(growth, tasks, sizes), BORN)
        expect(end).toEqual(grownBy(BORN, total, sizes))
        expect(tasksDone(end, sizes)).toBe(total)
        expect(tasksUntil('full_grown', end, sizes)).toBe(Math.max(0, core.sumOf(sizes) - total))
        expect(logs.reduce((growth, tasks) => grownBy(growth, -tasks, sizes), end)).toEqual(BORN)
      })
    ))

  test('a pet keeps its stage under any table', () =>
    fc.assert(
      fc.property(anySizes, fc.constantFrom(...STAGES), fc.nat(999), (sizes, stage, tasks) => {
        expect(grownBy({ stage, tasks }, 0, sizes).stage).toBe(stage)
      })
    ))
})

describe('edits', () => {
  test('finishing one stage twice finishes it once', () => {
    const pet = aPet()
    const reach = { type: 'reach', petId: pet.id, stage: 'junior' }
    expect(after([pet], reach, { type: 'log', petId: pet.id, tasks: 2 }, reach).pets).toMatchObject([
      { stage: 'junior', tasks: 2 },
    ])
  })

  test('a pet of unknown rarity goes by stage alone', () => {
    const pet = aPet({ itemId: 'mystery' })
    expect(after([pet], { type: 'log', petId: pet.id, tasks: 1 })).toBe('no_rarity')
    expect(after([pet], { type: 'reach', petId: pet.id, stage: 'junior' }).pets[0].stage).toBe('junior')
  })

  test('an add is whole or refused', () => {
    expect(after(grown(MAX_PETS - 1), { type: 'add', pets: grown(2) })).toBe('full')
    expect(after([], { type: 'add', pets: [aPet(), aPet({ itemId: 'ball' })] })).toBe('not_a_pet')
  })

  test('four grown pets make one Neon with their potions, and four Luminous make a Mega', () => {
    const combine = (pets) => after(pets, { type: 'combine', petIds: pets.map(({ id }) => id), resultId: 'new' })
    const mixed = [...grown(2), ...grown(1, { form: 'F' }), ...grown(1, { form: 'R' })]
    expect(combine(mixed).pets).toMatchObject([{ id: 'new', form: 'NFR', stage: 'newborn' }])
    expect(combine(grown(4, { form: 'N' })).pets).toMatchObject([{ form: 'M', stage: 'full_grown' }])
    for (const odd of [{ stage: 'post_teen' }, { itemId: 'cat' }, { form: 'N' }])
      expect(combine([...grown(3), ...grown(1, odd)])).toBe('not_ready')
    expect(combine(grown(4, { form: 'M' }))).toBe('not_ready')
  })

  test('only played tasks count towards the pace, and an undo takes them off', () => {
    const pet = aPet()
    const log = (tasks, day) => ({ type: 'log', petId: pet.id, tasks, day })
    expect(after([pet], log(5, '2027-01-05'), log(30), log(1, '2027-01-06'), log(-1, '2027-01-06')).taskDays).toEqual({
      '2027-01-05': 5,
    })
  })
})

describe('goals', () => {
  const [NEON, MEGA] = core.GOAL_VARIANTS.map((variant) => core.goalFrom({ itemId: 'owl', variant }))

  test('a Mega from nothing is 20 growths', () =>
    expect(core.planOf(MEGA, [], rules)).toMatchObject({
      missing: 16,
      progress: 0,
      left: { tasks: 3660, potions: 140, penTasks: 915 },
    }))

  test('progress counts all growth so far, and combining does not change it', () => {
    const pets = grown(4)
    const plan = core.planOf(MEGA, pets, rules)
    expect(plan).toMatchObject({ progress: 0.2, ready: pets, missing: 12 })
    expect(core.planOf(MEGA, after(pets, core.combineEdit(pets)).pets, rules)).toMatchObject({ progress: 0.2, left: plan.left })
  })

  test('takes the four furthest along in the order they were added, and never a spare', () => {
    const [young, last, three] = [aPet(), aPet({ stage: 'post_teen', tasks: 1 }), grown(3)]
    expect(core.planOf(NEON, [young, last, ...three, ...grown(1, { isSpare: true })], rules)).toMatchObject({
      normals: [last, ...three],
      next: last,
      ready: undefined,
      left: { tasks: 78, potions: 3, penTasks: 78 },
      partsValue: 400 * UNITS_PER_POINT,
      resultValue: 470 * UNITS_PER_POINT,
    })
  })

  test('is done by combining, and open again after the undo', () => {
    const before = after(grown(4), core.goalEdit(NEON, {}), core.goalEdit(MEGA, {}))
    const combine = { id: 'combine', edit: core.combineEdit(before.pets) }
    const isDone = (...edits) => core.withWaiting(before, edits, rules).goals.map(({ madeId }) => madeId !== null)
    expect(isDone(combine)).toEqual([true, false])
    expect(isDone(combine, { id: 'undo', ...core.undoOf(before, combine, rules) })).toEqual([false, false])
  })

  test("today's share holds still all day, then shrinks for one who is ahead and grows for one behind", () => {
    const pets = [...grown(3), aPet({ stage: 'post_teen', tasks: 39 })]
    const shareOn = (day, state) => core.todaysShare(state.goals[0], core.planOf(NEON, state.pets, rules).left.tasks, day)
    const start = after(pets, core.goalEdit(NEON, { finishOn: '2027-03-15' }))
    const played = next(start, { type: 'log', petId: pets[3].id, tasks: 25 }, '2027-03-12')
    expect([shareOn('2027-03-12', start), shareOn('2027-03-12', played)]).toEqual([
      { tasks: 10, done: 0 },
      { tasks: 10, done: 25 },
    ])
    expect([shareOn('2027-03-13', played).tasks, shareOn('2027-03-14', start).tasks, shareOn('2027-03-16', start)]).toEqual([
      5,
      20,
      null,
    ])
  })

  test('the collection counts unlisted pets apart', () =>
    expect(core.collectionValue([aPet(), aPet({ form: 'MFR' })], rules.catalogue)).toEqual({
      total: 100 * UNITS_PER_POINT,
      unlisted: 1,
    }))
})

test('a stay in the Pen lasts for the rest of one age, and slows when the player leaves', () => {
  const pet = aPet({ stage: 'junior', tasks: 1 })
  const putIn = (at, one, mode) => ({ ...one, pen: core.penStayFrom(at, one, mode, { ...rules, pen: core.DEFAULT_PEN_RATES }) })
  const penned = putIn(0, pet, 'online')
  expect(putIn(1234, penned, 'online')).toEqual(penned)
  expect(core.penTime(putIn(core.HOUR_MS, penned, 'offline'))).toBe(5 * core.HOUR_MS)
  expect([penned, { ...penned, stage: 'pre_teen' }].map(core.penTime)).toEqual([2 * core.HOUR_MS, Infinity])
})

test('unsent edits of the first format leave a pet at the stage that the player saw', () => {
  const pets = core.petsFromFirstFormat([aPet({ stage: 'teen', tasks: 40 }), aPet()])
  const edits = [30, 5, -5].map((tasks, id) => ({ id: `${id}`, edit: { type: 'log', petId: pets[0].id, tasks } }))
  expect(core.withWaiting(after(pets), core.editsFromFirstFormat(edits), rules).pets).toMatchObject([
    { stage: 'teen', tasks: 70, number: 1 },
    { number: 2 },
  ])
})

describe('the list', () => {
  const due = aPet({ itemId: 'cat', nickname: 'Zoë', remindAt: '2027-01-06T11:00:00.000Z' })
  const soon = aPet({ itemId: 'mystery', stage: 'junior', nickname: '🦄', remindAt: '2027-01-06T13:00:00.000Z' })
  const [done, teen] = [aPet({ form: 'NFR', stage: 'full_grown' }), aPet({ stage: 'teen' })]
  const pets = [done, due, soon, teen]

  test('each sort has its order', () =>
    expect(core.PET_SORTS.map((sort) => core.sortPets(pets, sort, rules))).toEqual([
      [due, soon, teen, done],
      [done, teen, soon, due],
      [done, teen, soon, due],
    ]))

  test('search reads ages, whole or begun', () => {
    const [reborn, old] = [aPet({ form: 'N' }), aPet({ itemId: 'cat', stage: 'full_grown' })]
    const find = core.createPetFilter([...pets, reborn, old], rules)
    expect(['full grown', 'Full Gr', 'cat fullgrown', 'luminous', 'lumi', 'reborn owl', 'teen', 'pre-teen'].map(find)).toEqual([
      [done, old],
      [done, old],
      [old],
      [done],
      [done],
      [reborn],
      [teen],
      [],
    ])
  })

  test('search reads nicknames, species and forms', () =>
    expect(['zoe', 'owl', 'neon owl', '🦄', 'zzz'].map(core.createPetFilter(pets, rules))).toEqual([
      [due],
      [done, teen],
      [done],
      [soon],
      [],
    ]))
})

test('a pace needs ten tasks over two days, and counts days off', () => {
  const pace = (days) => core.paceOf(days, '2027-01-20')
  expect([
    pace({ '2027-01-20': 99 }),
    pace({ '2027-01-19': 4, '2027-01-20': 5 }),
    pace({ '2027-01-01': 50, '2027-01-20': 50 }),
  ]).toEqual([null, null, null])
  expect([pace({ '2027-01-17': 30, '2027-01-20': 10 }), pace({ '2027-01-18': 30, '2027-01-19': 10 })]).toEqual([10, 20])
})

describe('reminder presets', () => {
  afterEach(() => vi.unstubAllEnvs())
  const ZONES = [
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
  ]

  test('tomorrow is 9:00 on the wall when the clocks change overnight', () => {
    vi.stubEnv('TZ', 'America/New_York')
    const tomorrow = (now) => core.presetTime('tomorrow', new Date(now)).toISOString()
    expect(['2027-03-13T14:00Z', '2027-11-06T13:00Z'].map(tomorrow)).toEqual([
      '2027-03-14T13:00:00.000Z',
      '2027-11-07T14:00:00.000Z',
    ])
  })

  test('in any zone on any day, each offered preset is ahead and at its hour', () =>
    fc.assert(
      fc.property(fc.constantFrom(...ZONES), fc.nat(365 * 24 * 60), (timeZone, minutes) => {
        vi.stubEnv('TZ', timeZone)
        const now = new Date(Date.UTC(2027, 0, 1, 0, minutes))
        const wall = (time) => time.toLocaleString('sv', { timeZone })
        const nextDay = core.utcDayOf(new Date(Date.parse(wall(now).slice(0, 10)) + core.DAY_MS))
        expect(wall(core.presetTime('tomorrow', now))).toBe(`${nextDay} 09:00:00`)
        expect(core.presetTime('hour', now) - now).toBe(core.HOUR_MS)
        expect(core.presetsAt(now).includes('evening')).toBe(wall(now).slice(11) < '19')
      }),
      { numRuns: 500 }
    ))
})
