import { readFileSync } from 'node:fs'
import { createContext, runInContext } from 'node:vm'
import { createClock } from '@sinonjs/fake-timers'
import { accountRowOf } from '../signedInDevice'
import { anything, expoModules, turboModules } from './nativeModules'
import { nativeViews } from './nativeViews'

const TIMERS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame', 'cancelAnimationFrame']
const MODULE_ID = /\},(\d+),\[[\d,nul]*\]\);$/gm
/** What React Native says of the stand-ins. */
const NOT_OURS = /^Could not access feature flag|'getViewManagerConfig\(/
const ERROR_LEVEL = 3

/**
 * Starts a phone's release bundle, as a guest or a player, with stand-ins for the native side and its requests sent to `serverUrl`.
 * This finds what Metro's settings, Uniwind or a library's phone code break, which Jest mocks and the web build leaves out.
 */
export const startPhone = async (bundle, serverUrl, player) => {
  const [clock, views, requests, errors] = [createClock(), nativeViews(), [], []]
  const emit = (...event) => phone.__rctDeviceEventEmitter.emit(...event)
  const answer = async (id, { method, url, headers, data }) => {
    const reply = await fetch(url.replace(new URL(url).origin, serverUrl), { method, headers, body: data.string })
    emit('didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers), url])
    emit('didReceiveNetworkData', [id, await reply.text()])
    emit('didCompleteNetworkResponse', [id])
  }
  const modules = turboModules({
    rows: player ? { account: accountRowOf(player) } : {},
    send: (id, request) => requests.push(answer(id, request)),
    queueMicrotask: (task) => queueMicrotask(() => phone.ErrorUtils.applyWithGuard(task)),
  })
  const phone = createContext({
    ...Object.fromEntries(TIMERS.map((name) => [name, (...parts) => Number(clock[name](...parts))])),
    console: undefined,
    nativeLoggingHook: (message, level) => level === ERROR_LEVEL && !NOT_OURS.test(message) && errors.push(message),
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    nativeFabricUIManager: views.manager,
    nativeModuleProxy: modules,
    expo: anything({ modules: expoModules(player?.token), getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }) }),
    __turboModuleProxy: (name) => modules[name],
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: anything(),
    __reanimatedModuleProxy: anything(),
  })

  const settle = async () => {
    await clock.tickAsync(500)
    if (requests.length > 0) await Promise.all(requests.splice(0)).then(settle)
  }
  const source = readFileSync(bundle, 'utf8')
  runInContext(source, phone, { filename: bundle, displayErrors: false })
  phone.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true })
  await settle()

  return {
    /** What was thrown, or logged as an error. */
    errors,
    shown: views.shown,
    open: (link) => (emit('url', { url: `pettrade:/${link}` }), settle()),
    press: (name) => (views.press(name), settle()),
    /** Also those that no screen has needed. Returns how many there are. */
    loadEveryModule: () => {
      // Expo's polyfill can load only through its global.
      runInContext('structuredClone', phone)
      return Array.from(source.matchAll(MODULE_ID), ([, id]) => phone.__r(Number(id))).length
    },
  }
}
