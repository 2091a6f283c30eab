import type { ErrorReply } from '@pet-trade/core/api/common'
import type { FastifyError } from 'fastify'
import { ZodError } from 'zod'

/** A request that the rules turn down. The message is shown to the player. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message)
  }
}

export const signInFirst = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.')

export const serverIsBusy = (): Refusal => new Refusal(503, 'unavailable', 'The server is busy. Try again in a moment.')

export const notFound = (what: string): Refusal => new Refusal(404, 'not_found', `That ${what} was not found.`)

export const invalid = (field: string, message: string): Refusal => new Refusal(400, 'invalid', `${field}: ${message}`)

/** A refused or dropped connection, or PostgreSQL's classes for connection faults (08) and shutdowns (57P). */
const isDatabaseAway = ({ code = '', message, cause }: NodeJS.ErrnoException): boolean =>
  /^(ECONNREFUSED|ECONNRESET|EPIPE|08|57P)/.test(code) ||
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/.test(message) ||
  (cause instanceof Error && isDatabaseAway(cause))

const asRefusal = (error: unknown): Refusal | undefined => {
  if (error instanceof Refusal) return error
  if (error instanceof ZodError) return invalid(error.issues[0]!.path.join('.') || 'body', error.issues[0]!.message)
  if (isDatabaseAway(error as Error)) return serverIsBusy()
  const { validation: [issue] = [], validationContext = 'body', statusCode = 500, message } = error as FastifyError
  if (issue) return invalid(issue.instancePath.slice(1).replaceAll('/', '.') || validationContext, issue.message ?? '')
  if (statusCode === 413) return new Refusal(413, 'too_large', 'That is too large to send.')
  return statusCode < 500 ? new Refusal(statusCode, 'bad_request', message) : undefined
}

/** The reply for any thrown error. A status of 500 means a fault of ours, which the caller logs. */
export const replyFor = (error: unknown): { status: number; body: ErrorReply } => {
  const { status, code, message } = asRefusal(error) ?? new Refusal(500, 'server_error', 'Something went wrong. Try again.')
  return { status, body: { code, message } }
}
