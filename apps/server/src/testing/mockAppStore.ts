import { generateKeyPairSync } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { jwtVerify, SignJWT } from 'jose'
import jsrsasign from 'jsrsasign'
import { startMockService } from './mockServices'

const BUNDLE_ID = 'app.pettrade'

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' })
const pemOf = (key) => key.export({ type: key.type === 'private' ? 'pkcs8' : 'spki', format: 'pem' })

const certify = (name, ext, issuer) => {
  const keys = newKeys()
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: pemOf(keys.publicKey),
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: pemOf((issuer ?? keys).privateKey),
  })
  return { name, ...keys, der: Buffer.from(certificate.tohex(), 'hex') }
}

/** A chain of our own making, with the marks that Apple's library looks for. */
export const newSigner = () => {
  const authority = { extname: 'basicConstraints', cA: true }
  const mark = (extname) => ({ extname, extn: { null: '' } })
  const root = certify('Mock root', [authority])
  const middle = certify('Mock intermediate', [authority, mark('1.2.840.113635.100.6.2.1')], root)
  const leaf = certify('Mock signer', [mark('1.2.840.113635.100.6.11.1')], middle)
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'))
  const defaults = { bundleId: BUNDLE_ID, environment: 'Production', productId: 'pro_monthly', signedDate: Date.UTC(2027, 0) }
  const sign = (fields) => new SignJWT({ ...defaults, ...fields }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey)
  return { root: root.der, sign }
}

/** Stands in for Get All Subscription Statuses of the App Store Server API. Its files go in `folder`. */
export const startMockAppStore = async (folder) => {
  const { root, sign } = newSigner()
  const apiKeys = newKeys()
  const sold = new Map()
  const store = { isDown: false }

  const { url, stop } = await startMockService(async ({ path, headers }) => {
    const caller = { issuer: 'issuer', audience: 'appstoreconnect-v1' }
    if (!(await jwtVerify(headers.authorization.slice(7), apiKeys.publicKey, caller).catch(() => false))) return [401, {}]
    if (store.isDown) return [500, { errorCode: 5000001 }]
    const subscription = sold.get(path.replace('/inApps/v1/subscriptions/', ''))
    if (!subscription) return [404, { errorCode: 4040010 }]
    const {
      status,
      autoRenewStatus,
      gracePeriodExpiresDate,
      originalTransactionId,
      environment = 'Production',
      ...transaction
    } = subscription
    const latest = {
      status,
      originalTransactionId,
      signedTransactionInfo: await sign({ originalTransactionId, environment, ...transaction }),
      signedRenewalInfo: await sign({ originalTransactionId, environment, gracePeriodExpiresDate, autoRenewStatus }),
    }
    return [200, { environment, bundleId: BUNDLE_ID, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }] }]
  })

  const settings = {
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: join(folder, 'key.p8'),
    APP_STORE_ROOT_FILE: join(folder, 'root.cer'),
    APP_STORE_ONLINE_CHECKS: 'false',
    APP_STORE_URL: url,
  }
  writeFileSync(settings.APP_STORE_KEY_FILE, pemOf(apiKeys.privateKey))
  writeFileSync(settings.APP_STORE_ROOT_FILE, root)

  /** Sells a subscription. The test may go on changing `record`, as the store would. */
  const sell = async (endsAt, fields = {}) => {
    const record = { originalTransactionId: String(1000 + sold.size), expiresDate: endsAt, status: 1, ...fields }
    sold.set(record.originalTransactionId, record)
    return {
      record,
      receipt: { store: 'app_store', signedTransaction: await sign(record) },
      renew: (until) => Object.assign(record, { status: 1, expiresDate: until }),
      setRenewing: (isOn) => Object.assign(record, { autoRenewStatus: Number(isOn) }),
      refund: () => Object.assign(record, { status: 5, revocationDate: endsAt - 1 }),
      failPayment: () => Object.assign(record, { status: 3 }),
      grantGrace: (until) => Object.assign(record, { status: 4, gracePeriodExpiresDate: until }),
    }
  }
  return Object.assign(store, { settings, stop, sell, sellTest: (endsAt) => sell(endsAt, { environment: 'Sandbox' }) })
}
