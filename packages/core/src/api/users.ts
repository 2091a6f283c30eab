import * as z from 'zod'
import { timeSchema } from './common'

const ROLES = ['user', 'moderator'] as const

/** What anyone may see of a player, wherever one is shown. Never the e-mail address or the age. */
export const userSummarySchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  gameUsername: z.string(),
  avatarUrl: z.string().nullable(),
  isPro: z.boolean(),
  isModerator: z.boolean(),
  /** The mean of each partner's latest, and the number of those partners. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
})
export type UserSummary = z.infer<typeof userSummarySchema>

/** `endsAt` is null when it is for good. */
export const suspensionSchema = z.object({ reason: z.string(), endsAt: timeSchema.nullable() })
export type Suspension = z.infer<typeof suspensionSchema>

/** One's own account. The names are empty until the first sign-in is finished. */
export const meSchema = userSummarySchema.extend({
  email: z.string(),
  role: z.enum(ROLES),
  hasProfile: z.boolean(),
  /** Whether the player has said when they were born. Until then they count as a child. */
  hasAge: z.boolean(),
  isChild: z.boolean(),
  suspension: suspensionSchema.nullable(),
  bio: z.string().nullable(),
  bannerColor: z.string().nullable(),
  completedTrades: z.int(),
  proExpiresAt: timeSchema.nullable(),
  createdAt: timeSchema,
})
export type Me = z.infer<typeof meSchema>
