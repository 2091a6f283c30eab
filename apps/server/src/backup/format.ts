import * as z from 'zod'

/**
 * A backup is gzipped text. Its first line is this header. Each further line is a table's name, a tab and one row
 * as JSON, with the tables in an order that satisfies their references.
 */
export const headerSchema = z.object({
  petTradeBackup: z.literal(1),
  /** How many migrations the database had been through. */
  migrations: z.int(),
  sequences: z.record(z.string(), z.string()),
})
export type Header = z.infer<typeof headerSchema>
