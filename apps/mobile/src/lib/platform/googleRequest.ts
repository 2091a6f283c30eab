import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session'

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
}

export interface GoogleAnswer {
  params: Record<string, string>
  codeVerifier?: string
}

/** Opens Google's page, asking for the address alone. Null when the player backs out. */
export const askGoogle = async (config: AuthRequestConfig): Promise<GoogleAnswer | null> => {
  const request = new AuthRequest({ scopes: ['openid', 'email'], prompt: Prompt.SelectAccount, ...config })
  const result = await request.promptAsync(GOOGLE_ENDPOINTS)
  if (result.type === 'success') return { params: result.params, codeVerifier: request.codeVerifier }
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error
  return null
}
