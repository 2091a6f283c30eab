import type { EmailReply, Profile, ProfileEdit, SignInMethods, TokenReply } from '@pet-trade/core/api/accounts'
import type { Receipt, Stores } from '@pet-trade/core/api/billing'
import type { Me } from '@pet-trade/core/api/users'
import { queryOptions } from '@tanstack/react-query'
import { bearer, client, dataOf } from '@/lib/api/client'
import { keyOf, refresh, serverQuery } from '@/lib/api/queries'
import { queryClient, STALE } from '@/lib/api/queryClient'
import { appendFile } from '@/lib/platform/appendFile'
import { setMe, startSession } from '@/lib/session'

export const meQuery = queryOptions({
  queryKey: keyOf('me', '/me'),
  queryFn: async ({ signal }) => {
    const me = await dataOf(client.get<Me>('/me', { signal }))
    setMe(me)
    return me
  },
  staleTime: STALE.minute,
})

export const signInMethodsQuery = serverQuery<SignInMethods>('quiet', '/auth/methods')

/** A finished trade changes the count and rating on a player's page, hence the topic. */
export const playerQuery = (userId: string) => serverQuery<Profile>('trades', `/users/${encodeURIComponent(userId)}`)

const signInWith = async ({ token }: TokenReply): Promise<void> =>
  startSession(token, await dataOf(client.get<Me>('/me', { headers: { Authorization: bearer(token) } })))

export const requestCode = (email: string): Promise<EmailReply> => dataOf(client.post('/auth/email', { email }))

export const signInWithCode = async (email: string, code: string): Promise<void> =>
  signInWith(await dataOf(client.post('/auth/email', { email, code })))

export const signInWithGoogle = async (idToken: string): Promise<void> =>
  signInWith(await dataOf(client.post('/auth/google', { idToken })))

export const revokeSession = (token: string | null): Promise<unknown> =>
  client.post('/auth/sign-out', {}, { headers: { Authorization: bearer(token) } })

export const deleteAccount = (): Promise<unknown> => client.delete('/me')

/** Takes the account from the reply to a change. A fetch that began before the change must not undo it. */
const changeMe = async (request: Promise<{ data: Me }>): Promise<Me> => {
  const { data: me } = await request
  await queryClient.cancelQueries({ queryKey: meQuery.queryKey, exact: true })
  setMe(me)
  void refresh('trades')
  return me
}

export const saveProfile = (edit: ProfileEdit): Promise<Me> => changeMe(client.put('/me', edit))

export const uploadAvatar = async (uri: string): Promise<Me> => {
  const form = new FormData()
  await appendFile(form, 'image', { uri, name: 'avatar.jpg', type: 'image/jpeg' })
  return changeMe(client.put('/me/avatar', form, { headers: { 'Content-Type': 'multipart/form-data' } }))
}

export const removeAvatar = (): Promise<Me> => changeMe(client.delete('/me/avatar'))

export const fetchStores = (): Promise<Stores> => dataOf(client.get('/billing/stores'))

export const verifyReceipt = (receipt: Receipt): Promise<Me> => changeMe(client.post('/billing/verify', receipt))

export const restorePurchases = (): Promise<Me> => changeMe(client.post('/billing/restore', {}))
