import { FORMS, isBigChange, nameKeyOf, type Form } from '@pet-trade/core'
import type { ImportOptions, ImportSummary, SomeNames, ValueChange } from '@pet-trade/core/api/catalogueAdmin'
import { strayFormOf, type CatalogueDraft, type DraftItem } from '#server/features/catalogue/draft'
import { inTurns } from '#server/features/catalogue/inTurns'
import { applyValues, type Application } from './applyValues'
import { placeRows, type Entry } from './placeRows'
import { badSheet, checkRows, quoted, RowProblem } from './problems'
import type { Sheet } from './readSheet'

const MAX_LISTED_NAMES = 1000
const MAX_LISTED_CHANGES = 50
const SUM_ROW = /^(grand|sub)?totals?$/

const formsIn = ({ rows }: Entry): Form[] => FORMS.filter((form) => rows.some(({ values }) => values[form] !== undefined))
const hasPetForms = (entry: Entry): boolean => formsIn(entry).some((form) => form !== 'NP')

/** A footnote or a row of sums under the table. */
const isRemark = (entry: Entry): boolean =>
  !entry.category && !entry.rarity && (formsIn(entry).length === 0 || SUM_ROW.test(nameKeyOf(entry.name)))

/** The external set never changes an item, so a pet there and a toy here of the same name are two things. */
const externalItemOf = (entry: Entry): DraftItem | undefined => {
  const isPet = entry.category ? entry.category === 'pet' : hasPetForms(entry) || undefined
  return isPet === undefined || isPet === (entry.item?.category === 'pet') ? entry.item : undefined
}

interface Notes {
  added: string[]
  reclassified: string[]
  unplaced: string[]
}

const ownItemOf = (entry: Entry, draft: CatalogueDraft, notes: Notes): DraftItem | undefined => {
  const { name, item } = entry
  if (entry.isAmbiguous) throw new RowProblem(`Several items are called ${quoted(name)}. Give its category and rarity.`)
  if (!item) {
    if (isRemark(entry)) return undefined
    notes.added.push(name)
    return draft.add({ name, category: entry.category ?? (hasPetForms(entry) ? 'pet' : 'other'), rarity: entry.rarity ?? null })
  }
  const [category, rarity] = [entry.category ?? item.category, entry.rarity ?? item.rarity]
  if (category !== item.category || rarity !== item.rarity) {
    notes.reclassified.push(item.name)
    draft.update(item, { category, rarity })
  }
  return item
}

const someOf = (names: string[]): SomeNames => ({ count: names.length, names: names.slice(0, MAX_LISTED_NAMES) })

/** Losses first, then by how many times a value grew or shrank, then values that are new. */
const sizeOf = ({ from, to }: ValueChange): number => {
  if (from === null) return 0
  return to === null ? Number.MAX_VALUE : Math.max(from, to) / Math.max(Math.min(from, to), 1)
}

export type SheetEffects = Omit<ImportSummary, 'historyPoints' | 'changesAnything'>

/** Changes the draft as the sheet says, or refuses the sheet. */
export const applySheet = async (draft: CatalogueDraft, sheet: Sheet, options: ImportOptions): Promise<SheetEffects> => {
  const application: Application = { draft, options, tally: { changes: [], newerValuesKept: 0, estimatesReplaced: 0 } }
  const notes: Notes = { added: [], reclassified: [], unplaced: [] }
  const unmentioned = new Set(draft.items.values())
  let placesValues = false

  await checkRows(await placeRows(sheet.rows, draft.items.values()), (entry) => {
    const item = options.external ? externalItemOf(entry) : ownItemOf(entry, draft, notes)
    if (!item) return void notes.unplaced.push(entry.name)
    unmentioned.delete(item)
    placesValues ||= formsIn(entry).length > 0
    applyValues(application, item, entry.rows)
    const stray = strayFormOf(item)
    if (!stray) return
    const cause = `${quoted(item.name)} has a value for ${stray}, which only a pet can have, but its category is ${item.category}.`
    throw new RowProblem(cause, entry.rows.find(({ values }) => values[stray] !== undefined)?.number)
  })
  if (options.replace) {
    if (!placesValues) throw badSheet('The sheet has no value for any item, so replacing would leave nothing listed.')
    await inTurns(unmentioned, (item) => applyValues(application, item, []))
  }

  const { changes, ...counts } = application.tally
  const valuesUnlisted = changes.filter(({ to }) => to === null).length
  return {
    rows: sheet.rows.length,
    added: someOf(notes.added),
    reclassified: someOf(notes.reclassified),
    unplaced: someOf(notes.unplaced),
    ignoredColumns: someOf(sheet.ignoredColumns),
    valuesChanged: changes.length - valuesUnlisted,
    valuesUnlisted,
    ...counts,
    estimatesLeft: [...draft.items.values()].flatMap(({ forms }) => Object.values(forms)).filter((form) => form.isEstimate)
      .length,
    bigChanges: changes.filter(({ from, to }) => isBigChange(from, to)).length,
    changes: changes.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, MAX_LISTED_CHANGES),
  }
}
