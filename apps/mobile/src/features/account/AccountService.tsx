import type { ReactElement } from 'react'

// PENDING: accounts
/** Keeps the signed-in player's account up to date. */
export default function AccountService(): ReactElement | null {
  return null
}
