import starter from '../../../../data/starter.json' with { type: 'json' }
import { createSpeller } from '../../spellings'
import { GAME } from './game'
import { GRAMMAR } from './grammar'
import { LISTED_WORDS } from './listed'
import { SPELLINGS } from './spellings'
import { WORLD } from './world'

const CLASSED = Object.entries({ ...GRAMMAR, ...GAME, ...WORLD }).flatMap(([name, words]) =>
  words.split(/\s+/).map((word) => [word.replaceAll('_', ' '), name] as const)
)
const ITEMS = starter.columns.names.flatMap((name) => {
  const words = name.toLowerCase().replaceAll("'", '').match(/\w+/g) ?? []
  return [words.join(' '), ...words.filter((word) => word.length > 2)].map((word) => [word, 'item'] as const)
})
const CLASSES = new Map<string, string>([...ITEMS, ...CLASSED])

const SHAPES = Object.entries({
  childAge: /^([6-9]|1[0-8]|seven|eight|nine|ten|eleven|twelve|[a-z]{3,5}teen)$/,
  ageTag: /^(([7-9]|1[0-8])(f|m|yo|yrs?)|(f|m|im|age)([7-9]|1[0-8])|(y|yr|year|gr|grade)1?\d)$/,
  ordinal: /^(\d\d?(st|nd|rd|th)|third|(four|fif|six|seven|eigh|nin|ten)th)$/,
  year: /^20[012]\d$/,
  amount: /^(x?\d+[kx]?|two|three|four|five|six|twenty|hundred)$/,
  tag: /[\d_]/,
})

const ENDING = /(?<=...)(es|ed|ing?|er)$/

export const spell = createSpeller(SPELLINGS, [...CLASSED.map(([word]) => word), ...LISTED_WORDS])

/** The class of words that are read as one, such as "new york" or "selfie sticks". */
export const classOfPhrase = (phrase: string): string | undefined => CLASSES.get(phrase) ?? CLASSES.get(phrase.replace(/s$/, ''))

export const classOfWord = (word: string): string => {
  const shape = SHAPES.find(([, pattern]) => pattern.test(word))?.[0]
  const forms = [
    word,
    word.replace(/(?<=...)s$/, ''),
    word.replace(ENDING, 'e'),
    word.replace(ENDING, ''),
    word.replace(/(.)\1(ed|ing?|er)$/, '$1'),
  ]
  return shape ?? forms.map((form) => CLASSES.get(form)).find(Boolean) ?? 'unknown'
}
