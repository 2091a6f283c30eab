import * as z from 'zod'

export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

export const STORE_NAMES = ['local', 'app_store', 'google_play'] as const
export type StoreName = (typeof STORE_NAMES)[number]

export const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('local'), productId: z.enum(PRODUCT_IDS) }),
  z.object({ store: z.literal('app_store'), signedTransaction: z.string().min(1).max(20_000) }),
  z.object({
    store: z.literal('google_play'),
    purchaseToken: z.string().regex(/^[\w-][\w.-]{0,999}$/, 'That is not a purchase token.'),
  }),
])
export type Receipt = z.infer<typeof receiptSchema>

/** The stores whose receipts this server takes. */
export const storesSchema = z.object({ stores: z.array(z.enum(STORE_NAMES)) })
export type Stores = z.infer<typeof storesSchema>
