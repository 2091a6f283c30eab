import * as z from 'zod'
import { WEB_BUILD_DIR } from './paths'

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data/main'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://USER:PASSWORD@HOST/NAME' }).optional(),
  MODERATOR_EMAILS: list.pipe(z.array(z.email().toLowerCase())),
  LOCAL_MODE: z.stringbool().default(false),
  SAMPLE_DATA: z.stringbool().default(false),
  WEB_DIR: z.string().default(WEB_BUILD_DIR),
  TRUST_PROXY: list.pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], 'expected addresses, ranges or loopback')
    )
  ),
  CORS_ORIGINS: list.pipe(z.array(z.url())),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})

export type Environment = Record<string, string | undefined>
export type Config = z.infer<typeof settingsSchema> & { env: Environment }

/** A fault that the operator can mend. Commands print its message alone. */
export class OperatorError extends Error {}

/** Checks settings against a schema. A feature with settings of its own calls this when it starts. */
export const readSettings = <Schema extends z.ZodType>(schema: Schema, env: Environment): z.infer<Schema> => {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)))
  if (result.success) return result.data
  throw new OperatorError(result.error.issues.map(({ path, message }) => `Setting ${String(path[0])}: ${message}`).join('\n'))
}

export const readConfig = (env: Environment): Config => {
  const settings = readSettings(settingsSchema, env)
  // A deployed server needs a proxy for HTTPS, and only the operator can put one on its own machine.
  return { ...settings, TRUST_PROXY: settings.LOCAL_MODE ? settings.TRUST_PROXY : ['loopback', ...settings.TRUST_PROXY], env }
}

export const isLoopback = (host: string): boolean => /^(localhost|::1|127(\.\d{1,3}){3})$/.test(host)
