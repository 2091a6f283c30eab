import type { StoreName } from '@pet-trade/core/api/billing'
import * as z from 'zod'
import { readSettings, type Config } from '#server/config'
import type { Context } from '#server/context'
import type { Store } from './store'

export type RemoteStoreName = Exclude<StoreName, 'local'>
export type Stores = Partial<Record<RemoteStoreName, Store>>

const settingsSchema = z.object({ STORE_TEST_PURCHASES: z.stringbool().default(false) })

const loadStores = async ({ config: { env }, clock }: Context): Promise<Stores> => {
  const { STORE_TEST_PURCHASES } = readSettings(settingsSchema, env)
  // Any one of a store's settings turns it on, so that a missing one is named and not passed over.
  const isSet = (prefix: string): boolean => Object.entries(env).some(([name, value]) => value && name.startsWith(prefix))
  const stores: Stores = {}
  if (isSet('APP_STORE_')) stores.app_store = (await import('./appStore')).createAppStore(env, STORE_TEST_PURCHASES)
  if (isSet('GOOGLE_PLAY_'))
    stores.google_play = (await import('./googlePlay')).createGooglePlay(env, STORE_TEST_PURCHASES, clock)
  return stores
}

const loaded = new WeakMap<Config, Promise<Stores>>()

/** The app stores that this server is set up for. Their code is loaded only then. */
export const storesOf = (context: Context): Promise<Stores> => {
  if (!loaded.has(context.config)) loaded.set(context.config, loadStores(context))
  return loaded.get(context.config)!
}
