import * as SecureStore from 'expo-secure-store'

export const TOKEN_KEY = 'session'

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(TOKEN_KEY)

export const writeToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(TOKEN_KEY, token) : SecureStore.deleteItemAsync(TOKEN_KEY)
