import { cleanUsername, isReportableUsername } from '@pet-trade/core'

/** The username in a link or a search, or nothing when it is not one. */
export const usernameIn = (text: unknown): string => {
  const name = typeof text === 'string' ? cleanUsername(text) : ''
  return isReportableUsername(name) ? name : ''
}
