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
import { networkOf } from '#server/http/network'
import { limitRate, resetRate, withinRates, type Rate } from '#server/plumbing/rateLimit'
import { newCode, redeemCode, storeCode } from './codes'
import { rememberedChildUntil } from './deletion'
import { createGoogleSignIn } from './google'
import { createCodeMailer } from './mail'
import type { AccountSettings } from './settings'

/** Signing in starts these again, so only codes that went unused count. */
const UNUSED_CODES: Rate[] = [
  { name: 'codes', max: 5, windowMs: 15 * MINUTE_MS },
  { name: 'codes-a-day', max: 20, windowMs: DAY_MS },
]
export const CODES_PER_NETWORK: Rate = { name: 'codes-per-network', max: 300, windowMs: HOUR_MS }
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
    const rates = UNUSED_CODES.map((rate): [Rate, string] => [rate, email])
    if (!config.LOCAL_MODE) rates.push([CODES_PER_NETWORK, networkOf(request.ip)])
    const code = newCode()
    await withinRates(context, rates, async () => {
      // In this order, a mail that fails leaves the player the code that they hold.
      await mailCode?.(email, code)
      await storeCode(context, email, code)
    })
    if (!config.LOCAL_MODE) return {}
    log.info(`Sign-in code: ${code}`)
    return isAtTheMachine(config, request) ? { localCode: code } : {}
  }

  const anonymous = { access: 'anonymous' } as const

  const methods = { summary: 'The ways to sign in that this server offers', response: { 200: signInMethodsSchema } }

  api.get('/auth/methods', { config: anonymous, schema: methods }, () => ({ email: codesGoTo, google: google.clientIds }))

  const byEmail = {
    summary: 'Ask for a sign-in code, or sign in with it',
    description: 'Without `code`, one is sent to the address. With it, the reply holds the session’s `token`.',
    body: emailSignInSchema,
    response: { 200: emailReplySchema },
  }

  api.post('/auth/email', { config: anonymous, schema: byEmail }, async (request) => {
    if (codesGoTo === 'off') throw new Refusal(403, 'sign_in_off', 'E-mail sign-in is not set up on this server.')
    const { email, code } = request.body
    if (!code) return sendCode(request, email)
    await redeemCode(context, email, code)
    for (const rate of UNUSED_CODES) await resetRate(context, rate, email)
    return signIn(context, email)
  })

  const byGoogle = {
    summary: 'Sign in with a Google ID token',
    description: 'For Gmail and Google Workspace addresses. Any other is refused with `code_needed`.',
    body: googleSignInSchema,
    response: { 200: tokenReplySchema },
  }

  api.post('/auth/google', { config: anonymous, schema: byGoogle }, async ({ body }) => {
    if (!google.isOn) throw new Refusal(403, 'sign_in_off', 'Google sign-in is not set up on this server.')
    const email = await google.addressIn(body.idToken)
    await limitRate(context, GOOGLE_SIGN_INS, email)
    return signIn(context, email)
  })

  const signingOut = { summary: 'End this session', response: { 200: doneSchema } }

  api.post('/auth/sign-out', { config: { access: 'signedIn', whileSuspended: true }, schema: signingOut }, async (request) => {
    const { tokenHash } = viewerOf(request)
    await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
    live.disconnect(tokenHash)
    return { ok: true } as const
  })
}
