import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { persist, type PersistOptions } from 'zustand/middleware'
import { i18n } from '@/lib/i18n'
import { toast } from '@/lib/toasts'
import { deviceStorage, PUBLIC_PREFIX } from './deviceStorage'
import { oneRow, type Rows } from './rows'

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the latest change is on disk, and rejects if it could not be written. */
  written: () => Promise<void>
}

/** A new shape takes a higher `version` and a `migrate`, tested on the stored fixtures. */
interface SavedStoreOptions<State> extends Pick<PersistOptions<State>, 'version' | 'migrate'> {
  rows?: Rows<State>
}

const reloaders = new Map<string, () => unknown>()

deviceStorage.watch((changed) => reloaders.forEach((reload, key) => `${changed}/`.startsWith(`${key}/`) && reload()))

/** A zustand store of plain data that is kept on the device. Signing out resets it, unless its key is public. */
export const createSavedStore = <State extends object>(
  key: string,
  initial: State,
  { rows = oneRow(), version = 1, migrate }: SavedStoreOptions<State> = {}
): SavedStore<State> => {
  let writing: Promise<unknown> | undefined
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      version,
      migrate,
      merge: (saved) => ({ ...initial, ...(saved as State) }),
      storage: {
        getItem: rows.read,
        setItem: (name, value) => void (writing = rows.write(name, value)).catch(() => toast.error(i18n.t('common.storageFull'))),
        removeItem: (name) => deviceStorage.remove([name]),
      },
    })
  )
  reloaders.set(key, store.persist.rehydrate)

  // Subscribers hear of a change just before its write begins, so a later write may be under way by the time one ends.
  const written = async (): Promise<void> => {
    const awaited = writing
    await Promise.allSettled([awaited])
    await (awaited === writing ? awaited : written())
  }
  return Object.assign(store, { written })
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
