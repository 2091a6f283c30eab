import { SECOND_MS } from '@pet-trade/core'
import { CODE_MINUTES } from '@pet-trade/core/api/accounts'
import type { Logger } from 'pino'
import { isLoopback } from '#server/config'
import { Refusal } from '#server/http/errors'
import type { AccountSettings } from './settings'

const TIMEOUT_MS = 8 * SECOND_MS

export type CodeMailer = (email: string, code: string) => Promise<void>

const letterFor = (code: string): { subject: string; text: string } => ({
  subject: `${code} is your Pet Trade code`,
  text: [
    `Your Pet Trade sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.`,
    'Never give it to anyone. Staff and other traders never need it.',
    'If you did not ask for it, you can ignore this e-mail.',
  ].join('\n\n'),
})

/** Null when mail is not set up. */
export const createCodeMailer = async ({ SMTP_URL, MAIL_FROM }: AccountSettings, log: Logger): Promise<CodeMailer | null> => {
  if (!SMTP_URL || !MAIL_FROM) return null
  const { createTransport } = await import('nodemailer')
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(new URL(SMTP_URL).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return async (email, code) => {
    try {
      await transport.sendMail({ from: { name: 'Pet Trade', address: MAIL_FROM }, to: email, ...letterFor(code) })
    } catch (error) {
      log.warn({ err: error }, 'sign-in mail was not sent')
      const { command, responseCode = 0 } = error as { command?: string; responseCode?: number }
      throw command === 'RCPT TO' && responseCode >= 500
        ? new Refusal(400, 'mail_refused', 'We could not send mail to that address. Check its spelling.')
        : new Refusal(503, 'mail_failed', 'We could not send your code. Try again in a minute.')
    }
  }
}
