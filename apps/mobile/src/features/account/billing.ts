import type { ProductId } from '@pet-trade/core/api/billing'
import type { Me } from '@pet-trade/core/api/users'
import { queryClient } from '@/lib/api/queryClient'
import { fetchStores, meQuery, restorePurchases, verifyReceipt } from './api'

export interface Product {
  id: ProductId
  /** As the store writes it, in the buyer's currency. */
  price: string
  /** No money changes hands. */
  isTest: boolean
}

/** Always the server's word. A store's own answer is only a receipt for the server to verify. */
export type Entitlement = Pick<Me, 'isPro' | 'proExpiresAt'>

export interface Billing {
  /** None when Pro cannot be bought here. */
  getProducts: () => Promise<Product[]>
  purchase: (id: ProductId) => Promise<Entitlement>
  restore: () => Promise<Entitlement>
  entitlement: () => Promise<Entitlement>
}

const LOCAL_PRODUCTS: Product[] = [
  { id: 'pro_monthly', price: '$2.99', isTest: true },
  { id: 'pro_yearly', price: '$19.99', isTest: true },
]

/** The local version, which a server in local mode honours. */
export const billing: Billing = {
  getProducts: async () => ((await fetchStores()).stores.includes('local') ? LOCAL_PRODUCTS : []),
  purchase: (productId) => verifyReceipt({ store: 'local', productId }),
  restore: restorePurchases,
  entitlement: () => queryClient.fetchQuery({ ...meQuery, staleTime: 0 }),
}
