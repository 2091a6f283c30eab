import { MINUTE_MS } from '@pet-trade/core'
import type { EditableItem, ItemEdit, NewItem } from '@pet-trade/core/api/catalogueAdmin'
import type { ImportOptions, ImportSummary, LastImport } from '@pet-trade/core/api/sheets'
import { client, dataOf } from '@/lib/api/client'
import { refresh, serverQuery } from '@/lib/api/queries'
import { appendFile, type LocalFile } from '@/lib/platform/appendFile'

const SLOW = { timeout: 5 * MINUTE_MS }

const pathOf = (itemId: string): string => `/moderation/items/${encodeURIComponent(itemId)}`

const formWith = async (field: string, file: LocalFile): Promise<FormData> => {
  const form = new FormData()
  await appendFile(form, field, file)
  return form
}

/** Never kept, so that an edit always starts from what the server holds. */
export const editableItemQuery = (itemId: string) => ({ ...serverQuery<EditableItem>('quiet', pathOf(itemId)), gcTime: 0 })

export const addItem = (item: NewItem): Promise<EditableItem> => dataOf(client.post('/moderation/items', item))

export const editItem = (itemId: string, edit: ItemEdit): Promise<EditableItem> => dataOf(client.put(pathOf(itemId), edit))

export const setItemPicture = async (itemId: string, uri: string | null): Promise<EditableItem> => {
  const path = `${pathOf(itemId)}/picture`
  return dataOf(
    uri ? client.put(path, await formWith('picture', { uri, name: 'picture', type: 'image/png' })) : client.delete(path)
  )
}

export const importSheet = async (uri: string, { answers = {}, ...options }: ImportOptions): Promise<ImportSummary> => {
  const form = await formWith('sheet', { uri, name: 'sheet.csv', type: 'text/csv' })
  const params = {
    ...options,
    answers: Object.entries(answers)
      .map((pair) => pair.join('='))
      .join(),
  }
  return dataOf(client.post('/moderation/sheets', form, { params, ...SLOW }))
}

export const exportSheet = (external: boolean): Promise<string> =>
  dataOf(client.get('/moderation/sheets', { params: { external } }))

export const lastImportQuery = {
  ...serverQuery<{ lastImport: LastImport | null }>('catalogue', '/moderation/sheets/last'),
  gcTime: 0,
}

export const undoImport = (number: number): Promise<unknown> => client.post('/moderation/sheets/undo', { number }, SLOW)

export const refreshAfterEdit = (): void => void refresh('catalogue', 'moderation')
