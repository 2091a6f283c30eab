import { displayValue, FORMS, isBigChange, ITEM_DETAILS, nameKeyOf, type Form } from '@pet-trade/core'
import type { ItemEdit, NewItem } from '@pet-trade/core/api/catalogueAdmin'
import { eq } from 'drizzle-orm'
import { logModeration } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { images } from '#server/db/schema/system'
import { invalid, notFound, Refusal } from '#server/http/errors'
import { statedOf, strayFormOf, unconfirmedBigChange, type CatalogueDraft, type DraftItem, type SetName } from './draft'
import { announceChanges, openDraft, saveDraft } from './draftStore'

interface Action {
  name: string
  item: DraftItem
  /** What changed, in words for the log. */
  changes: string[]
}

/** Saves and logs one change to an item, or with a null id a new one, and tells open apps. Returns the item's id. */
const moderate = async (
  context: Context,
  moderatorId: string,
  itemId: string | null,
  act: (draft: CatalogueDraft, tx: Db) => Action | Promise<Action>
): Promise<string> => {
  const savedId = await context.db.transaction(async (tx) => {
    const draft = await openDraft(tx, context, itemId ? [itemId] : [])
    const { name, item, changes } = await act(draft, tx)
    await saveDraft(tx, draft)
    const detail = `${item.name}: ${changes.join('; ')}.`
    if (changes.length > 0) await logModeration(tx, { moderatorId, action: name, detail, at: new Date(draft.now) })
    return item.id
  })
  await announceChanges(context)
  return savedId
}

const itemIn = ({ items }: CatalogueDraft, itemId: string): DraftItem => {
  const item = items.get(itemId)
  if (!item) throw notFound('item')
  return item
}

/** A sheet could not tell such a pair apart. */
const refuseTwin = ({ items }: CatalogueDraft, item: DraftItem): void => {
  const nameKey = nameKeyOf(item.name)
  const isTwin = (other: DraftItem): boolean =>
    other !== item &&
    !other.isRetired &&
    (other.kind ?? other.category) === (item.kind ?? item.category) &&
    other.rarity === item.rarity &&
    nameKeyOf(other.name) === nameKey
  if (!item.isRetired && [...items.values()].some(isTwin)) {
    throw new Refusal(409, 'item_exists', 'There is already an item with that name, category and rarity.')
  }
}

const shown = (units: number | null): string => (units === null ? 'Not listed' : displayValue(units))

const setValue = (draft: CatalogueDraft, item: DraftItem, form: Form, set: SetName, value: number | null): string[] => {
  const before = statedOf(item, form, set).value
  if (value === before && !(set === 'own' && item.forms[form]?.isEstimate)) return []
  draft.state(item, form, set, { value, at: draft.now })
  if (set === 'own') draft.update(item, { updatedAt: draft.now })
  if (set === 'own' && value !== null) draft.points.push({ itemId: item.id, form, at: draft.now, value })
  const label = set === 'own' ? form : `external ${form}`
  return [value === before ? `${label} confirmed at ${shown(value)}` : `${label} from ${shown(before)} to ${shown(value)}`]
}

const setValues = (draft: CatalogueDraft, item: DraftItem, edit: ItemEdit): string[] => {
  const sets = [['own', edit.values] as const, ['external', edit.externalValues] as const]
  const changes = sets.flatMap(([set, values]) =>
    FORMS.flatMap((form) => {
      const value = values?.[form]
      if (value === undefined) return []
      if (isBigChange(statedOf(item, form, set).value, value) && !edit.confirmBigChanges) throw unconfirmedBigChange()
      return setValue(draft, item, form, set, value)
    })
  )
  const stray = strayFormOf(item)
  if (stray) throw invalid('category', `Only a pet can have a value for ${stray}.`)
  return changes
}

export const addItem = (context: Context, moderatorId: string, details: NewItem): Promise<string> =>
  moderate(context, moderatorId, null, (draft) => {
    const item = draft.add(details)
    refuseTwin(draft, item)
    return { name: 'item.add', item, changes: ['added', ...setValues(draft, item, details)] }
  })

export const editItem = (context: Context, moderatorId: string, itemId: string, edit: ItemEdit): Promise<string> =>
  moderate(context, moderatorId, itemId, (draft) => {
    const item = itemIn(draft, itemId)
    const fields = ITEM_DETAILS.filter((key) => edit[key] !== undefined && edit[key] !== item[key])
    const changes = fields.map((key) =>
      key === 'isRetired'
        ? edit.isRetired
          ? 'retired'
          : 'brought back'
        : `${key} from ${item[key] ?? 'none'} to ${edit[key] ?? 'none'}`
    )
    if (fields.length > 0) {
      draft.update(item, Object.fromEntries(fields.map((key) => [key, edit[key]])))
      refuseTwin(draft, item)
    }
    return { name: 'item.edit', item, changes: [...changes, ...setValues(draft, item, edit)] }
  })

/** Replaces the item's picture with an encoded one or, with null, goes back to the drawn tile. */
export const setPicture = (context: Context, moderatorId: string, itemId: string, data: Buffer | null): Promise<string> =>
  moderate(context, moderatorId, itemId, async (draft, tx) => {
    const item = itemIn(draft, itemId)
    if (!data && !item.imageId) return { name: 'item.picture', item, changes: [] }
    if (item.imageId) await tx.delete(images).where(eq(images.id, item.imageId))
    const [image] = data ? await tx.insert(images).values({ audience: 'public', data }).returning({ id: images.id }) : []
    draft.update(item, { imageId: image?.id ?? null })
    return { name: 'item.picture', item, changes: [data ? 'new picture' : 'picture removed'] }
  })
