import { emailSchema, type SignInMethods } from '@pet-trade/core/api/accounts'
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose'
import * as z from 'zod'
import type { Context } from '#server/context'
import { Refusal } from '#server/http/errors'
import type { AccountSettings } from './settings'

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com']

const verifiedAddressSchema = z.object({ email: emailSchema, email_verified: z.literal(true), hd: z.string().optional() })

export interface GoogleSignIn {
  clientIds: SignInMethods['google']
  isOn: boolean
  /** The address in an ID token that Google made for this app, if Google hosts its inbox. */
  addressIn: (idToken: string) => Promise<string>
}

export const createGoogleSignIn = (settings: AccountSettings, { clock, log }: Context): GoogleSignIn => {
  const clientIds = {
    web: settings.GOOGLE_WEB_CLIENT_ID,
    ios: settings.GOOGLE_IOS_CLIENT_ID,
    android: settings.GOOGLE_ANDROID_CLIENT_ID,
  }
  const audience = Object.values(clientIds).filter((id) => id !== undefined)
  const keySet = createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL))

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error
      log.warn({ err: error }, 'the Google keys were not fetched')
      throw new Refusal(503, 'google_unreachable', 'We could not reach Google. Try again in a minute.')
    })

  const addressIn = async (idToken: string): Promise<string> => {
    const checks = { issuer: ISSUERS, audience, algorithms: ['RS256'], requiredClaims: ['exp'], currentDate: clock.now() }
    const { payload } = await jwtVerify(idToken, keyFor, checks).catch((error: unknown) => {
      throw error instanceof Refusal
        ? error
        : new Refusal(401, 'google_refused', 'Google did not confirm who you are. Try again.')
    })
    const { data } = verifiedAddressSchema.safeParse(payload)
    if (!data) throw new Refusal(401, 'google_unverified', 'That Google account has no confirmed e-mail address.')
    // Google checked any other address only once, and it may have changed hands since.
    if (!data.hd && !/@(gmail|googlemail)\.com$/.test(data.email))
      throw new Refusal(403, 'code_needed', 'That is not a Gmail address. Sign in with an e-mail code instead.')
    return data.email
  }
  return { clientIds, isOn: audience.length > 0, addressIn }
}
