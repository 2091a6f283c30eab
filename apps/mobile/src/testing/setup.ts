import 'react-native-gesture-handler/jestSetup'
import { format } from 'node:util'
import fc from 'fast-check'
import '@/app/wording'

fc.configureGlobal({ seed: 20270106 })

// React records a stack for each element that it makes. Node keeps 10 frames, and Jest would keep 100.
Error.stackTraceLimit = 10

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null], isLoaded: () => true }))
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `pettrade://${path}` }))
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID: () => require('node:crypto').randomUUID() }))

jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  }
})

// Styles compile in Metro, so here every colour token is one colour.
jest.mock('uniwind', () => {
  const colors = Array(100).fill('#000000')
  return { useCSSVariable: () => colors, withUniwind: (component) => component }
})

// Each launch would unpack and list thousands of items. A test of the real set calls `jest.unmock`.
jest.mock('@pet-trade/core/data/starter.json', () => {
  const { anItem } = require('../../../../packages/core/src/testing/items')
  return require('@pet-trade/core').encodeCatalogue([anItem('Frost Dragon', 190)], { external: false })
})

jest.mock('@/features/items/art/sourceOf', () => ({ sourceOf: (uri) => ({ uri }) }))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  }
})

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(async () => ({})),
}))
jest.mock('expo-notifications', () => require('./fakeNotifications'))
jest.mock('expo-task-manager', () => require('./fakeBackgroundTasks'))
jest.mock('expo-background-task', () => require('./fakeBackgroundTasks'))
jest.mock('@/lib/api/socket', () => require('./fakeSocket'))
beforeEach(() => require('./fakeNotifications').resetPhone())
beforeEach(() => require('./fakeSocket').resetSocketServer())

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

// A warning, such as React's about an update outside act(), fails its test.
const warnings = []
console.error = console.warn = (...parts) => warnings.push(new Error(format(...parts)))
afterEach(() => {
  const [first] = warnings.splice(0)
  if (first) throw first
})
