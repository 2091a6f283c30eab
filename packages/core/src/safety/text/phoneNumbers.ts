import type { Span } from './kinds'
import { spanOf } from './plainText'

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine']
const DIGIT_WORD = new RegExp(DIGIT_WORDS.join('|'), 'g')

const DIGIT = String.raw`(\d|${DIGIT_WORD.source}|\boh?\b|(?<=\d)[ol](?![a-z])|(?<![a-z])[ol](?=\d))`
const DIGIT_RUN = new RegExp(String.raw`[+(]?${DIGIT}(([^a-z\d:+=]{1,3}| dash )?${DIGIT}){6,}`, 'g')

const DATE = /\b(\d\d?[./ -]\d\d?[./ -]20\d\d|20\d\d[./-]\d\d[./-]\d\d|\d\d?\/\d\d?\/\d\d)\b/
const DECIMAL_OR_THOUSANDS = /(?<![\d.])\d{1,4}\.\d+(?![\d.])|\d,\d{3}(?![\d,])/
/** How many digits each group has, in the usual ways to write a number that starts with neither + nor 0. */
const PHONE_GROUPS = /^((1 )?3 3 4|3 3 2 2|3 4 4|3 7|6 4|5 5|4 3 [34])$/

const ABOUT_PHONES = /\b(call|te?xt|ring|dial|phone|cell|mobile|number|num|hmu|contact|reach)\b/
const ABOUT_VALUES = /\b(np|[nm]?fr|neon|mega|values?|worth|points|pts|total|sharks|frosts|bucks|prices?)\b/

const isPhoneNumber = ({ 0: typed, index, input }: RegExpExecArray, isAboutPhones: boolean, isAboutValues: boolean): boolean => {
  const run = typed
    .replace(DIGIT_WORD, (word) => String(DIGIT_WORDS.indexOf(word)))
    .replace(/oh?/g, '0')
    .replace(/l/g, '1')
  const groups = run.match(/\d+/g)!
  const digits = groups.join('')
  if (DATE.test(run) || DECIMAL_OR_THOUSANDS.test(run) || /^\d{0,3}(\d)\1+$/.test(digits)) return false

  const before = input.slice(Math.max(index - 12, 0), index)
  const isInUsername = /\w$/.test(before) && groups.length === 1
  if (isInUsername) return /^(1?[2-9]\d{9}|0\d{9,10})$/.test(digits) && before !== 'roblox_user_'
  if (isAboutPhones || (typed.match(DIGIT_WORD)?.length ?? 0) >= (digits.length < 10 ? 3 : 2)) return true

  const isRoundList = groups.length > 1 && groups.every((group) => /^[1-9]\d*[05]$/.test(group))
  if (digits.length < 9) return /^\d{3}-\d{4}$/.test(run) && !isRoundList && !isAboutValues
  if (/^(\+|0\d|\(\d+\))/.test(run) || groups.length === 1 || groups.length === digits.length) return true
  if (isRoundList || (isAboutValues && !/[.-]/.test(run))) return false
  return PHONE_GROUPS.test(groups.map(({ length }) => length).join(' ')) || /^(\d\d[ .-]){4}\d\d$/.test(run)
}

/** A phone number in digits or words. Dates, and lists of values such as "np neon mega is 310 620 2400", pass. */
export const findPhoneNumber = (plain: string): Span | null => {
  const [isAboutPhones, isAboutValues] = [ABOUT_PHONES.test(plain), ABOUT_VALUES.test(plain)]
  return spanOf([...plain.matchAll(DIGIT_RUN)].find((run) => isPhoneNumber(run, isAboutPhones, isAboutValues)) ?? null)
}
