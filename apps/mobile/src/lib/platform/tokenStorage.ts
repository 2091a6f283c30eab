import * as SecureStore from 'expo-secure-store'

export const TOKEN_KEY = 'session-token'

/** iOS runs the background fetch on a locked phone, where the first release's entry cannot be read. Its access cannot be changed. */
const FIRST_RELEASE_KEY = 'session'
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }

export const writeToken = async (token: string | null): Promise<void> => {
  await (token ? SecureStore.setItemAsync(TOKEN_KEY, token, WHILE_LOCKED) : SecureStore.deleteItemAsync(TOKEN_KEY))
  await SecureStore.deleteItemAsync(FIRST_RELEASE_KEY)
}

export const readToken = async (): Promise<string | null> => {
  const token = await SecureStore.getItemAsync(TOKEN_KEY)
  if (token) return token
  const older = await SecureStore.getItemAsync(FIRST_RELEASE_KEY)
  await writeToken(older)
  return older
}
