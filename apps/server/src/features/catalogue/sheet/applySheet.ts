import { isBigChange } from '@pet-trade/core'
import type { ImportOptions, ImportSummary, SomeNames, ValueChange } from '@pet-trade/core/api/sheets'
import type { CatalogueDraft, DraftItem } from '#server/features/catalogue/draft'
import { inTurns } from '#server/features/catalogue/inTurns'
import { applyValues, type ValueTally } from './applyValues'
import { matchScale } from './matchScale'
import { badSheet } from './problems'
import type { Sheet, SheetRow } from './readSheet'
import { hasValues } from './settleRows'
import { usableEntries, type UsableEntries } from './usableEntries'

const MAX_LISTED_NAMES = 1000
const MAX_LISTED_CHANGES = 50

interface Notes {
  added: string[]
  reclassified: string[]
}

/** The entry's item, added or brought up to date. Of an item's details an external sheet sets only its own demand. */
const itemOf = (entry: UsableEntries['entries'][number], draft: CatalogueDraft, external: boolean, notes: Notes): DraftItem => {
  const { name, category, item } = entry
  const demand = entry.rows.findLast((row) => row.demand)?.demand ?? item?.[external ? 'externalDemand' : 'demand'] ?? null
  const details = {
    category,
    kind: category === 'other' ? (entry.kind ?? item?.kind ?? null) : null,
    rarity: entry.rarity ?? item?.rarity ?? null,
    demand,
  }
  if (!item || item.isUndone) notes.added.push(name)
  if (!item) return draft.add({ name, ...details })

  const changes = external ? { externalDemand: demand } : details
  if (item.isUndone) draft.update(item, { name, ...details, isRetired: false })
  else if (Object.entries(changes).some(([key, value]) => item[key as keyof typeof details] !== value)) {
    notes.reclassified.push(item.name)
    draft.update(item, changes)
  }
  return item
}

const someOf = (names: string[]): SomeNames => ({ count: names.length, names: names.slice(0, MAX_LISTED_NAMES) })

/** Losses first, then by how many times a value grew or shrank, then values that are new. */
const sizeOf = ({ from, to }: ValueChange): number => {
  if (from === null) return 0
  return to === null ? Number.MAX_VALUE : Math.max(from, to) / Math.max(Math.min(from, to), 1)
}

export interface SheetEffects extends Omit<ImportSummary, 'historyPoints' | 'changesAnything'> {
  /** What the stored set was multiplied by. */
  factor: number
}

/** Changes the draft as the sheet says, or refuses the sheet. The sheet is used up by this. */
export const applySheet = async (
  draft: CatalogueDraft,
  sheet: Sheet,
  { external = false, replace = false }: ImportOptions
): Promise<SheetEffects> => {
  const set = external ? 'external' : 'own'
  const { entries, unplaced, spared } = await usableEntries(draft, sheet, external)
  if (replace && !sheet.questions.areOpen && !entries.some(({ rows }) => rows.some(hasValues))) {
    throw badSheet('The sheet has no value for any item, so replacing would leave nothing listed.')
  }
  const rescaling = await matchScale(draft, set, entries, sheet.questions)

  const notes: Notes = { added: [], reclassified: [] }
  const rowsByItem = new Map<DraftItem, SheetRow[]>()
  await inTurns(entries, (entry) => rowsByItem.set(itemOf(entry, draft, external, notes), entry.rows))
  const tally: ValueTally = { changes: [], newerValuesKept: 0, estimatesReplaced: 0 }
  let estimatesLeft = 0
  await inTurns(draft.items.values(), (item) => {
    if (item.isRetired) return
    if (replace || rowsByItem.has(item))
      applyValues({ draft, set, replace: replace && !spared.has(item), tally }, item, rowsByItem.get(item) ?? [])
    estimatesLeft += Object.values(item.forms).filter(({ isEstimate }) => isEstimate).length
  })

  const { changes, ...counts } = tally
  const valuesUnlisted = changes.filter(({ to }) => to === null).length
  return {
    questions: sheet.questions.all,
    rows: sheet.size,
    setAside: someOf(sheet.setAside.lines),
    added: someOf(notes.added),
    reclassified: someOf(notes.reclassified),
    unplaced: someOf(unplaced),
    ignoredColumns: someOf(sheet.ignoredColumns),
    valuesChanged: changes.length - valuesUnlisted,
    valuesUnlisted,
    ...rescaling,
    ...counts,
    estimatesLeft,
    bigChanges: changes.filter(({ from, to }) => isBigChange(from, to)).length,
    changes: changes.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, MAX_LISTED_CHANGES),
  }
}
