import * as z from 'zod'
import { cleanUsername, isGameUsername } from '../safety/usernames'
import { textSchema, timeSchema } from './common'
import { userSummarySchema } from './users'

export const CODE_LENGTH = 6
export const CODE_MINUTES = 10
export const MAX_NAME_LENGTH = 20
export const MAX_BIO_LENGTH = 160
export const AVATAR_SIDE = 256

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'That address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@example.com.')

const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits of your code.`)

/** Without a code it asks for one. */
export const emailSignInSchema = z.object({ email: emailSchema, code: codeSchema.optional() })
export const emailReplySchema = z.object({ localCode: z.string().optional(), token: z.string().optional() })
export type EmailReply = z.infer<typeof emailReplySchema>

export const googleSignInSchema = z.object({ idToken: z.string().min(1).max(10_000) })
export const tokenReplySchema = z.object({ token: z.string() })
export type TokenReply = z.infer<typeof tokenReplySchema>

export const signInMethodsSchema = z.object({
  /** Where a code goes: to the player's inbox, to the server's log alone, or nowhere. */
  email: z.enum(['mail', 'log', 'off']),
  /** The OAuth client id of each platform on which Google sign-in is on. */
  google: z.partialRecord(z.enum(['web', 'ios', 'android']), z.string().optional()),
})
export type SignInMethods = z.infer<typeof signInMethodsSchema>

/** Spaces, and the characters that are drawn as nothing. */
const BLANKS = /[\s\u00ad\u115f\u1160\u200b-\u200f\u2060-\u206f\u2800\u3164\uffa0]/g

const namesSchema = z.object({
  displayName: textSchema(3, MAX_NAME_LENGTH)
    .regex(/^[^\t\n\r\u2028\u2029]*$/, 'Keep your name on one line.')
    .refine((name) => name.replace(BLANKS, '') !== '', 'Use a name that others can see.'),
  gameUsername: z
    .string()
    .overwrite(cleanUsername)
    .refine(isGameUsername, 'Use 3 to 20 letters or digits, with at most one _ in the middle.'),
})

/** A field that is left out stays as it is. */
export const profileEditSchema = namesSchema.extend({
  /** Only the first answer counts. */
  birthMonth: z
    .string()
    .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'Give the year and month, as YYYY-MM.')
    .optional(),
  bio: textSchema(0, MAX_BIO_LENGTH).nullish(),
  bannerColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i, 'Use a colour such as #a7c5eb.')
    .nullish(),
})
export type ProfileEdit = z.infer<typeof profileEditSchema>

/** A player's page, as anyone may see it. */
export const profileSchema = userSummarySchema.extend({
  bio: z.string().nullable(),
  bannerColor: z.string().nullable(),
  completedTrades: z.int(),
  createdAt: timeSchema,
})
export type Profile = z.infer<typeof profileSchema>
