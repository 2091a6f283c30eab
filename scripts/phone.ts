import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { readConfig } from '../apps/server/src/config'
import { startServer } from '../apps/server/src/server'
import { spawnExpo } from './expo'

const addresses = Object.values(networkInterfaces()).flatMap((network) => network ?? [])
const host = process.env.HOST ?? addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address
if (!host) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone, or set HOST.')

const server = await startServer(readConfig({ LOCAL_MODE: 'true', ...process.env, HOST: host }))
console.log(`The server is at ${server.url}, in local mode. Sign-in codes appear in this log.`)

const options = process.argv.slice(2)
// Left to itself, Expo sees expo-dev-client and prints a code that only a development build opens.
const metro = spawnExpo(['start', ...options, ...(options.includes('--dev-client') ? [] : ['--go'])], {
  EXPO_PUBLIC_SERVER_URL: server.url,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
})
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal))
await once(metro, 'exit')
await server.stop()
