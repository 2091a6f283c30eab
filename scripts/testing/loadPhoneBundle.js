import { readFileSync } from 'node:fs'
import { createContext, runInContext } from 'node:vm'
import appConfig from '../../apps/mobile/app.config.js'

/** Stands in for any native object: each property, call and subclass gives another, except what is `known`. */
const anything = (known = {}) =>
  new Proxy(function () {}, {
    get: (target, name) => {
      if (name in known) return known[name]
      if (name === Symbol.toPrimitive) return () => ''
      if (name === Symbol.iterator) return function* () {}
      if (name === 'prototype') return target.prototype
      if (typeof name === 'symbol' || name === 'then') return undefined
      // Expo names a native method so when it returns a promise.
      return name.endsWith('Async') ? () => new Promise(() => {}) : anything()
    },
    set: (_, name, value) => Reflect.set(known, name, value),
    apply: () => anything(),
    construct: (_, __, subclass) => Object.create(subclass.prototype),
  })

const TIMERS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'queueMicrotask',
  'requestAnimationFrame',
]
const NATIVE = ['nativeFabricUIManager', '__workletsModuleProxy', '__reanimatedModuleProxy', 'console']

const phoneGlobals = () => ({
  ...Object.fromEntries(TIMERS.map((name) => [name, () => 0])),
  ...Object.fromEntries(NATIVE.map((name) => [name, anything()])),
  nativeModuleProxy: anything({ EXDevLauncher: null }),
  TextEncoder,
  RN$Bridgeless: true,
  RN$registerCallableModule: () => {},
  __turboModuleProxy: () => anything(),
  __nativeComponentRegistry__hasComponent: () => true,
  expo: anything({
    modules: anything({
      ExponentConstants: { manifest: appConfig, executionEnvironment: 'bare' },
      ExpoUpdates: anything({ manifest: {} }),
    }),
  }),
})

/**
 * Runs the top level of every module in a phone's JavaScript bundle, the entry points first, and returns what they threw.
 * Nothing is drawn: this finds what Metro's settings broke, which Jest and the web build cannot see.
 */
export const loadPhoneBundle = (file) => {
  const source = readFileSync(file, 'utf8')
  const idsOf = (pattern) => Array.from(source.matchAll(pattern), ([, id]) => Number(id))
  const [ENTRY, MODULE] = [/^__r\((\d+)\);$/gm, /\},(\d+),\[[\d,nul]*\]\);$/gm]
  const phone = createContext(phoneGlobals())
  runInContext(source.replace(ENTRY, ''), phone)

  const errors = new Set()
  phone.ErrorUtils.reportFatalError = (error) => errors.add(error.message)
  for (const id of idsOf(ENTRY)) phone.__r(id)
  // Expo's polyfill can load only through its global.
  runInContext('structuredClone', phone)
  const ids = idsOf(MODULE)
  for (const id of ids) phone.__r(id)
  return { modules: ids.length, errors: [...errors] }
}
