import * as z from 'zod'

export const accountSettingsSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected smtps://USER:PASSWORD@HOST' }).optional(),
    MAIL_FROM: z.email().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
    GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
    GOOGLE_KEYS_URL: z.url({ protocol: /^https?$/ }).default('https://www.googleapis.com/oauth2/v3/certs'),
    CONTACT_EMAIL: z.email().optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, { path: ['MAIL_FROM'], error: 'is needed with SMTP_URL' })

export type AccountSettings = z.infer<typeof accountSettingsSchema>
