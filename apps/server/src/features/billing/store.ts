import { readFileSync } from 'node:fs'
import { SECOND_MS } from '@pet-trade/core'
import { PRODUCT_IDS } from '@pet-trade/core/api/billing'
import * as z from 'zod'
import { Refusal } from '#server/http/errors'

export const STORE_TIMEOUT_MS = 8 * SECOND_MS

/** What a store says of a subscription at this moment. */
export interface Standing {
  /** Null when it gives no access: refunded, on hold, paused, unpaid or over. */
  paidUntil: Date | null
  /** Whether the store will then charge for another period. */
  renews?: boolean
  /** The reference of a subscription that this one took over from. */
  replaces?: string
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>
}

/** A Refusal from either call is about the receipt. Any other error means that the store gave no answer. */
export interface Store {
  /** The name that the receipt's subscription keeps through its renewals. */
  referenceOf: (receipt: string) => Promise<string>
  lookUp: (reference: string) => Promise<Standing>
}

export const badReceipt = (): Refusal => new Refusal(400, 'bad_receipt', 'The store did not confirm that purchase.')

export const isProProduct = (productId?: string): boolean => PRODUCT_IDS.some((id) => id === productId)

export const latestOf = (times: number[]): Date | null => (times.length > 0 ? new Date(Math.max(...times)) : null)

/** A setting that names a file, read as what `parse` makes of it. */
export const fileSetting = <Content>(expected: string, parse: (data: Buffer) => Content): z.ZodType<Content, string> =>
  z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path))
    } catch {
      context.addIssue({ code: 'custom', message: `expected the path of ${expected}` })
      return z.NEVER
    }
  })
