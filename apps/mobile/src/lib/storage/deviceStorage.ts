import AsyncStorage from '@react-native-async-storage/async-storage'

/** Keys with this prefix hold nothing about a player, and outlive a sign-out. */
export const PUBLIC_PREFIX = 'public/'

const rows = new Map<string, string>()

/** AsyncStorage, read once at launch, so that stores start with their saved state and no write can overtake a read. */
export const deviceStorage = {
  load: async (): Promise<void> => {
    rows.clear()
    for (const [key, value] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
      if (value !== null) rows.set(key, value)
  },
  keys: (): string[] => [...rows.keys()],
  get: (key: string): string | null => rows.get(key) ?? null,
  set: (key: string, value: string): Promise<void> => {
    rows.set(key, value)
    return AsyncStorage.setItem(key, value)
  },
  remove: async (keys: string[]): Promise<void> => {
    for (const key of keys) rows.delete(key)
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },
}
