import {
  CATEGORIES,
  DEMANDS,
  FORMS,
  ITEM_KINDS,
  nameKeyOf,
  RARITIES,
  wordsOf,
  type Category,
  type Demand,
  type Form,
  type ItemKind,
  type Rarity,
} from '@pet-trade/core'
import { itemNameSchema } from '@pet-trade/core/api/catalogueAdmin'
import { quoted, RowProblem } from './problems'
import { marksIn } from './titles'

export interface ItemClass {
  category?: Category
  kind?: ItemKind
}

const CATEGORY_WORDS = new Map<string, ItemClass>([
  ...CATEGORIES.map((category): [string, ItemClass] => [category, { category }]),
  ...ITEM_KINDS.map((kind): [string, ItemClass] => [nameKeyOf(kind), { category: 'other', kind }]),
  ['misc', { category: 'other' }],
  ['potion', { category: 'food' }],
])
const RARITY_WORDS = new Map<string, Rarity | null>([
  ...RARITIES.map((rarity) => [nameKeyOf(rarity), rarity] as const),
  ['none', null],
])
const MEANS_BLANK = /^([-–—?]*|n\/?a|null|nan|tb[ad]|not listed)$/i
/** The apostrophe that keeps a spreadsheet from running a name as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/

/** What a spreadsheet shows for a formula that failed. */
export const isFormulaError = (text: string): boolean => /^#(n\/?a|[a-z/0]+[!?])$/i.test(text)

export const isBlank = (text: string): boolean => MEANS_BLANK.test(text) || isFormulaError(text)

export const readName = (text: string): { name: string; nameKey: string } => {
  if (!text || isFormulaError(text)) throw new RowProblem(`It has no name${text && `, only ${text}`}.`)
  const { data: name, error } = itemNameSchema.safeParse(text.replace(FORMULA_GUARD, '').replace(/[\u200b\ufeff]/g, ''))
  if (error) throw new RowProblem(`${quoted(text)} cannot be a name. ${error.issues[0]!.message}`)
  return { name, nameKey: nameKeyOf(name) }
}

const readMarks = (text: string): string | undefined => marksIn(wordsOf(text))

/** The fields that hold one of a few words. Each gives undefined for any other. */
export const WORD_READERS = {
  category: (text: string): ItemClass | undefined => CATEGORY_WORDS.get(nameKeyOf(text).replace(/s$/, '')),
  rarity: (text: string): Rarity | null | undefined => RARITY_WORDS.get(nameKeyOf(text)),
  demand: (text: string): Demand | undefined => DEMANDS.find((demand) => demand === nameKeyOf(text).replace(/^very/, '')),
  variant: readMarks,
  potions: (text: string): string | undefined => (nameKeyOf(text) === 'none' ? '' : readMarks(text)),
}
export type WordField = keyof typeof WORD_READERS

export const WORD_HINTS: Record<WordField, string> = {
  category: `a category. Use ${[...CATEGORIES, ...ITEM_KINDS].join(', ')}`,
  rarity: `a rarity. Use ${RARITIES.join(', ')} or none`,
  demand: `a demand. Use ${DEMANDS.join(', ')}`,
  variant: 'a variant. Use normal, neon or mega',
  potions: 'a potion. Use fly, ride, both words or none',
}

export const readEstimates = (text: string): readonly Form[] => {
  const words = wordsOf(text)
  return FORMS.filter((form) => words.includes('all') || words.includes(form.toLowerCase()))
}
