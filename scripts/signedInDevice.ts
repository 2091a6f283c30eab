import type { BrowserContextOptions } from '@playwright/test'

export const accountRowOf = (me: unknown): string => JSON.stringify({ format: 1, state: { me } })

/** The storage of a browser on which this session has signed in. */
export const signedInDevice = async (origin: string, token: string): Promise<BrowserContextOptions['storageState']> => {
  const me: unknown = await (await fetch(`${origin}/api/me`, { headers: { authorization: `Bearer ${token}` } })).json()
  const localStorage = [
    { name: 'session', value: token },
    { name: 'account', value: accountRowOf(me) },
  ]
  return { cookies: [], origins: [{ origin, localStorage }] }
}
