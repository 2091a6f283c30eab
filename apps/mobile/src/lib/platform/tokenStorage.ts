import * as SecureStore from 'expo-secure-store'

const KEY = 'session'

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY)

export const writeToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY)
