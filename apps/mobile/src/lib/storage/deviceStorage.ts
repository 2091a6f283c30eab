import AsyncStorage from '@react-native-async-storage/async-storage'
import { watchOtherTabs } from './otherTabs'

/** Keys with this prefix hold nothing about a player, and outlive a sign-out. */
export const PUBLIC_PREFIX = 'public/'

const rows = new Map<string, string>()
const watchers: ((key: string) => void)[] = []

watchOtherTabs((key, value) => {
  if (value === null) rows.delete(key)
  else rows.set(key, value)
  for (const watcher of watchers) watcher(key)
})

/** AsyncStorage, read once at launch, so that stores start with their saved state and no write can overtake a read. */
export const deviceStorage = {
  load: async (): Promise<void> => {
    rows.clear()
    for (const [key, value] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
      if (value !== null) rows.set(key, value)
  },
  /** Tells of each row that another browser tab changes. */
  watch: (watcher: (key: string) => void): void => void watchers.push(watcher),
  keys: (): string[] => [...rows.keys()],
  keysUnder: (parent: string): string[] => [...rows.keys()].filter((key) => key.startsWith(`${parent}/`)),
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
