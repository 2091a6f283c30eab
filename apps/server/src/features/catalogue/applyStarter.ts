import { FORMS, formsOf, nameKeyOf, rescaled, scaleBetween, UNITS_PER_POINT, type FormValues } from '@pet-trade/core'
import { slugOf, type CatalogueDraft, type DraftItem } from './draft'
import { knownKeyOf } from './sheet/otherNames'
import type { SheetRow } from './sheet/readSheet'

/** Cheaper items say little about a scale: many of their estimates are guesses, and lists give them floors. */
const DEAR_UNITS = 5 * UNITS_PER_POINT
/** So many items with values of the moderators' are a list, whose scale counts however near it is to the starter's. */
const ITEMS_IN_A_LIST = 50

/** The item that each row is about, if the catalogue has it: by its name or, where a moderator changed that, by its id. */
const matchRows = (rows: SheetRow[], { items }: CatalogueDraft): Map<SheetRow, DraftItem> => {
  const byName = new Map([...items.values()].map((item) => [nameKeyOf(item.name), item]))
  const matches = new Map<SheetRow, DraftItem>()
  for (const row of rows) {
    const byId = items.get(slugOf(row.name))
    const item = byId && nameKeyOf(byId.name) === row.nameKey ? byId : byName.get(knownKeyOf(row.nameKey, byName))
    if (item) matches.set(row, item)
  }
  const named = new Set(matches.values())
  for (const row of rows) {
    const byId = items.get(slugOf(row.name))
    if (byId && !named.has(byId) && !matches.has(row)) matches.set(row, byId)
  }
  return matches
}

/** What turns a starter value into one on this catalogue's scale. The moderators' values tell, or else the estimates. */
const factorFor = (matches: Map<SheetRow, DraftItem>): number => {
  const pairsOf = (isEstimate: boolean): [FormValues, FormValues][] =>
    [...matches].flatMap(([{ values }, { forms }]) => {
      const shared = FORMS.filter(
        (form) => forms[form]?.isEstimate === isEstimate && forms[form].own.value && values[form]! >= DEAR_UNITS
      )
      return shared.length > 0 ? [[values, Object.fromEntries(shared.map((form) => [form, forms[form]!.own.value]))]] : []
    })
  const statedPairs = pairsOf(false)
  const [stated, estimated] = [scaleBetween(statedPairs), scaleBetween(pairsOf(true))]
  if (stated.isOther || statedPairs.length >= ITEMS_IN_A_LIST) return stated.factor
  return estimated.isOther ? estimated.factor : 1
}

/** Adds the starter's items and estimates. A form that a moderator gave a value, or made Not listed, stays as it is. */
export const applyStarter = (draft: CatalogueDraft, rows: SheetRow[]): void => {
  const matches = matchRows(rows, draft)
  const factor = factorFor(matches)
  for (const row of rows) {
    const { name, category = 'other', kind, rarity = null, at = draft.now, values } = row
    const item = matches.get(row) ?? draft.add({ name, category, kind, rarity })
    if (kind && item.category === 'other' && !item.kind) draft.update(item, { kind })
    const open = formsOf(item).filter((form) => values[form] && item.forms[form]?.isEstimate !== false)
    for (const form of open) {
      const value = Number(rescaled(values[form]!, factor).toPrecision(3))
      draft.state(item, form, 'own', { value, at: null }, true)
    }
    if (Object.values(item.forms).every(({ isEstimate }) => isEstimate)) draft.update(item, { updatedAt: at })
  }
}
