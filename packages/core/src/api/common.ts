import * as z from 'zod'

export interface ErrorReply {
  code: string
  message: string
}

export const timeSchema = z.iso.datetime()
export const idParamsSchema = z.object({ id: z.uuid() })
export const itemIdSchema = z.string().regex(/^[a-z0-9-]{1,120}$/, 'That is not an item id.')
export const doneSchema = z.object({ ok: z.literal(true) })

/** A page's `nextCursor` is the `cursor` of the one after it. */
export const cursorQuerySchema = z.object({ cursor: z.coerce.number().int().min(1).optional() })
export const nextCursorSchema = z.int().nullable()

/** A retried request with the same key counts once. */
export const idempotencyHeadersSchema = z.looseObject({ 'idempotency-key': z.string().min(1).max(200).optional() })

/** Trimmed text without control characters, which a database cannot store and a screen cannot show. */
export const textSchema = (min: number, max: number): z.ZodString =>
  z
    .string()
    // A keyboard that stops at a length can cut an emoji in two, and half of one is not text.
    .overwrite((text) => text.replace(/[\ud800-\udfff]/gu, ''))
    .trim()
    .min(min, min === 1 ? 'Write something first.' : `Use at least ${min} characters.`)
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .regex(/^[^\0-\x08\x0b\x0c\x0e-\x1f\x7f\u202a-\u202e]*$/, 'Remove the hidden characters.')
