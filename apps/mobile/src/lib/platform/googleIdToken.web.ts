import { ResponseType } from 'expo-auth-session'
import { randomUUID } from 'expo-crypto'
import { askGoogle } from './googleRequest'

/** A page can keep no client secret to trade a code with, so it asks for the token itself. */
export const getGoogleIdToken = async (clientId: string): Promise<string | null> => {
  const answer = await askGoogle({
    clientId,
    redirectUri: `${window.location.origin}/sign-in`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  })
  return answer && answer.params.id_token!
}
