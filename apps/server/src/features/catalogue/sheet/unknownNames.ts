import { isNear, nameKeyOf, wordsOf } from '@pet-trade/core'
import type { DraftItem } from '#server/features/catalogue/draft'
import { inTurns } from '#server/features/catalogue/inTurns'
import { knownKeyOf } from './otherNames'
import { addTo } from './placeRows'
import { quoted } from './problems'
import type { Sheet, SheetRow } from './readSheet'
import { marksIn } from './titles'

/** Short names are one letter apart by chance: Mole and Mule. */
const MIN_NEAR_LENGTH = 5
const NAMES_ASKED_SINGLY = 10

type Named = Pick<SheetRow, 'name' | 'nameKey' | 'category'>

/** The ways to read a name as a form and the rest: "Mega Neon Owl", "Owl (NFR)". The longest rest comes first. */
const formSplitsOf = (name: string): { marks: string; nameKey: string }[] => {
  const words = wordsOf(name)
  const [, before, bracketed] = /^(.+)\((.+)\)$/.exec(name) ?? []
  const splits = words.slice(1).map((_, at) => [words.slice(0, at + 1), words.slice(at + 1)])
  if (before) splits.push([wordsOf(bracketed!), wordsOf(before)])
  return splits.flatMap(([formWords, rest]) => {
    const marks = marksIn(formWords!)
    return marks === undefined ? [] : [{ marks, nameKey: rest!.join('') }]
  })
}

/** Finds the known name that is one slip from a row's. A slip leaves one end of a name whole, so only names that share an end are tried. */
const nearNameFinder = (known: Iterable<Named>): ((row: Named) => Named | undefined) => {
  const endsOf = (key: string): string[] => [`${key.slice(0, 2)}-`, `-${key.slice(-2)}`]
  const digitsOf = (key: string): string => key.replace(/\D/g, '')
  const byEnd = new Map<string, Named[]>()
  for (const item of known) for (const end of endsOf(item.nameKey)) addTo(byEnd, end, item)
  return ({ nameKey, category }) => {
    if (nameKey.length < MIN_NEAR_LENGTH) return undefined
    const isSlipOf = (item: Named): boolean =>
      isNear(nameKey, item.nameKey) &&
      (category ?? item.category) === item.category &&
      digitsOf(nameKey) === digitsOf(item.nameKey)
    return endsOf(nameKey)
      .map((end) => byEnd.get(end)?.find(isSlipOf))
      .find(Boolean)
  }
}

const rename = (row: SheetRow, { name, nameKey }: Named): void => void Object.assign(row, { name, nameKey })

const askAboutSlips = (slips: [SheetRow[], Named][], { questions, setAside }: Sheet): void => {
  const likenesses = slips.map(([rows, item]) => `${quoted(rows[0]!.name)} looks like ${quoted(item.name)}`)
  const asOne = slips.length > NAMES_ASKED_SINGLY || questions.isAnswered('names')
  const ofAll = `${slips.length} new names are close to known ones: ${likenesses.slice(0, 5 * NAMES_ASKED_SINGLY).join(', ')}. Are they the same items?`
  slips.forEach(([rows, item], index) => {
    const [id, text] = asOne ? ['names', ofAll] : [`name-${rows[0]!.nameKey}`, `${likenesses[index]}. Is it the same item?`]
    const answer = questions.ask(id, text, { same: 'Yes, the same', new: 'No, add as new', skip: 'Leave out' })
    for (const row of rows) {
      if (answer === 'same') rename(row, item)
      row.isSetAside ||= answer === 'skip'
    }
    if (answer === 'skip') setAside.note(rows[0]!, `${likenesses[index]}.`)
  })
}

/** Looks again at names that no item has. One may be a pet with its form, or, where it would be added, a slip of the pen. */
export const readUnknownNames = async (sheet: Sheet, items: Iterable<DraftItem>, addsItems: boolean): Promise<void> => {
  const [known, pets, retired] = [new Map<string, Named>(), new Map<string, Named>(), new Set<string>()]
  await inTurns(items, ({ name, category, isRetired, isUndone }) => {
    const item = { name, category, nameKey: nameKeyOf(name) }
    if (isRetired) return void (isUndone || retired.add(item.nameKey))
    known.set(item.nameKey, item)
    if (category === 'pet') pets.set(item.nameKey, item)
  })
  const unknown = new Map<string, SheetRow[]>()
  await inTurns(sheet.rows, (row) => {
    if (known.has(knownKeyOf(row.nameKey, known))) return
    addTo(unknown, row.nameKey, row)
    if (row.category === 'pet' && !pets.has(row.nameKey) && formSplitsOf(row.name).length === 0) pets.set(row.nameKey, { ...row })
  })

  const nearNameOf = nearNameFinder(known.values())
  const slips: [SheetRow[], Named][] = []
  await inTurns(unknown.values(), (rows) => {
    const first = rows[0]!
    const split =
      (first.category ?? 'pet') === 'pet' && formSplitsOf(first.name).find(({ nameKey }) => pets.has(knownKeyOf(nameKey, pets)))
    if (split) {
      for (const row of rows)
        rename(
          Object.assign(row, { marks: (row.marks ?? '') + split.marks, rarity: undefined }),
          pets.get(knownKeyOf(split.nameKey, pets))!
        )
      return
    }
    const near = addsItems && !retired.has(first.nameKey) && rows.some(({ isSetAside }) => !isSetAside) && nearNameOf(first)
    if (near) slips.push([rows, near])
  })
  askAboutSlips(slips, sheet)
}
