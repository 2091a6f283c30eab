import { DAY_MS, decodeCatalogue, lineOf, UNITS_PER_POINT } from '@pet-trade/core'
import { beforeAll, describe, expect, test } from 'vitest'
import { itemValues, valuePoints } from '#server/db/schema/catalogue'
import { fileForm } from '#server/testing/ownedThings'
import { serverForTests } from '#server/testing/serverForTests'
import { exportSheet, importSheet, undoImport } from './index'

const server = serverForTests()
let moderator
beforeAll(async () => void (moderator = await server.addPlayer({ moderator: true })))

const act = (route, body) => server.call(route, { as: moderator, body })
const load = (text, options) => importSheet(server.context, text, options)
const preview = (text, answers, options) => load(text, { dryRun: true, answers, ...options })
const openIn = ({ questions }) => questions.filter(({ answer }) => !answer).map(({ id }) => id)
const changesIn = ({ changes }) =>
  changes
    .map(({ name, form, to }) => `${name} ${form} ${to / UNITS_PER_POINT}`)
    .sort()
    .join(', ')
const itemOf = async (itemId) => (await server.context.catalogue.current()).byId.get(itemId)
const chartOf = async (itemId) =>
  (await server.call(`GET /items/${itemId}/history?range=all`)).body.series.FR.map(({ value }) => value / UNITS_PER_POINT)

// Few values of its own keep this quick, and free of the starter's numbers.
beforeAll(async () => {
  await server.db.delete(itemValues)
  await load('name,category,NP,FR\nTest Kite,toy,50,\nOwl,pet,,100')
})

describe('headers and names as people write them', () => {
  test.each([
    ['name,normal,fly,ride,fr\nOwl,250,251,252,253', {}, 'Owl F 251, Owl FR 253, Owl NP 250, Owl R 252'],
    ['#,Pet Name,Neon Fly Ride,Mega (No Pot),Fly & Ride value\n1,Owl,1,2,3', {}, 'Owl FR 3, Owl M 2, Owl NFR 1'],
    ['item,type,value\nTest Kite,Toys,4', {}, 'Test Kite NP 4'],
    [
      'name,cat,lastUpdatedAt,v,np,fr\nTest Kite,Toys,2020-01-01,4,,\nOwl,Pets,2020-01-01,,1,2',
      {},
      'Owl FR 2, Owl NP 1, Test Kite NP 4',
    ],
    ['id,name,type,fly,demand,release year,FR\n7,Owl,bird,yes,8,2019,2', {}, 'Owl FR 2'],
    ['name,variant,potion,value\nOwl,Neon,,1\nOwl,mega,Fly Ride,2', {}, 'Owl MFR 2, Owl N 1'],
    ['name,regular,neon,mega\nOwl,1,2,3\nTest Kite,4,0,', { potions: 'FR' }, 'Owl FR 1, Owl MFR 3, Owl NFR 2, Test Kite NP 4'],
    ['name,value\nOwl,1\nNeon Owl,2\nMFR Owl,3', { potions: 'none' }, 'Owl MFR 3, Owl N 2, Owl NP 1'],
    ['name,rvalue,rvalue - nopotion,rvalue - ride\nOwl,1,2,3', { rvalue: 'FR' }, 'Owl FR 1, Owl NP 2, Owl R 3'],
    ['name,NP,Sharks,Frosts\nOwl,1,2,3\nTest Kite,,4,5', { sharks: 'FR', frosts: 'skip' }, 'Owl FR 2, Owl NP 1, Test Kite NP 4'],
    ['name,NP,FR\nNeon Owl,9,8\nOwl (Mega),7,\nNeon Test Kite,6,', {}, 'Neon Test Kite NP 6, Owl M 7, Owl N 9, Owl NFR 8'],
    ['name,FR\nFrost Dargon,9', { 'name-frostdargon': 'same' }, 'Frost Dragon FR 9'],
    ['name,FR\nFrost Dargon,9', { 'name-frostdargon': 'new' }, 'Frost Dargon FR 9'],
    ['name,FR\nFrost Dargon,9\nOwl,1', { 'name-frostdargon': 'skip' }, 'Owl FR 1'],
  ])('%j, asking for %j', async (text, answers, changes) => {
    const asked = await preview(text)
    expect(openIn(asked)).toEqual(Object.keys(answers))
    const answered = asked.questions.length > 0 ? await preview(text, answers) : asked
    expect([openIn(answered), changesIn(answered)]).toEqual([[], changes])
  })

  test('every open question is asked at once, and nothing goes in until each has one of its choices', async () => {
    const send = (answers) =>
      act(`POST /moderation/sheets?answers=${answers}`, fileForm('sheet', 'name,date,neon\nFrost Dargon,1/2/2027,9'))
    const { status, body } = await send('potions=maybe')
    expect([status, body.message.match(/(?<=answers=)[^=]+/g).filter((id, at, ids) => ids.indexOf(id) === at)]).toEqual([
      409,
      ['dates', 'name-frostdargon', 'potions'],
    ])
    expect((await itemOf('frost-dragon')).values).toEqual({})
    await send('potions=fr,dates=month-first,names=same')
    expect((await itemOf('frost-dragon')).values).toEqual({ NFR: 900_000 })
  })
})

