import { Platform } from 'react-native'

/** The server's address, set when the app is built. The web build is served by the server itself. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? window.location.origin : 'http://localhost:4000')
).replace(/\/$/, '')

/** The full address of a path on the server: a picture, or a link to share. */
export const urlOf = (path: string): string => SERVER_URL + path
