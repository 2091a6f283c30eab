import { formsOf, type Catalogue, type Item, type ValueSet } from '../../catalogue/item'
import { nameIndexOf, perCatalogue } from '../../search/catalogueSearch'
import type { IndexedName } from '../../search/nameIndex'
import { WELL_KNOWN } from '../../search/nicknames'
import type { Form } from '../../values/forms'

/** An item in a form that could be added. */
export interface Candidate {
  itemId: string
  form: Form
  value: number
  /** How unlikely a trader is to have it at hand and to accept it. Lower is better. */
  oddity: number
}

const FORM_ODDITY: Record<Form, number> = { FR: 0, NP: 1, R: 1, NFR: 2, MFR: 3, N: 4, NR: 4, M: 5, MR: 5, F: 6, NF: 9, MF: 9 }

const oddityOf = ({ item, key, words }: IndexedName<Item>): number => {
  if (item.category === 'pet') return WELL_KNOWN.has(key) ? 2 : item.rarity === 'legendary' ? 7 : 8
  if (WELL_KNOWN.has(key)) return 0
  return words.at(-1) === 'egg' ? 8 : 20
}

const listCandidates = (catalogue: Catalogue, set: ValueSet): Candidate[] => {
  const byOddity: Candidate[][] = []
  for (const name of nameIndexOf(catalogue).names) {
    const { item } = name
    const itemOddity = oddityOf(name)
    for (const form of formsOf(item)) {
      const value = item[set][form]
      if (!value) continue
      const oddity = itemOddity + (item.category === 'pet' ? FORM_ODDITY[form] : 0)
      const group = (byOddity[oddity] ??= [])
      group.push({ itemId: item.id, form, value, oddity })
    }
  }
  return ([] as Candidate[]).concat(...byOddity.filter(Boolean))
}

const listsOf = perCatalogue((): Partial<Record<ValueSet, Candidate[]>> => ({}))

/** Everything that has a value in the set, most commonly traded first. */
export const candidatesOf = (catalogue: Catalogue, set: ValueSet): Candidate[] =>
  (listsOf(catalogue)[set] ??= listCandidates(catalogue, set))