test('a few bad rows are set aside by name, and with replace their items keep their values', async () => {
  const sheet = 'name,NP,FR\nTest Lute,1,\nTest-Lute,2,\nTest Kite,1,2\nOwl,lots,\n#N/A,1,\nCrow,#REF!,3'
  const summary = await preview(sheet, {}, { replace: true })
  expect(summary.setAside.names).toEqual(
    [
      /^Row 2: "Test Lute".*row 3/,
      /^Row 3: .*row 2/,
      /^Row 4: "Test Kite".*only a pet/,
      /^Row 5: .*Owl/,
      /^Row 6: .*#N\/A/,
      /^Row 7: "#REF!".*Crow/,
    ].map((line) => expect.stringMatching(line))
  )
  expect(summary.changes.map(({ name }) => name)).toEqual(['Frost Dragon', 'Crow'])
})

test('kind and demand go from a sheet to the editor and the export, and external demand to Pro alone', async () => {
  await load('name,category,NP,demand\nTest Star,Stickers,1,HIGH\nTest Star,PETWEAR,2,')
  await load('name,category,NP,demand\nTest Star,pet wear,2,Low', { external: true })
  const { body } = await act('PUT /moderation/items/test-star', { kind: 'gift', demand: 'medium' })
  expect(body).toMatchObject({ category: 'other', kind: 'gift', demand: 'medium' })
  const sheet = String((await act('GET /moderation/sheets')).body)
  expect(sheet).toMatch(/^Test Star,gift,none,1,+Medium\nTest Star,pet wear,none,2,+$/m)
  expect(await exportSheet(server.context, { external: true })).toMatch(/^Test Star,pet wear,none,2,+Low$/m)
  const demandFor = async (as) => decodeCatalogue((await server.call('GET /items', { as })).body).byId.get('test-star-2').demand
  expect([await demandFor(), await demandFor(await server.addPlayer({ pro: true }))]).toEqual([null, 'low'])
  expect(await preview(sheet)).toMatchObject({ changesAnything: false, setAside: { count: 0 }, questions: [] })
  expect((await act('PUT /moderation/items/test-star', { category: 'toy' })).body.kind).toBeNull()
})

test('a retired item leaves lists, sheets and new posts, its trades still open, and it can be brought back', async () => {
  const as = await server.addPlayer()
  const post = () => server.call('POST /trades', { as, body: { give: [lineOf('test-kite', 'NP')], get: [lineOf('owl', 'FR')] } })
  const { id } = (await post()).body
  await act('PUT /moderation/items/test-kite', { isRetired: true })

  const { items, byId } = decodeCatalogue((await server.call('GET /items')).body)
  expect([byId.get('test-kite').name, items.includes(byId.get('test-kite'))]).toEqual(['Test Kite', false])
  expect([(await server.call(`GET /trades/${id}`)).status, (await post()).body.code]).toEqual([200, 'item_retired'])
  expect(await exportSheet(server.context)).not.toContain('Test Kite')
  expect(await preview('name,NP\nTest Kite,1')).toMatchObject({
    changesAnything: false,
    setAside: { names: ['Row 2: "Test Kite" is retired.'] },
  })
  await act('PUT /moderation/items/test-kite', { isRetired: false })
  expect(await exportSheet(server.context)).toContain('Test Kite,toy,,50')
})

