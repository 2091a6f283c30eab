import { ResponseType } from 'expo-auth-session'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { urlOf } from '@/lib/serverUrl'
import { askGoogle } from './googleRequest'

/**
 * A web client has no secret here to trade a code with, so it asks for the token itself. Android uses one too, with an App Link
 * (see app.config.js), because Google does not return to an Android app's own scheme. Null when the player backs out.
 */
export const getGoogleIdToken = async (clientId: string): Promise<string | null> => {
  const answer = await askGoogle({
    clientId,
    redirectUri: Platform.OS === 'web' ? `${window.location.origin}/sign-in` : urlOf('/android-sign-in'),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  })
  return answer && answer.params.id_token!
}
