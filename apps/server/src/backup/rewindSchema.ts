import { sql } from 'drizzle-orm'
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator'
import type { Db } from '#server/db/database'
import { MIGRATIONS_DIR } from '#server/paths'
import { migrationCountOf } from './tables'

const run = async (tx: Db, migrations: MigrationMeta[]): Promise<void> => {
  for (const statement of migrations.flatMap((migration) => migration.sql)) await tx.execute(sql.raw(statement))
}

/** Leaves alone what belongs to an extension, and a column's own sequence, which goes with its table. */
const dropSchemaObjects = async (tx: Db): Promise<void> => {
  const { rows } = await tx.execute<{ type: string; identity: string }>(sql`
    select type, identity from pg_depend d, pg_identify_object(classid, objid, 0)
    where refobjid = 'public'::regnamespace and type in ('table', 'sequence', 'type')
      and not exists (select from pg_depend where objid = d.objid and deptype in ('e', 'i'))`)
  for (const { type, identity } of rows) await tx.execute(sql.raw(`drop ${type} if exists ${identity} cascade`))
}

/** Takes an empty database back to its first `count` migrations. Returns a function that runs the others again. */
export const rewindSchema = async (tx: Db, count: number): Promise<() => Promise<void>> => {
  const applied = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).slice(0, await migrationCountOf(tx))
  if (count < applied.length) {
    await dropSchemaObjects(tx)
    await run(tx, applied.slice(0, count))
  }
  return () => run(tx, applied.slice(count))
}