describe('a sheet on another scale', () => {
  const OURS =
    'name,date,FR\nOwl,2027-02-01,100\nCrow,2027-01-01,70\nCrow,2027-02-01,77\nCow,2027-02-01,20\nParrot,2027-02-01,90\nTurtle,2027-02-01,30'
  /** A thirtieth, rounded as lists round. Only the Cow has moved. */
  const THEIRS = 'name,FR\nOwl,3.33\nCrow,2.57\nCow,0.8\nParrot,3'
  const movedIn = ({ changes }) => changes.map(({ name, from, to }) => [name, (to / from).toFixed(1)])
  const stored = async () => {
    const { itemId, form, recordedAt, value } = valuePoints
    return [
      await exportSheet(server.context),
      await server.db.select({ itemId, form, recordedAt, value }).from(valuePoints).orderBy(itemId, form, recordedAt),
    ]
  }
  beforeAll(async () => {
    await server.db.insert(itemValues).values({ itemId: 'giraffe', form: 'FR', value: 30_000_000, isEstimate: true })
    for (const external of [false, true]) await load(OURS, { external })
    server.clock.advance(8 * DAY_MS)
  })

  test.each([false, true])('stops and asks, and neither way of converting is a price move (external: %s)', async (external) => {
    await expect(load(THEIRS, { external })).rejects.toThrow(/about 30 times smaller: Owl is 100 now and 3.33 in the sheet/)
    for (const scale of ['sheet', 'stored'])
      expect(movedIn(await preview(THEIRS, { scale }, { external }))).toEqual([['Cow', '1.2']])
    expect((await preview(THEIRS, { scale: 'same' }, { external })).bigChanges).toBe(4)
  })

  test('takes other values, estimates and history with it, and is undone exactly', async () => {
    const before = await stored()
    await load(`${THEIRS}\nTest Gnu,1`, { answers: { scale: 'sheet' } })
    expect(await itemOf('crow')).toMatchObject({
      values: { FR: 257_000 },
      weekAgoValues: { FR: 257_000 },
      externalValues: { FR: 7_700_000 },
    })
    expect(await itemOf('turtle')).toMatchObject({ values: { FR: 100_200 }, weekAgoValues: { FR: 100_200 } })
    expect(await itemOf('giraffe')).toMatchObject({ values: { FR: 1_002_000 }, estimatedForms: ['FR'] })
    expect(await chartOf('crow')).toEqual([2.33636, 2.57])
    const { risers, fallers } = (await server.call('GET /analytics', { as: await server.addPlayer({ pro: true }) })).body
    expect([...risers, ...fallers].map(({ itemId }) => itemId)).toEqual(['cow'])

    await undoImport(server.context)
    expect(await stored()).toEqual(before)
    await expect(undoImport(server.context)).rejects.toThrow(/no import to undo/)
  })

  test('an undo keeps later edits, on the scale that comes back, and must name the last import', async () => {
    expect((await load(`${THEIRS}\nTest Gnu,1`, { answers: { scale: 'sheet' } })).added.names).toEqual(['Test Gnu'])
    expect((await itemOf('test-gnu')).isRetired).toBe(false)
    server.clock.advance(DAY_MS)
    await act('PUT /moderation/items/parrot', { values: { FR: 334_000 } })
    const { number } = (await act('GET /moderation/sheets/last')).body.lastImport
    expect((await act('POST /moderation/sheets/undo', { number: number - 1 })).body.code).toBe('newer_import')
    await act('POST /moderation/sheets/undo', { number })
    expect([(await itemOf('parrot')).values, await chartOf('parrot'), await chartOf('cow')]).toEqual([
      { FR: 10_000_000 },
      [90, 100],
      [20],
    ])
    expect((await act('GET /moderation/sheets/last')).body).toEqual({ lastImport: null })
  })
})
