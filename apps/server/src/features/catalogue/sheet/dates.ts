import { DAY_MS } from '@pet-trade/core'
import { parse } from 'date-fns/parse'
import { quoted, RowProblem } from './problems'
import type { Questions } from './questions'

const TIME = /(?:T|,? )(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?) ?(Z|UTC|[+-]\d\d:?\d\d)?$/i
const YEAR_LAST = /^(\d{1,2})([/.-]) ?(\d{1,2})\2 ?(\d\d|\d{4})$/
const PLAIN_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'do MMMM yyyy', 'MMMM d yyyy', 'MMMM do yyyy']
/** A spreadsheet's count of days, in which 1970 began at 25569. */
const SERIAL = /^[3-6]\d{4}$/
const SERIAL_EPOCH = 25_569
const FIRST_YEAR = 1990
const CENTURY_ANCHOR = new Date(2040, 0)

const dayIn = (text: string, formats: string[]): number => {
  const words = text.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i, '').replace(/[\s/.,-]+/g, ' ')
  const day = formats.map((format) => parse(words, format, CENTURY_ANCHOR)).find((date) => date.getFullYear() >= FIRST_YEAR)
  return day ? Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) : NaN
}

/** Reads the dates of one sheet as epoch milliseconds, in UTC unless they name a zone. 01/02/2027 follows the other dates. */
export const dateReader = (texts: Iterable<string>, questions: Questions): ((text: string) => number) => {
  const orders = new Set<string>()
  for (const text of texts) {
    const [, first, , second] = YEAR_LAST.exec(text.replace(TIME, '')) ?? []
    if (Number(first) > 12) orders.add('d M')
    if (Number(second) > 12) orders.add('M d')
  }

  const askOrder = (text: string): string =>
    questions.ask('dates', `Which comes first in ${quoted(text)}?`, { 'day-first': 'The day', 'month-first': 'The month' }) ===
    'day-first'
      ? 'd M'
      : 'M d'

  const dayOf = (text: string): number => {
    if (SERIAL.test(text)) return (Number(text) - SERIAL_EPOCH) * DAY_MS
    const [, first, separator, second] = YEAR_LAST.exec(text) ?? []
    if (!separator) return dayIn(text, PLAIN_FORMATS)
    // Only countries that put the day first write dots.
    const isDayFirst = orders.size === 0 && (separator === '.' || Number(first) === Number(second))
    const [order = askOrder(text)] = isDayFirst ? ['d M'] : orders.size === 1 ? orders : []
    return dayIn(text, [`${order} yy`, `${order} yyyy`])
  }

  return (text) => {
    const [, time = '00:00', zone = 'Z'] = TIME.exec(text) ?? []
    const at = dayOf(text.replace(TIME, '')) + Date.parse(`1970/01/01 ${time.replace(/ ?([ap]m)/i, ' $1')} ${zone}`)
    if (Number.isNaN(at)) throw new RowProblem(`${quoted(text)} is not a date. Write it as YYYY-MM-DD.`)
    return at
  }
}
