import { asc, desc, gt, lt, type Column, type SQL } from 'drizzle-orm'

export const PAGE_SIZE = 20
export const CHAT_PAGE_SIZE = 40

/** The cursor of a first page: every `seq` is below it. */
export const NEWEST = Number.MAX_SAFE_INTEGER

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

/** Cuts a page from rows that were fetched one beyond its size. */
export const pageOf = <Row extends { seq: number }>(
  fetched: Row[],
  size = PAGE_SIZE
): { rows: Row[]; nextCursor: number | null } => ({
  rows: fetched.slice(0, size),
  nextCursor: fetched.length > size ? fetched[size - 1]!.seq : null,
})
