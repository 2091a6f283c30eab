import { formatValue, MAX_UNITS } from '@pet-trade/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import writeWorkbook from 'write-excel-file/node'
import { readSheet } from './readSheet'

const rowsOf = async (text) => (await readSheet(text)).rows.map(({ number, tab, ...row }) => row)
const CLEAN = 'name,category,rarity,date,NP,FR\nOwl,pet,ultra_rare,2026-07-23,0.5,1250\nCow,pet,,2026-07-01,,1200\n'

const SAVED_AS = {
  'semicolons and decimal commas': [
    'name;category;rarity;date;NP;FR\r\nOwl;pet;ultra rare;23.07.2026;0,5;1.250\r\nCow;pet;;01.07.2026;;1,2k',
  ],
  'a BOM, a title and blank rows': [`\ufeffOur "best" values, July\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n\n')}`],
  'any case and order': ['fr,NAME,Np,Date,RARITY,Category\n"1,250",Owl,.5,7/23/2026,Ultra-Rare,Pets\n1.2K,Cow,-,7/1/2026,,PET'],
  'tabs and month names': [
    'Item\tcategory\trarity\tdate\tNP\tFR\nOwl \tpet\tultra rare\tJul 23, 2026\t0.50\t1 250\nCow\tpet\t\t1-Jul-26\tN/A\t1.2E+03',
  ],
  'float noise and day numbers': [CLEAN.replace('0.5', '0.5000000000000004').replace('2026-07-23', '46226')],
  'a header on every page': [CLEAN.replace('Cow', 'name,category,rarity,date,NP,FR\nCow')],
  'a delimiter at the end of each row': [CLEAN.replace(/0\n/g, '0,\n')],
}

test.each(Object.entries(SAVED_AS))('reads a sheet with %s as the clean one', async (_, [text]) => {
  expect(await rowsOf(text)).toEqual(await rowsOf(CLEAN))
})

test('reads the clean sheet, and times in their zone', async () => {
  expect((await rowsOf(CLEAN))[0]).toMatchObject({
    rarity: 'ultra_rare',
    at: Date.UTC(2026, 6, 23),
    values: { NP: 50_000, FR: 125e6 },
  })
  expect((await rowsOf('name,date,NP\nOwl,2026-07-23T10:00:00.000+05:30,1'))[0].at).toBe(Date.UTC(2026, 6, 23, 4, 30))
})

test.each([
  ['name,date,NP\nOwl,2026-02-30,1', /^Row 2: .*not a date/],
  ['Title\n\nname,NP\n\nOwl,-4\nCow,lots', /^Row 5: "-4" is not a value.*\nRow 6: "lots"/],
  ['name,NP,F\nOwl,1,250,', /^Row 2: It has more cells than the header/],
  ['name,NP\nOwl,1\n"Cow,2\n', /^Row 3: A quote/],
  ['name,NP\n,1', /^Row 2: It has no name/],
  ['name,NP\nO\0wl,1', /^Row 2: .*hidden characters/],
  ['name,category,NP\nOwl,bird,1', /^Row 2: "bird" is not a category/],
  ['name,NP,np\nOwl,1,2', /^Row 1: .*twice/],
  ['Owl,pet,1\nCow,pet,2', /no header row/],
  ['name,colour\nOwl,brown', /no column of values/],
  [' [\n {"name": "Owl", "NP": 1}]', /is JSON/],
  [Buffer.from('PK\x03\x04 and no more'), /cannot be read as .xlsx/],
  ['name,NP\n', /no rows/],
])('refuses %j with the row and the cause', async (text, message) => {
  await expect(readSheet(text)).rejects.toThrow(message)
})

test('reads each tab of a workbook, and names those that hold no values', async () => {
  const header = CLEAN.split('\n')[0].split(',')
  const day = (text) => ({ value: new Date(text), type: Date, format: 'd/m/yy' })
  const workbook = await writeWorkbook([
    { sheet: 'Birds', data: [['Our values'], [], header, ['Owl', 'pet', 'ultra rare', day('2026-07-23'), 0.5, 1250]] },
    { sheet: 'Notes', data: [['Made by the club']] },
    {
      sheet: 'Club',
      data: [
        ['Name', 'Role'],
        ['owl_fan', 'keeper'],
      ],
    },
    { sheet: 'Farm', data: [header, ['Cow', 'pet', null, day('2026-07-01'), null, 1200]] },
  ]).toBuffer()
  expect(await rowsOf(workbook)).toEqual(await rowsOf(CLEAN))
  expect(await readSheet(workbook)).toMatchObject({
    rows: [{ number: 4, tab: 'Birds' }, { number: 2 }],
    ignoredColumns: ['all of the tab "Notes"', 'all of the tab "Club"'],
  })
})

test.each([
  ['name;NP\nOwl;1,250', { decimals: 'comma' }, { values: { NP: 125_000 } }],
  ['name;NP\nOwl;1,250', { decimals: 'point' }, { values: { NP: 125e6 } }],
  ['name,NP,F\nCow,"1,250",2\nOwl,"0,5",1.5', { decimals: 'point' }, { values: { NP: 125e6 } }],
  ['name,date,NP\nOwl,1/9/2027,1', { dates: 'day-first' }, { at: Date.UTC(2027, 8, 1) }],
  ['name,date,NP\nOwl,1/9/2027,1', { dates: 'month-first' }, { at: Date.UTC(2027, 0, 9) }],
])('asks about %j, and follows the answer %j', async (text, answers, row) => {
  expect((await readSheet(text)).questions.all).toMatchObject([{ id: Object.keys(answers)[0], answer: null }])
  expect((await readSheet(text, answers)).rows[0]).toMatchObject(row)
})

test('the result of a formula is rounded', async () => {
  expect((await rowsOf('name,NP,F\nOwl,0.3333333333,0.6666666667'))[0].values).toEqual({ NP: 33_333, F: 66_667 })
})

test('a number is read exactly in either style, given one other that shows the style', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: MAX_UNITS }), fc.constantFrom('.', ','), async (units, mark) => {
      const [row] = await rowsOf(`name;NP;F\nOwl;${formatValue(units)};0.5`.replaceAll('.', mark))
      expect(row.values.NP).toBe(units)
    })
  ))
