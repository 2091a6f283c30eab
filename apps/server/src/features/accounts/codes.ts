import { randomInt } from 'node:crypto'
import { MINUTE_MS } from '@pet-trade/core'
import { CODE_LENGTH, CODE_MINUTES } from '@pet-trade/core/api/accounts'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import type { Context } from '#server/context'
import { signInCodes } from '#server/db/schema/accounts'
import { Refusal } from '#server/http/errors'
import { hashOf } from '#server/plumbing/hash'

const MAX_GUESSES = 5

const codeHashOf = (email: string, code: string): string => hashOf(`${email}:${code}`)

export const newCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

/** The code replaces the address's earlier one. */
export const storeCode = async ({ db, clock }: Context, email: string, code: string): Promise<void> => {
  const expiresAt = new Date(clock.now().getTime() + CODE_MINUTES * MINUTE_MS)
  const fresh = { codeHash: codeHashOf(email, code), guesses: 0, expiresAt }
  await db
    .insert(signInCodes)
    .values({ emailHash: hashOf(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh })
}

const codeIsOver = (): Refusal => new Refusal(400, 'code_over', 'That code no longer works. Ask for a new one.')

/** Uses the code up, or refuses. A guess is counted before it is compared, so guessing in parallel gains nothing. */
export const redeemCode = async ({ db, clock }: Context, email: string, code: string): Promise<void> => {
  const ofAddress = eq(signInCodes.emailHash, hashOf(email))
  const [issued] = await db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(and(ofAddress, lt(signInCodes.guesses, MAX_GUESSES), gt(signInCodes.expiresAt, clock.now())))
    .returning()
  if (!issued) throw codeIsOver()
  if (issued.codeHash !== codeHashOf(email, code)) {
    throw new Refusal(400, 'wrong_code', 'That code is not right. Check it and try again.')
  }
  const used = await db
    .delete(signInCodes)
    .where(and(ofAddress, eq(signInCodes.codeHash, issued.codeHash)))
    .returning()
  if (used.length === 0) throw codeIsOver()
}
