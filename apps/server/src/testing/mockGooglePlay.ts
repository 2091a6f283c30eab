import { generateKeyPairSync } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { compactVerify, decodeJwt } from 'jose'
import { startMockService } from './mockServices'

const PURCHASES = '/androidpublisher/v3/applications/app.pettrade/purchases'

/** Stands in for Google's token endpoint, purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge. */
export const startMockGooglePlay = async (folder) => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const sold = new Map()
  const store = { isDown: false, dropsAcknowledgements: false }

  const grantToken = async (form) => {
    const isSigned = await compactVerify(form.get('assertion'), publicKey).catch(() => false)
    const { scope, aud } = decodeJwt(form.get('assertion'))
    const isRight = form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' && aud === `${url}/token`
    return isSigned && isRight && scope.endsWith('/auth/androidpublisher')
      ? [200, { access_token: 'granted', expires_in: 3599, token_type: 'Bearer' }]
      : [400, { error: 'invalid_grant' }]
  }

  const { url, stop } = await startMockService(({ method, path, headers, body }) => {
    if (path === '/token') return grantToken(new URLSearchParams(body))
    if (headers.authorization !== 'Bearer granted') return [401, {}]
    if (store.isDown) return [503, {}]
    for (const [token, record] of sold) {
      if (method === 'GET' && path === `${PURCHASES}/subscriptionsv2/tokens/${token}`) return [200, record]
      if (
        method === 'POST' &&
        path === `${PURCHASES}/subscriptions/${record.lineItems[0].productId}/tokens/${token}:acknowledge`
      ) {
        if (store.dropsAcknowledgements) return [503, {}]
        record.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
        return [200, undefined]
      }
    }
    return [400, { error: { code: 400, message: 'Invalid Value' } }]
  })

  const settings = { GOOGLE_PLAY_PACKAGE: 'app.pettrade', GOOGLE_PLAY_KEY_FILE: join(folder, 'play.json'), GOOGLE_PLAY_URL: url }
  const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' })
  writeFileSync(
    settings.GOOGLE_PLAY_KEY_FILE,
    JSON.stringify({ client_email: 'play@example.com', private_key, token_uri: `${url}/token` })
  )

  /** Sells a subscription. The test may go on changing `record`, as the store would. */
  const sell = async (endsAt, { productId = 'pro_monthly', ...fields } = {}) => {
    const purchaseToken = `token.AO-J1O_${sold.size}`
    const record = {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...fields,
    }
    const become = (state, until = endsAt) =>
      Object.assign(record, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [{ productId, expiryTime: new Date(until).toISOString() }],
      })
    sold.set(purchaseToken, become('ACTIVE'))
    return {
      record,
      become,
      receipt: { store: 'google_play', purchaseToken },
      renew: (until) => become('ACTIVE', until),
      setRenewing: (autoRenewEnabled) => Object.assign(record.lineItems[0], { autoRenewingPlan: { autoRenewEnabled } }),
      refund: () => become('EXPIRED'),
      failPayment: () => become('ON_HOLD'),
      grantGrace: (until) => become('IN_GRACE_PERIOD', until),
    }
  }
  return Object.assign(store, { settings, stop, sell, sellTest: (endsAt) => sell(endsAt, { testPurchase: {} }) })
}
