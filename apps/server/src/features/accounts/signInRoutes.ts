import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import {
  emailReplySchema,
  emailSignInSchema,
  googleSignInSchema,
  signInMethodsSchema,
  tokenReplySchema,
  type EmailReply,
  type SignInMethods,
  type TokenReply,
} from '@pet-trade/core/api/accounts'
import { doneSchema } from '@pet-trade/core/api/common'
import { eq } from 'drizzle-orm'
import type { FastifyRequest } from 'fastify'
import { createSession, personOf } from '#features/players'
import { isLoopback, type Config } from '#server/config'
import type { Api, Context } from '#server/context'
import { sessions, users } from '#server/db/schema/accounts'
import { viewerOf } from '#server/http/access'
import { Refusal } from '#server/http/errors'
import { limitRate, resetRate, type Rate } from '#server/plumbing/rateLimit'
import { issueCode, redeemCode } from './codes'
import { rememberedChildUntil } from './deletion'
import { createGoogleSignIn } from './google'
import { createCodeMailer } from './mail'
import type { AccountSettings } from './settings'

/** Signing in starts these again, so only codes that went unused count. */
const UNUSED_CODES: Rate[] = [
  { name: 'codes', max: 5, windowMs: 15 * MINUTE_MS },
  { name: 'codes-a-day', max: 20, windowMs: DAY_MS },
]
const CODES_PER_NETWORK: Rate = { name: 'codes-per-network', max: 300, windowMs: HOUR_MS }
/** One ID token can be sent again and again, and each time stores a session. */
const GOOGLE_SIGN_INS: Rate = { name: 'google-sign-ins', max: 60, windowMs: HOUR_MS }

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip)$/

/** Whether the request comes from the server's own machine. A tunnel or a proxy also connects from there, but leaves a mark. */
const isAtTheMachine = ({ HOST }: Config, { headers, hostname }: FastifyRequest): boolean =>
  isLoopback(HOST) && isLoopback(hostname.replace(/^\[|]$/g, '')) && !Object.keys(headers).some((name) => PROXY_HEADER.test(name))

const signIn = async (context: Context, email: string): Promise<TokenReply> => {
  const [user] = await context.db
    .insert(users)
    .values({
      email,
      personId: personOf(email),
      childUntil: rememberedChildUntil(email),
      hasModeratorMark: context.config.MODERATOR_EMAILS.includes(email),
      createdAt: context.clock.now(),
    })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id })
  return { token: await createSession(context, user!.id) }
}

export const signInRoutes = async (api: Api, context: Context, settings: AccountSettings): Promise<void> => {
  const { config, db, live, log } = context
  const mailCode = await createCodeMailer(settings, log)
  const google = createGoogleSignIn(settings, context)
  const codesGoTo: SignInMethods['email'] = mailCode ? 'mail' : config.LOCAL_MODE ? 'log' : 'off'
  if (codesGoTo === 'off' && !google.isOn) {
    log.warn('Nobody can sign in. Set SMTP_URL and MAIL_FROM for e-mail codes, or a GOOGLE_*_CLIENT_ID for Google.')
  }

  const sendCode = async (request: FastifyRequest, email: string): Promise<EmailReply> => {
    if (!config.LOCAL_MODE) await limitRate(context, CODES_PER_NETWORK, request.ip)
    for (const rate of UNUSED_CODES) await limitRate(context, rate, email)
    const code = await issueCode(context, email)
    await mailCode?.(email, code)
    if (!config.LOCAL_MODE) return {}
    log.info(`Sign-in code: ${code}`)
    return isAtTheMachine(config, request) ? { localCode: code } : {}
  }

  const anonymous = { access: 'anonymous' } as const

  api.get('/auth/methods', { config: anonymous, schema: { response: { 200: signInMethodsSchema } } }, () => ({
    email: codesGoTo,
    google: google.clientIds,
  }))

  api.post(
    '/auth/email',
    { config: anonymous, schema: { body: emailSignInSchema, response: { 200: emailReplySchema } } },
    async (request) => {
      if (codesGoTo === 'off') throw new Refusal(403, 'sign_in_off', 'E-mail sign-in is not set up on this server.')
      const { email, code } = request.body
      if (!code) return sendCode(request, email)
      await redeemCode(context, email, code)
      for (const rate of UNUSED_CODES) await resetRate(context, rate, email)
      return signIn(context, email)
    }
  )

  api.post(
    '/auth/google',
    { config: anonymous, schema: { body: googleSignInSchema, response: { 200: tokenReplySchema } } },
    async ({ body }) => {
      if (!google.isOn) throw new Refusal(403, 'sign_in_off', 'Google sign-in is not set up on this server.')
      const email = await google.addressIn(body.idToken)
      await limitRate(context, GOOGLE_SIGN_INS, email)
      return signIn(context, email)
    }
  )

  api.post(
    '/auth/sign-out',
    { config: { access: 'signedIn', whileSuspended: true }, schema: { response: { 200: doneSchema } } },
    async (request) => {
      const { tokenHash } = viewerOf(request)
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
      live.disconnect(tokenHash)
      return { ok: true } as const
    }
  )
}
