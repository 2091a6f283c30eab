import { catalogueOf, FORMS, parseValue, wordsOf } from '../index'

const inUnits = (points) => Object.fromEntries(Object.entries(points).map(([form, value]) => [form, parseValue(String(value))]))

/** `anItem('Owl', 100)` is a pet worth 100 in every form; `anItem('Owl', { FR: 100 })` lists one form. */
export const anItem = (name, points, rest = {}) => ({
  id: wordsOf(name).join('-'),
  name,
  category: 'pet',
  kind: null,
  rarity: 'legendary',
  demand: null,
  isRetired: false,
  imageUrl: null,
  updatedAt: Date.UTC(2027, 0, 1),
  values: inUnits(typeof points === 'object' ? points : Object.fromEntries(FORMS.map((form) => [form, points]))),
  weekAgoValues: {},
  externalValues: {},
  estimatedForms: [],
  ...rest,
})

export const aCatalogue = (...items) => catalogueOf(items)
