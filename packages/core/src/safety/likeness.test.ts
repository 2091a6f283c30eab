import { expect, test } from 'vitest'
import { likenessOf } from './likeness'

test.each([
  'BIGMEANIE',
  'b i g  m e a n i e',
  '@big_meanie',
  'B1g M3@nie',
  'Bíg Meeeanie!',
  'Blg Mе\u200banie',
  'ｂｉｇ.meanie 😈',
])('%s reads as Big Meanie', (disguise) => expect(likenessOf(disguise)).toBe(likenessOf('Big Meanie')))

test('other names stay apart', () => {
  const names = ['Big Meanie', 'Big Beanie', 'Meanie', 'kid_1', 'kid_11', 'kid_2', '🐉🐉🐉', '🦉🦉🦉', 'ねこねこ', 'いぬいぬ']
  expect(new Set(names.map(likenessOf)).size).toBe(names.length)
})
