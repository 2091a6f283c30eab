import { parseRoundedValue } from '@pet-trade/core'
import { quoted } from './problems'
import type { Questions } from './questions'

type DecimalMark = '.' | ','

/** 1,250 and 1.250: a thousand and more, or a little over one. */
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}( ?[km])?$/i
const WITH_DECIMAL_POINT = /^\d[\d,]*\.\d|^\.\d|^[1-9]\d{0,2}(,\d{3}){2,}$/
const WITH_DECIMAL_COMMA = /^([1-9]\d{0,2}(\.\d{3})+|\d*),\d+(e[+-]?\d+| ?[km])?$|^[1-9]\d{0,2}(\.\d{3}){2,}$/i
const GROUPED_BY_SPACES = /^[1-9]\d{0,2}([\s'’]\d{3})+(?!\d)/

const ungrouped = (text: string): string => text.replace(GROUPED_BY_SPACES, (digits) => digits.replace(/\D/g, ''))

/** The decimal mark that a number shows by itself, if any. */
const markOf = (text: string): DecimalMark | undefined => {
  if (EITHER_WAY.test(text)) return undefined
  if (WITH_DECIMAL_COMMA.test(text)) return ','
  return WITH_DECIMAL_POINT.test(text) ? '.' : undefined
}

/** Reads the numbers of one sheet. One that could be read either way follows the sheet's other numbers. */
export const numberReader = (texts: Iterable<string>, delimiter: string, questions: Questions): ((text: string) => number) => {
  const marks = new Set<DecimalMark | undefined>()
  for (const text of texts) marks.add(markOf(ungrouped(text)))

  const settle = (text: string, mark: string): DecimalMark => {
    if (marks.has('.') && !marks.has(',')) return '.'
    if (marks.has(',') && !marks.has('.') && (delimiter !== ',' || mark === ',')) return ','
    // Spreadsheets separate with commas only where the decimal mark is a point.
    if (!marks.has(',') && (delimiter === ',' || (delimiter !== ';' && mark === '.'))) return '.'
    const question = `${quoted(text)} could be thousands or a decimal. Which mark does this sheet put before decimals?`
    return questions.ask('decimals', question, { point: 'A point, as in 1.5', comma: 'A comma, as in 1,5' }) === 'point'
      ? '.'
      : ','
  }

  return (written) => {
    const text = ungrouped(written)
    const eitherWay = EITHER_WAY.exec(text)
    const mark = eitherWay ? settle(text, eitherWay[1]!) : markOf(text)
    return parseRoundedValue(mark === ',' ? text.replaceAll('.', '').replace(',', '.') : text)
  }
}
