import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'
import { FORMS, MAX_ITEM_NAME_LENGTH } from '@pet-trade/core'
import type { FitTrade } from '@pet-trade/core/fit'
import * as z from 'zod'
import { OperatorError } from '#server/config'

const MAX_MEGABYTES = 50
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024
const PROBLEMS_SHOWN = 5

const lineSchema = z.tuple(
  [
    z.int('A quantity is a whole number from 1 to 1,000.').min(1).max(1000),
    z.enum(FORMS, `A form is one of ${FORMS.join(', ')}.`),
    z
      .string(`A name is a word or words, of ${MAX_ITEM_NAME_LENGTH} characters at most.`)
      .trim()
      .max(MAX_ITEM_NAME_LENGTH)
      .regex(/[\p{L}\p{N}]/u),
  ],
  'Each entry is [quantity, form, name].'
)
const sideSchema = z.array(lineSchema, 'It must be a list of [quantity, form, name].')
const tradeSchema = z.object(
  {
    date: z.union([z.iso.date(), z.iso.datetime({ offset: true })], 'Write it as 2027-01-31.'),
    give: sideSchema,
    get: sideSchema,
  },
  'Each line is one trade in JSON, such as {"date":"2027-01-31","give":[[1,"FR","Owl"]],"get":[[2,"FR","Crow"]]}.'
)

const jsonOf = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

const textOf = async (path: string): Promise<string> => {
  try {
    const file = await buffer(createReadStream(path, { end: MAX_BYTES }))
    if (file.length > MAX_BYTES) throw new RangeError()
    return new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(file, { maxOutputLength: MAX_BYTES }) : file)
  } catch (error) {
    if (error instanceof RangeError)
      throw new OperatorError(`${path} holds more than ${MAX_MEGABYTES} MB. Keep the newest trades.`)
    throw new OperatorError(`Cannot read ${path} (${(error as Error).message}).`)
  }
}

/** Reads a file of one trade to a line, or names the first lines at fault. A trade with an empty side is a gift, and is left out. */
export const readTradesFile = async (path: string): Promise<FitTrade[]> => {
  const trades: FitTrade[] = []
  const problems: string[] = []
  for (const [index, line] of (await textOf(path)).split('\n').entries()) {
    if (problems.length === PROBLEMS_SHOWN) break
    if (!line.trim()) continue
    const { data, error } = tradeSchema.safeParse(jsonOf(line))
    if (error) {
      const { path: fields, message } = error.issues[0]!
      problems.push(`Line ${index + 1}${fields[0] ? `, "${String(fields[0])}"` : ''}: ${message}`)
    } else if (data.give.length > 0 && data.get.length > 0)
      trades.push({ at: Date.parse(data.date), give: data.give, get: data.get })
  }
  if (problems.length > 0) throw new OperatorError(problems.join('\n'))
  if (trades.length === 0) throw new OperatorError(`${path} holds no trade with items on both sides.`)
  return trades
}
