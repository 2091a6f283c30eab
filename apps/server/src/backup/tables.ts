import { sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'

export interface Table {
  name: string
  /** The stored columns. Generated ones are left out, since the database works them out again. */
  columns: string[]
}

/**
 * Every table, each after the tables it refers to. Read from the database, so that a new table cannot be missed.
 * `trade_items` is left out, since a trigger fills it as the trades are restored.
 */
export const tablesOf = async (db: Db): Promise<Table[]> => {
  const { rows } = await db.execute<{ name: string; columns: string[]; parents: string[] }>(sql`
    select relname as name,
      array(select attname::text from pg_attribute
        where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum) as columns,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as parents
    from pg_class c where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'trade_items' order by relname`)

  const ordered = new Map<string, Table>()
  const place = ({ name, columns, parents }: (typeof rows)[number]): void => {
    if (ordered.has(name)) return
    rows.filter((table) => parents.includes(table.name)).forEach(place)
    ordered.set(name, { name, columns })
  }
  rows.forEach(place)
  return [...ordered.values()]
}

export const columnList = (columns: string[]) =>
  sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `
  )

export const migrationCountOf = async (db: Db): Promise<number> =>
  (await db.execute<{ count: number }>(sql`select count(*)::int from drizzle.__drizzle_migrations`)).rows[0]!.count
