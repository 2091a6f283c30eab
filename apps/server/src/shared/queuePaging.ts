import { asc, desc, gt, lt, type Column, type SQL } from 'drizzle-orm'

const PAGE_SIZE = 20

interface Paging {
  after: SQL | undefined
  order: SQL
  limit: number
}

/** The clauses that fetch one page by a sequence column, with one row more to tell whether another page follows. */
export const pagingBy = (seq: Column, first: 'oldest' | 'newest', cursor: number | undefined): Paging => {
  const [beyond, direction] = first === 'oldest' ? [gt, asc] : [lt, desc]
  return { after: cursor === undefined ? undefined : beyond(seq, cursor), order: direction(seq), limit: PAGE_SIZE + 1 }
}

export const pageOf = <Row extends { seq: number }>(fetched: Row[]): { rows: Row[]; nextCursor: number | null } => ({
  rows: fetched.slice(0, PAGE_SIZE),
  nextCursor: fetched.length > PAGE_SIZE ? fetched[PAGE_SIZE - 1]!.seq : null,
})
