import * as z from 'zod'

export const healthSchema = z.object({ ok: z.literal(true), sampleData: z.boolean() })
export type Health = z.infer<typeof healthSchema>

export const benefitsSchema = z.object({ hasExternalValues: z.boolean() })
export type Benefits = z.infer<typeof benefitsSchema>
