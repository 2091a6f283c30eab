import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { i18n } from '@/lib/i18n'
import { toast } from '@/lib/toasts'
import { deviceStorage, PUBLIC_PREFIX } from './deviceStorage'

/** The version of every saved row's shape. Raising it takes a migration here, tested on the stored fixtures. */
const FORMAT = 1

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the latest change is on disk, and rejects if it could not be written. */
  written: () => Promise<void>
}

const reloaders: (() => void)[] = []

const read = (key: string): object => {
  try {
    return JSON.parse(deviceStorage.get(key) ?? '{}').state ?? {}
  } catch {
    return {}
  }
}

/** A zustand store of plain data that is kept on the device. Signing out resets it, unless its key is public. */
export const createSavedStore = <State extends object>(key: string, initial: State): SavedStore<State> => {
  const saved = (): State => ({ ...initial, ...read(key) })
  const store = create<State>()(saved)
  let writing = Promise.resolve()
  let isReloading = false

  store.subscribe((state) => {
    if (isReloading) return
    writing = deviceStorage.set(key, JSON.stringify({ format: FORMAT, state }))
    writing.catch(() => toast.error(i18n.t('common.storageFull')))
  })
  reloaders.push(() => {
    isReloading = true
    store.setState(saved(), true)
    isReloading = false
  })
  return Object.assign(store, { written: () => writing })
}

const reloadStores = (): void => reloaders.forEach((reload) => reload())

export const restoreSavedStores = async (): Promise<void> => {
  await deviceStorage.load()
  reloadStores()
}

export const erasePlayerData = async (): Promise<void> => {
  const erasing = deviceStorage.remove(deviceStorage.keys().filter((key) => !key.startsWith(PUBLIC_PREFIX)))
  reloadStores()
  await erasing
}
