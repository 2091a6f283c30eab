import { Image } from 'expo-image'
import { endSession, useToken } from '@/lib/session'
import { revokeSession } from './api'

/** Removes all that the device holds of the player, the pictures they saw included. */
export const forgetPlayer = async (): Promise<void> => {
  await endSession()
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}

/** The device forgets the token whether or not the server can be told, so this works offline. */
export const signOut = async (): Promise<void> => {
  const { token } = useToken.getState()
  const forgetting = forgetPlayer()
  revokeSession(token).catch(() => {})
  await forgetting
}
