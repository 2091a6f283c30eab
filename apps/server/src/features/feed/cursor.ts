import { invalid } from '#server/http/errors'
import { hashOf } from '#server/plumbing/hash'

export type ListName = 'open' | 'boosted' | 'mine'

/** A cursor that was cut short or came from another list would skip trades silently, so each carries a check. */
const checkOf = (list: ListName, body: string): string => hashOf(`${list}:${body}`).slice(0, 6)

export const cursorOf = (list: ListName, numbers: number[]): string => {
  const body = numbers.map((number) => number.toString(36)).join('.')
  return `${body}~${checkOf(list, body)}`
}

/** The numbers of a cursor, of which there is at least one. Each fits a date as well as a sequence. */
export const readCursor = (list: ListName, cursor: string): [number, ...number[]] => {
  const [, body, check] = /^([0-9a-z]{1,9}(?:\.[0-9a-z]{1,9})*)~(.+)$/.exec(cursor) ?? []
  if (!body || check !== checkOf(list, body)) throw invalid('cursor', 'That place in the list is damaged. Start from the top.')
  return body.split('.').map((digits) => parseInt(digits, 36)) as [number, ...number[]]
}
