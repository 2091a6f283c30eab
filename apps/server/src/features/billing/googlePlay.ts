import { createPrivateKey } from 'node:crypto'
import { HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import { SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import * as z from 'zod'
import { readSettings, type Environment } from '#server/config'
import type { Clock } from '#server/context'
import { badReceipt, fileSetting, isProProduct, latestOf, STORE_TIMEOUT_MS, type Store } from './store'

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'

/** A cancelled subscription runs to the end of what was paid for. In a grace period Google moves the expiry time ahead. */
const STATES_WITH_ACCESS = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD']

/** A token that is malformed, is of another app, or ended too long ago to be asked about. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410]

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
})
type ServiceAccount = z.infer<typeof serviceAccountSchema>

const settingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_KEY_FILE: fileSetting('a service account’s JSON key', (data) =>
    serviceAccountSchema.parse(JSON.parse(String(data)))
  ),
  GOOGLE_PLAY_URL: z.url().default('https://androidpublisher.googleapis.com'),
})

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.iso.datetime({ offset: true }).optional(),
        autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      })
    )
    .default([]),
})

const request = (url: string, init: RequestInit): Promise<Response> =>
  fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) })

const accepted = (response: Response): Response => {
  if (!response.ok) throw new Error(`Google answered ${response.status}`)
  return response
}

const fetchAccessToken = async (account: ServiceAccount, now: Date): Promise<string> => {
  const assertion = await new SignJWT({ scope: SCOPE, iss: account.client_email, aud: account.token_uri })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + HOUR_MS))
    .sign(account.private_key)
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion })
  const response = accepted(await request(account.token_uri, { method: 'POST', body }))
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token
}

export const createGooglePlay = (env: Environment, takesTestPurchases: boolean, clock: Clock): Store => {
  const { GOOGLE_PLAY_PACKAGE, GOOGLE_PLAY_KEY_FILE: account, GOOGLE_PLAY_URL } = readSettings(settingsSchema, env)
  const accessTokens = new LRUCache({ max: 1, ttl: 30 * MINUTE_MS, fetchMethod: () => fetchAccessToken(account, clock.now()) })

  const callPlay = async (path: string, init?: RequestInit): Promise<Response> =>
    request(`${GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${GOOGLE_PLAY_PACKAGE}/purchases/${path}`, {
      ...init,
      headers: { authorization: `Bearer ${await accessTokens.fetch(SCOPE)}`, 'content-type': 'application/json' },
    })

  return {
    referenceOf: async (purchaseToken) => purchaseToken,

    lookUp: async (token) => {
      const response = await callPlay(`subscriptionsv2/tokens/${token}`)
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) throw badReceipt()
      const purchase = purchaseSchema.parse(await accepted(response).json())
      const items = purchase.lineItems.filter((item) => isProProduct(item.productId))
      if (!items[0] || (purchase.testPurchase && !takesTestPurchases)) throw badReceipt()
      if (!STATES_WITH_ACCESS.includes(purchase.subscriptionState)) return { paidUntil: null }

      const acknowledgePath = `subscriptions/${items[0].productId}/tokens/${token}:acknowledge`
      return {
        paidUntil: latestOf(items.flatMap(({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : []))),
        renews: items.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
        replaces: purchase.linkedPurchaseToken,
        acknowledge:
          purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
            ? async () => void accepted(await callPlay(acknowledgePath, { method: 'POST', body: '{}' }))
            : undefined,
      }
    },
  }
}
