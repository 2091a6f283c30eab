import { BIG_CHANGE_PERCENT, FORMS, formsOf, rescaled, wordsOf, type Form, type Item } from '@pet-trade/core'
import { Refusal } from '#server/http/errors'

const MAX_ITEMS = 50_000
const MAX_SLUG_LENGTH = 90

export type SetName = 'own' | 'external'

/** A value, and the latest time for which it was stated. Times are epoch milliseconds. */
export interface Stated {
  value: number | null
  at: number | null
}

export interface DraftForm extends Record<SetName, Stated> {
  isEstimate: boolean
}

export type ItemDetails = Pick<Item, 'name' | 'category' | 'rarity'> & Partial<Pick<Item, 'kind' | 'demand'>>

export interface DraftItem extends Required<ItemDetails> {
  id: string
  externalDemand: Item['demand']
  isRetired: boolean
  isUndone: boolean
  imageId: string | null
  updatedAt: number
  forms: Partial<Record<Form, DraftForm>>
}

export type ItemFields = Omit<DraftItem, 'forms'>

export interface FormKey {
  itemId: string
  form: Form
}

export const keyOf = ({ itemId, form }: FormKey): string => `${itemId} ${form}`

export interface Point extends FormKey {
  at: number
  value: number
}

export const statedOf = (item: DraftItem, form: Form, set: SetName): Stated =>
  item.forms[form]?.[set] ?? { value: null, at: null }

/** A form that the item has a value for although its category has no such form. */
export const strayFormOf = (item: DraftItem): Form | undefined =>
  FORMS.find(
    (form) =>
      !formsOf(item).includes(form) && (statedOf(item, form, 'own').value ?? statedOf(item, form, 'external').value) !== null
  )

export const unconfirmedBigChange = (): Refusal =>
  new Refusal(409, 'big_change', `That changes a value by more than ${BIG_CHANGE_PERCENT}%. Confirm the change to save it.`)

export const slugOf = (text: string): string =>
  wordsOf(text)
    .join('-')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '')

/** The catalogue while one import or edit changes it. It notes what to write back. */
export class CatalogueDraft {
  /** Each with what it was before, or null if it is new. */
  readonly changedItems = new Map<DraftItem, ItemFields | null>()
  readonly changedForms = new Map<DraftForm, FormKey & { before: DraftForm }>()
  points: Point[] = []
  /** What the stored history of a form is to be multiplied by. */
  readonly historyFactors = new Map<string, FormKey & { factor: number }>()
  private isChanged = false
  private readonly lastSuffixes = new Map<string, number>()

  constructor(
    readonly items: Map<string, DraftItem>,
    readonly now: number,
    /** The revision that it was read at. */
    readonly revision: number
  ) {}

  /** False while nothing that a player can see has changed. */
  get changesAnything(): boolean {
    return this.isChanged || this.points.length > 0
  }

  add({ name, category, rarity, kind = null, demand = null }: ItemDetails): DraftItem {
    if (this.items.size >= MAX_ITEMS) {
      throw new Refusal(409, 'catalogue_full', `The catalogue holds at most ${MAX_ITEMS.toLocaleString('en')} items.`)
    }
    const details = { name, category, kind, rarity, demand, externalDemand: null, isRetired: false, isUndone: false }
    const item = { id: this.freeIdFor(name), ...details, imageId: null, updatedAt: this.now, forms: {} }
    this.items.set(item.id, item)
    this.changedItems.set(item, null)
    this.update(item, {})
    return item
  }

  update(item: DraftItem, changes: Partial<Omit<ItemFields, 'id'>>): void {
    if (!this.changedItems.has(item)) this.changedItems.set(item, { ...item })
    Object.assign(item, changes)
    if (item.category !== 'other') item.kind = null
    item.isUndone &&= item.isRetired
    this.isChanged = true
  }

  /** Makes a value the current one. Stating the same value again only moves its time. */
  state(item: DraftItem, form: Form, set: SetName, stated: Stated, isEstimate = false): void {
    const entry = (item.forms[form] ??= {
      own: { value: null, at: null },
      external: { value: null, at: null },
      isEstimate: false,
    })
    const differs = entry[set].value !== stated.value || (set === 'own' && entry.isEstimate !== isEstimate)
    if (!differs && entry[set].at === stated.at) return
    if (!this.changedForms.has(entry)) this.changedForms.set(entry, { itemId: item.id, form, before: { ...entry } })
    entry[set] = stated
    if (set === 'own') entry.isEstimate = isEstimate
    this.isChanged ||= differs
  }

  /** Moves a value and its history to another scale, which is no change of price. */
  rescale(item: DraftItem, form: Form, set: SetName, factor: number): void {
    const { value, at } = statedOf(item, form, set)
    if (value !== null) this.state(item, form, set, { value: rescaled(value, factor), at }, item.forms[form]!.isEstimate)
    const key = { itemId: item.id, form }
    if (set === 'own' && at !== null) this.historyFactors.set(keyOf(key), { ...key, factor })
  }

  private freeIdFor(name: string): string {
    const slug = slugOf(name) || 'item'
    let [id, suffix] = [slug, this.lastSuffixes.get(slug) ?? 1]
    while (this.items.has(id)) id = `${slug}-${++suffix}`
    this.lastSuffixes.set(slug, suffix)
    return id
  }
}
