import { nameKeyOf, type Category } from '@pet-trade/core'
import { strayFormOf, type CatalogueDraft, type DraftItem } from '#server/features/catalogue/draft'
import { inTurns } from '#server/features/catalogue/inTurns'
import { knownKeyOf } from './otherNames'
import { placeRows, type Entry } from './placeRows'
import { quoted } from './problems'
import type { Sheet } from './readSheet'
import { hasPetForms, hasValues, settleRows } from './settleRows'
import { readUnknownNames } from './unknownNames'

const SUM_ROW = /^(grand|sub)?totals?$/

export interface UsableEntries {
  /** Each has good rows only. One with no item is a new item. */
  entries: (Entry & { category: Category })[]
  unplaced: string[]
  /** Items that a row which was set aside may be about. The sheet does not lack them. */
  spared: Set<DraftItem>
}

/** A footnote or a row of sums under the table. */
const isRemark = ({ category, rarity, rows, name }: Entry): boolean =>
  !category && !rarity && (!rows.some(hasValues) || SUM_ROW.test(nameKeyOf(name)))

/** The external set never reclassifies an item, so a pet there and a toy here of the same name are two things. */
const fitsExternally = ({ item, category, rows }: Entry): boolean => {
  const isPet = category ? category === 'pet' : rows.some(hasPetForms) || undefined
  return item !== undefined && !item.isRetired && (isPet === undefined || isPet === (item.category === 'pet'))
}

/** Why none of an entry's rows can go into our own set. */
const faultOf = ({ name, item, category, isAmbiguous }: Entry): string | undefined => {
  if (isAmbiguous) return `Several items are called ${quoted(name)}. Give its category and rarity.`
  const stray = item && category && strayFormOf({ ...item, category })
  return (
    stray && `${quoted(item.name)} has a value for ${stray}, which only a pet can have, so its category cannot be ${category}.`
  )
}

/** Finds the item of each row, and sets aside the rows that cannot be applied to it. */
export const usableEntries = async (draft: CatalogueDraft, sheet: Sheet, external: boolean): Promise<UsableEntries> => {
  const { setAside } = sheet
  const items = [...draft.items.values()]
  await readUnknownNames(sheet, items, !external)
  const found: UsableEntries = { entries: [], unplaced: [], spared: new Set() }
  const spared = new Map(sheet.rows.filter(({ isSetAside }) => isSetAside).map(({ nameKey, name }) => [nameKey, name]))

  await inTurns(
    await placeRows(
      sheet.rows.filter(({ isSetAside }) => !isSetAside),
      items
    ),
    (entry) => {
      const { name, item } = entry
      if (external ? !fitsExternally(entry) : !item && !entry.isAmbiguous && isRemark(entry))
        return void found.unplaced.push(name)
      if (item?.isRetired && !item.isUndone) return setAside.note(entry.rows[0]!, `${quoted(item.name)} is retired.`)

      const fault = external ? undefined : faultOf(entry)
      if (fault) for (const row of entry.rows) setAside.badRow(row, fault)
      const category = entry.category ?? item?.category ?? (entry.rows.some(hasPetForms) ? 'pet' : 'other')
      const rows = fault ? [] : settleRows(entry.rows, category === 'pet', draft.now, setAside)
      if (rows.length < entry.rows.length) spared.set(nameKeyOf(name), name)
      if (rows.length > 0) found.entries.push({ ...entry, category, rows })
    }
  )
  if (!sheet.questions.areOpen) setAside.refuseIfMany(sheet.size)
  await inTurns(
    spared.size > 0 ? items : [],
    (item) => spared.has(knownKeyOf(nameKeyOf(item.name), spared)) && found.spared.add(item)
  )
  return found
}
