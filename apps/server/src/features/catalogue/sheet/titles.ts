import { FORMS, formOfMarks, formWordAt, nameKeyOf, wordsOf, type Form } from '@pet-trade/core'

/** Each field, under the manual's title and then the others that lists give it. */
const FIELD_TITLES = {
  name: 'name item itemname petname displayname names items pet pets petitem itempet',
  category: 'category cat type kind itemtype',
  rarity: 'rarity tier',
  demand: 'demand',
  date: 'date day asof recordedat valuedate',
  estimates: 'estimates',
  variant: 'variant form version',
  potions: 'potions potion',
}
export type Field = keyof typeof FIELD_TITLES

const FIELDS = new Map(
  Object.entries(FIELD_TITLES).flatMap(([field, titles]) =>
    titles.split(' ').map((title, rank) => [title, { field: field as Field, rank }] as const)
  )
)
const VALUE_WORDS = /^(v|val|values?|price|worth|points|pts)$/
const JOINING_WORDS = /^(and|with|only|base|default|pet|item)$/
const POTION_WORD = /^pot(ion)?s?$/
/** One list's own titles, in which `r` is regular and not Ride. */
const JOINED_TITLES: Record<string, string> = { rvalue: 'regular', nvalue: 'neon', mvalue: 'mega' }
const NOT_VALUES =
  /^(id|nr|num|number|index|row|rank|year|date|updated|time|timestamp|count|qty|quantity|change|trend|demand|rarity|notes?|comments?|unnamed)$/

export interface Title {
  field?: Field
  form?: Form
  /** It names a variant or just a value, and leaves the potions unsaid. */
  isPlain?: boolean
  /** 0 for the manual's own titles. Of two columns that mean the same, the lower rank counts. */
  rank: number
}

const wordsIn = (title: string): string[] =>
  wordsOf(
    title
      .normalize('NFKC')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/\b[rnm]value\b/, (word) => JOINED_TITLES[word]!)
  )

/** What the words say of a form, in the letters of its code, or undefined if they say anything else. */
export const marksIn = (words: string[]): string | undefined => {
  let marks = ''
  for (let at = 0; at < words.length;) {
    const found = formWordAt(words, at)
    if (!found && !(marks && POTION_WORD.test(words[at]!))) return undefined
    marks += found?.marks ?? ''
    at += found?.length ?? 1
  }
  return marks
}

/** What a column's title means, if that is known. */
export const readTitle = (title: string): Title | undefined => {
  const key = nameKeyOf(title.normalize('NFKC'))
  const code = FORMS.find((form) => form.toLowerCase() === key)
  if (code) return { form: code, rank: 0 }
  if (!key || FIELDS.has(key)) return FIELDS.get(key)
  const words = wordsIn(title).filter((word) => !VALUE_WORDS.test(word) && !JOINING_WORDS.test(word))
  const marks = marksIn(words)
  return marks === undefined
    ? undefined
    : { form: formOfMarks(marks), isPlain: !/[FRP]/.test(marks) && !/^[nm]$/.test(words.join()), rank: words.length > 0 ? 1 : 2 }
}

/** Whether the numbers under a title are plainly something else than values. */
export const holdsNoValues = (title: string): boolean => {
  const has = (pattern: RegExp): boolean => wordsIn(title).some((word) => pattern.test(word))
  return /^(#|no\.?)$/i.test(title) || (has(NOT_VALUES) && !has(VALUE_WORDS))
}

/** How much a row looks like the header: 0 for not at all. */
export const headerScoreOf = (cells: string[]): number => {
  const titles = cells.flatMap((cell) => readTitle(cell) ?? [])
  const score = titles.reduce((sum, { rank }) => sum + (rank === 0 ? 2 : 1), 0)
  // A lone "pet" is as likely the category in a row of values.
  const hasName =
    titles.some(({ field }) => field === 'name') && (score > 1 || !cells.some((cell) => /^pets?$/.test(nameKeyOf(cell))))
  return hasName && cells.filter((cell) => cell.trim()).length > 1 ? score : 0
}
