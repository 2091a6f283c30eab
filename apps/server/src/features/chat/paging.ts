/** The cursor of a first page: every `seq` is below it. */
export const NEWEST = Number.MAX_SAFE_INTEGER

export const PAGE_SIZE = 40

/** Cuts a page from rows that were fetched one beyond `PAGE_SIZE`, to tell whether more follow. */
export const pageOf = <Row>(fetched: Row[], seqOf: (row: Row) => number): { rows: Row[]; nextCursor: number | null } => ({
  rows: fetched.slice(0, PAGE_SIZE),
  nextCursor: fetched.length > PAGE_SIZE ? seqOf(fetched[PAGE_SIZE - 1]!) : null,
})
