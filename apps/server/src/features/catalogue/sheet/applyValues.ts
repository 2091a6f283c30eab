import { DAY_MS, FORMS, type Form } from '@pet-trade/core'
import type { ValueChange } from '@pet-trade/core/api/sheets'
import { statedOf, type CatalogueDraft, type DraftItem, type SetName } from '#server/features/catalogue/draft'
import type { SheetRow } from './readSheet'

export interface ValueTally {
  changes: ValueChange[]
  newerValuesKept: number
  estimatesReplaced: number
}

export interface Application {
  draft: CatalogueDraft
  set: SetName
  /** Whether the rows are all there is: what they lack is unlisted, and what they say holds even if it is old. */
  replace: boolean
  tally: ValueTally
}

interface Quote {
  at: number
  value: number
  row: SheetRow
}

/** When a row counts from. A day has no hours, so a row for today is as new as anything else that was said today. */
const timeOf = (row: SheetRow, lastStatedAt: number, now: number): number => {
  if (row.at === undefined) return now
  const isToday = row.at === now - (now % DAY_MS)
  return row.at > now || (isToday && lastStatedAt > row.at) ? now : row.at
}

/** What the rows say of one form, oldest first, one quote to a moment. */
const quotesOf = (rows: SheetRow[], form: Form, lastStatedAt: number, now: number): Quote[] => {
  const quotes = rows
    .filter(({ values }) => values[form] !== undefined)
    .map((row) => ({ at: timeOf(row, lastStatedAt, now), value: row.values[form]!, row }))
  return [...new Map(quotes.map((quote) => [quote.at, quote])).values()].sort((a, b) => a.at - b.at)
}

/** Returns when the form's value changed, if it did. */
const applyForm = (
  { draft, set, replace, tally }: Application,
  item: DraftItem,
  form: Form,
  rows: SheetRow[]
): number | undefined => {
  const before = statedOf(item, form, set)
  const wasEstimate = set === 'own' && Boolean(item.forms[form]?.isEstimate)
  const lastStatedAt = before.at ?? -Infinity
  const quotes = quotesOf(rows, form, lastStatedAt, draft.now)
  const newest = quotes.at(-1)
  const noteChange = (to: number | null): void =>
    void tally.changes.push({ name: item.name, form, isPet: item.category === 'pet', from: before.value, to })

  if (!newest) {
    if (!replace || before.value === null) return undefined
    draft.state(item, form, set, { value: null, at: before.at })
    noteChange(null)
    return draft.now
  }
  // An exported estimate that nobody touched is still an estimate.
  if (wasEstimate && newest.value === before.value && newest.row.estimates?.includes(form)) return undefined

  const isOlder = newest.at < lastStatedAt
  const value = isOlder && !replace ? before.value : newest.value
  const isChange = wasEstimate || value !== before.value
  const at = isOlder && isChange ? draft.now : Math.max(newest.at, lastStatedAt)
  draft.state(item, form, set, { value, at })

  const history = quotes.filter((quote) => quote.at < draft.now)
  // The last point of a chart is always the current value.
  const needsLastPoint = history.at(-1)?.at !== at && (isChange || (history.at(-1)?.value ?? value) !== value)
  if (set === 'own') {
    const points = needsLastPoint && value !== null ? [...history, { at, value }] : history
    for (const point of points) draft.points.push({ itemId: item.id, form, at: point.at, value: point.value })
  }
  if (value !== newest.value) tally.newerValuesKept++
  if (wasEstimate) tally.estimatesReplaced++
  if (value !== before.value) noteChange(value)
  return isChange ? at : undefined
}

/** Brings one item's values and history in line with its rows, oldest first, of which it may have none. */
export const applyValues = (application: Application, item: DraftItem, rows: SheetRow[]): void => {
  const hadRealValues = Object.values(item.forms).some(({ own }) => own.at !== null)
  const changedAt = FORMS.flatMap((form) => applyForm(application, item, form, rows) ?? [])
  if (changedAt.length === 0 || application.set === 'external') return
  application.draft.update(item, { updatedAt: Math.max(...changedAt, hadRealValues ? item.updatedAt : 0) })
}
