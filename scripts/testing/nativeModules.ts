import { randomUUID } from 'node:crypto'
import appConfig from '../../apps/mobile/app.config.js'

/** Stands in for any native object: each property, call and subclass gives another, except what is `known`. */
export const anything = (known = {}) =>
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

const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 1, fontScale: 1 }
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 }
const withConstants = (constants) => anything({ ...constants, getConstants: () => constants })

/** `send(id, request)` answers by events. Android's module is given the id, and iOS's makes it. */
const networking = (send) => {
  let lastId = 0
  const onAndroid = (method, url, id, headers, data) => send(id, { method, url, headers, data })
  const onIos = (request, tellId) => (tellId(++lastId), send(lastId, request))
  return anything({ sendRequest: (...parts) => (typeof parts[0] === 'string' ? onAndroid : onIos)(...parts) })
}

/** Those of React Native's modules that have to answer before a screen is drawn. */
export const turboModules = ({ rows, send, queueMicrotask }) =>
  anything({
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: anything({ getColorScheme: () => 'light' }),
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    EXDevLauncher: null,
    ExpoGo: null,
    I18nManager: withConstants({ isRTL: false }),
    IntentAndroid: anything({ getInitialURL: async () => null }),
    LinkingManager: anything({ getInitialURL: async () => null }),
    // Every view has one size, at which a list draws a few rows.
    NativeDOMCxx: anything({ measureLayout: (_view, _parent, _fail, done) => done(0, 0, SCREEN.width, 60) }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: anything({ now: () => performance.now() }),
    NativeReactNativeFeatureFlagsCxx: null,
    NativeUnimoduleProxy: null,
    Networking: networking(send),
    PlatformLocalStorage: {
      getAllKeys: (done) => done(null, Object.keys(rows)),
      multiGet: (_keys, done) => done(null, Object.entries(rows)),
      multiSet: (_rows, done) => done(),
      multiRemove: (_keys, done) => done(),
    },
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: { frame: SCREEN, insets: INSETS } }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: withConstants({ HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 }),
  })

export const expoModules = (token) =>
  anything({
    ExpoCrypto: anything({ randomUUID }),
    ExpoFontLoader: anything({ getLoadedFonts: () => ['Pretendard', 'PretendardStrong', 'Jua', 'ionicons'] }),
    ExpoGo: null,
    ExponentConstants: { manifest: appConfig, executionEnvironment: 'bare' },
    ExpoSecureStore: anything({ getValueWithKeyAsync: async () => token }),
    ExpoUpdates: anything({ manifest: {} }),
    NativeModulesProxy: { exportedMethods: {} },
  })
