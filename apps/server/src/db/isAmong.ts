import { sql, type Column, type SQL } from 'drizzle-orm'

/** The rows' ids go as one parameter, so that there may be any number of them. */
export const isAmong = (column: Column, rows: { id: string }[]): SQL =>
  sql`${column} = any(${sql.param(rows.map(({ id }) => id))}::uuid[])`
