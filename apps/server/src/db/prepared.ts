import type { Db } from './database'

/** Builds a statement once per database. Building one costs more than running it, so hot queries use this. */
export const prepared = <Statement>(build: (db: Db) => Statement): ((db: Db) => Statement) => {
  const statements = new WeakMap<Db, Statement>()
  return (db) => {
    if (!statements.has(db)) statements.set(db, build(db))
    return statements.get(db)!
  }
}
