import { createPrivateKey, X509Certificate } from 'node:crypto'
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library'
import { decodeJwt } from 'jose'
import * as z from 'zod'
import { readSettings, type Environment as Settings } from '#server/config'
import { badReceipt, fileSetting, isProProduct, STORE_TIMEOUT_MS, type Standing, type Store } from './store'

const settingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: fileSetting('a .p8 key', (pem) => String(createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }))),
  APP_STORE_ROOT_FILE: fileSetting('Apple’s root certificate', (data) => new X509Certificate(data).raw),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
  APP_STORE_URL: z.url().optional(),
})
type AppStoreSettings = z.infer<typeof settingsSchema>

const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
}
type RealEnvironment = keyof typeof API_URLS

interface Connection {
  verifier: SignedDataVerifier
  client: AppStoreServerAPIClient
}

const connect = (settings: AppStoreSettings, environment: RealEnvironment): Connection => {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_ROOT_FILE: root, APP_STORE_URL: url = API_URLS[environment] } = settings

  /** The library's own requests have a fixed address and no time limit. */
  class Client extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      ...[path, query, method, , headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
    ): ReturnType<AppStoreServerAPIClient['makeFetchRequest']> {
      return (await fetch(`${url}${path}?${query}`, { method, headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) })) as never
    }
  }
  return {
    verifier: new SignedDataVerifier([root], settings.APP_STORE_ONLINE_CHECKS, environment, bundleId, settings.APP_STORE_APP_ID),
    client: new Client(
      settings.APP_STORE_KEY_FILE,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      bundleId,
      environment
    ),
  }
}

/** The environment that a transaction claims. It only picks the verifier, which then checks the claim. */
const claimedEnvironment = (signedTransaction: string): unknown => {
  try {
    return decodeJwt(signedTransaction).environment
  } catch {
    throw badReceipt()
  }
}

const standingOf = async (verifier: SignedDataVerifier, latest: LastTransactionsItem): Promise<Standing> => {
  const { productId, revocationDate, expiresDate } = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo!)
  const isActive = latest.status === Status.ACTIVE
  if (!isProProduct(productId) || revocationDate || !(isActive || latest.status === Status.BILLING_GRACE_PERIOD))
    return { paidUntil: null }
  const { gracePeriodExpiresDate, autoRenewStatus } = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo!)
  return {
    paidUntil: new Date((isActive ? expiresDate : gracePeriodExpiresDate)!),
    renews: autoRenewStatus === AutoRenewStatus.ON,
  }
}

/** A signed transaction stays valid after a refund, so it only names the subscription. Apple's server says how that stands. */
export const createAppStore = (env: Settings, takesTestPurchases: boolean): Store => {
  const settings = readSettings(settingsSchema, env)
  const connections = new Map<unknown, Connection>([[Environment.PRODUCTION, connect(settings, Environment.PRODUCTION)]])
  if (takesTestPurchases) connections.set(Environment.SANDBOX, connect(settings, Environment.SANDBOX))

  const connectionTo = (environment: unknown): Connection => {
    const connection = connections.get(environment)
    if (!connection) throw badReceipt()
    return connection
  }

  return {
    referenceOf: async (signedTransaction) => {
      const { verifier } = connectionTo(claimedEnvironment(signedTransaction))
      const transaction = await verifier.verifyAndDecodeTransaction(signedTransaction).catch((error: VerificationException) => {
        throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE ? error : badReceipt()
      })
      if (!isProProduct(transaction.productId)) throw badReceipt()
      return `${transaction.environment}:${transaction.originalTransactionId}`
    },

    lookUp: async (reference) => {
      const [environment, originalId] = reference.split(':')
      const { verifier, client } = connectionTo(environment)
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalId!).catch((error: unknown) => {
        // A 404 may be Apple catching up with a new purchase, so it is no proof of anything either.
        throw error instanceof APIException
          ? new Error(`The App Store answered ${error.httpStatusCode} (${error.apiError})`)
          : error
      })
      const latest = groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === originalId)
      return latest ? standingOf(verifier, latest) : { paidUntil: null }
    },
  }
}
