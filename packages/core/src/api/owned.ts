import * as z from 'zod'
import { MAX_OWNED_QUANTITY, MAX_OWNED_STACKS } from '../owned/stacks'
import { FORMS } from '../values/forms'
import { itemIdSchema } from './common'

const namedSchema = z.object({ itemId: itemIdSchema, form: z.enum(FORMS) })

const changeSchema = namedSchema.extend({
  atLeast: z.int().min(0).max(MAX_OWNED_QUANTITY).optional(),
  by: z.int().min(-MAX_OWNED_QUANTITY).max(MAX_OWNED_QUANTITY).optional(),
  isLocked: z.boolean().optional(),
})

const editSchema = z.object({ id: z.uuid(), changes: z.array(changeSchema).min(1).max(MAX_OWNED_STACKS) })
export type OwnedEdit = z.infer<typeof editSchema>

export const ownedEditsSchema = z.object({
  edits: z
    .array(editSchema)
    .min(1)
    .max(MAX_OWNED_STACKS)
    .refine(
      (edits) => edits.flatMap(({ changes }) => changes).length <= MAX_OWNED_STACKS,
      `Send at most ${MAX_OWNED_STACKS} changes at once.`
    ),
})

export const ownedReplySchema = z.object({
  stacks: z.array(namedSchema.extend({ qty: z.int(), isLocked: z.boolean() })),
  /** How many new stacks of this request the list had no room for. */
  leftOut: z.int(),
})
export type OwnedReply = z.infer<typeof ownedReplySchema>
