import { DrizzleQueryError } from 'drizzle-orm'
import { pino, type DestinationStream, type Logger } from 'pino'
import type { Config } from './config'

const ADDRESS = /[^\s<>"'(]+@[^\s<>"')]+/g

/** A failed query lists its parameters and a mail error its recipient, so errors are logged by kind, cause and place only. */
const describeError = (error: Error): object => {
  const { name, message, code } = (error instanceof DrizzleQueryError ? (error.cause ?? {}) : error) as NodeJS.ErrnoException
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at /.test(line))
  return { name, code, message: message?.replace(ADDRESS, '[address]'), frames }
}

export const createLog = ({ LOG_LEVEL }: Config, destination: DestinationStream = process.stderr): Logger =>
  pino({ level: LOG_LEVEL, base: undefined, serializers: { err: describeError } }, destination)
