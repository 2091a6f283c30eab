import type { Me } from '@pet-trade/core/api/users'
import { create } from 'zustand'
import { queryClient } from './api/queryClient'
import { readToken, TOKEN_KEY, writeToken } from './platform/tokenStorage'
import { deviceStorage } from './storage/deviceStorage'
import { createSavedStore, erasePlayerData } from './storage/savedStore'

export const useToken = create<{ token: string | null }>(() => ({ token: null }))

/** The account as the server last described it. It outlives an expired session, to tell whose data is on the device. */
const useAccount = createSavedStore<{ me: Me | null }>('account', { me: null })

/** Counts the players who have left this device. Screens are keyed by it, so that none outlasts its player. */
export const useDepartures = create<number>(() => 0)

useAccount.subscribe(({ me }, { me: before }) => before && before.id !== me?.id && useDepartures.setState((count) => count + 1))

/** The signed-in player, or null for a guest. Known offline too. */
export const useMe = (): Me | null => {
  const hasToken = useToken(({ token }) => token !== null)
  return useAccount(({ me }) => (hasToken ? me : null))
}

export const currentMe = (): Me | null => (useToken.getState().token ? useAccount.getState().me : null)

export const useIsPro = (): boolean => useMe()?.isPro ?? false

/** Whether a player's session ended without their signing out, which leaves their data on the device. */
export const useIsSessionExpired = (): boolean => {
  const hasToken = useToken(({ token }) => token !== null)
  return useAccount(({ me }) => me !== null && !hasToken)
}

/** Takes the server's latest word on the signed-in player. A reply that outlived its session is ignored. */
export const setMe = (me: Me): void => {
  if (me.id === currentMe()?.id) useAccount.setState({ me })
}

const takeToken = (token: string | null): void => {
  useToken.setState({ token })
  void queryClient.resetQueries()
}

// A browser's tabs share one session.
deviceStorage.watch((key) => key === TOKEN_KEY && takeToken(deviceStorage.get(key)))

const setToken = async (token: string | null): Promise<void> => {
  takeToken(token)
  await writeToken(token)
}

/** The iOS keychain outlives an uninstall, so a token counts only beside its account. */
export const restoreSession = async (): Promise<void> =>
  useToken.setState({ token: useAccount.getState().me && (await readToken()) })

/** A guest's drafts and the same player's unsent edits are kept. Another player's data is erased. */
export const startSession = async (token: string, me: Me): Promise<void> => {
  const previous = useAccount.getState().me
  if (previous && previous.id !== me.id) await erasePlayerData()
  useAccount.setState({ me })
  await setToken(token)
}

/** The server no longer knows the token. Unsent edits wait on the device for the player to sign in again. */
export const expireSession = (): Promise<void> => setToken(null)

/** Signs out, leaving nothing of the player on the device. */
export const endSession = async (): Promise<void> => void (await Promise.all([setToken(null), erasePlayerData()]))
