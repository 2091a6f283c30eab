import { applicationId } from 'expo-application'
import { exchangeCodeAsync } from 'expo-auth-session'
import { askGoogle, GOOGLE_ENDPOINTS } from './googleRequest'

/** An iOS app gets a code, and trades it for the token with PKCE. Null when the player backs out. */
export const getGoogleIdToken = async (clientId: string): Promise<string | null> => {
  const app = { clientId, redirectUri: `${applicationId}:/oauthredirect` }
  const answer = await askGoogle(app)
  if (!answer) return null
  const exchange = { ...app, code: answer.params.code!, extraParams: { code_verifier: answer.codeVerifier! } }
  return (await exchangeCodeAsync(exchange, GOOGLE_ENDPOINTS)).idToken!
}
