import { expect, test } from 'vitest'
import { explainTrade, holdingsOf, holdsAgedPet, lineOf, namesAge } from '../index'
import { aCatalogue, anItem } from '../testing/items'

const catalogue = aCatalogue(anItem('Owl', 100), anItem('Crow', 80), anItem('Cow', 10), anItem('Mole', 10, { demand: 'low' }))
const side = (counts) => Object.entries(counts).map(([id, qty]) => lineOf(id, 'NP', qty))

test.each([
  [{ owl: 1 }, { cow: 9, mole: 1 }, { kind: 'downgrade', itemId: 'owl' }],
  [{ cow: 9, mole: 1 }, { owl: 1 }, null],
  [{ owl: 1 }, { crow: 1, mole: 2 }, null],
  [{ cow: 2 }, { cow: 1, mole: 1 }, { kind: 'lowDemand', itemId: 'mole' }],
])('%j for %j stays Fair, with the caution %j', (give, get, caution) => {
  expect(explainTrade({ give: side(give), get: side(get) }, catalogue)).toMatchObject({ verdict: 'fair', caution })
})

test('an age is known from the words or the tracker', () => {
  expect(['FG cow', 'full-grown cow', 'lumi owl', 'newborn cow', 'mfg'].map(namesAge)).toEqual([true, true, true, false, false])
  const holds = (form, stage) =>
    holdsAgedPet([lineOf('cow'), lineOf('cow', 'M')], holdingsOf([], [{ itemId: 'cow', form, stage }]))
  expect([holds('NP', 'full_grown'), holds('NP', 'junior'), holds('R', 'full_grown'), holds('M', 'full_grown')]).toEqual([
    true,
    false,
    false,
    false,
  ])
})
