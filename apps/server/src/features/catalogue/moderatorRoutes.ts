import { HOUR_MS, ITEM_PICTURE_SIDE, MAX_IMAGE_BYTES, MAX_SHEET_BYTES } from '@pet-trade/core'
import {
  editableItemSchema,
  importQuerySchema,
  importSummarySchema,
  itemEditSchema,
  itemParamsSchema,
  newItemSchema,
  type EditableItem,
} from '@pet-trade/core/api/catalogueAdmin'
import type { Api, Context } from '#server/context'
import { viewerOf } from '#server/http/access'
import { notFound } from '#server/http/errors'
import { reencodeImage } from '#server/plumbing/images'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { uploadOf } from '#server/plumbing/uploads'
import { announceChanges } from './draftStore'
import { addItem, editItem, setPicture } from './editItem'
import { importSheet, sheetTextOf } from './importSheet'

const IMPORTS: Rate = { name: 'import-sheet', max: 120, windowMs: HOUR_MS }

const config = { access: 'moderator' } as const
const ofItem = { params: itemParamsSchema, response: { 200: editableItemSchema } }

export const addModeratorRoutes = (api: Api, context: Context): void => {
  const editable = async (itemId: string): Promise<EditableItem> => {
    const item = (await context.catalogue.current()).byId.get(itemId)
    if (!item) throw notFound('item')
    return item
  }

  api.get('/moderation/items/:id', { config, schema: ofItem }, ({ params }) => editable(params.id))

  api.post('/moderation/items', { config, schema: { body: newItemSchema, response: ofItem.response } }, async (request) =>
    editable(await addItem(context, viewerOf(request).id, request.body))
  )

  api.put('/moderation/items/:id', { config, schema: { ...ofItem, body: itemEditSchema } }, async (request) =>
    editable(await editItem(context, viewerOf(request).id, request.params.id, request.body))
  )

  api.put(
    '/moderation/items/:id/picture',
    { config, schema: { ...ofItem, consumes: ['multipart/form-data'] } },
    async (request) => {
      const picture = await reencodeImage(await uploadOf(request, 'picture', MAX_IMAGE_BYTES), ITEM_PICTURE_SIDE)
      return editable(await setPicture(context, viewerOf(request).id, request.params.id, picture))
    }
  )

  api.delete('/moderation/items/:id/picture', { config, schema: ofItem }, async (request) =>
    editable(await setPicture(context, viewerOf(request).id, request.params.id, null))
  )

  api.post(
    '/moderation/sheets',
    {
      config,
      schema: { querystring: importQuerySchema, consumes: ['multipart/form-data'], response: { 200: importSummarySchema } },
    },
    async (request) => {
      const moderatorId = viewerOf(request).id
      await limitRate(context, IMPORTS, moderatorId)
      const text = sheetTextOf(await uploadOf(request, 'sheet', MAX_SHEET_BYTES))
      const summary = await importSheet(context, text, request.query, moderatorId)
      await announceChanges(context)
      return summary
    }
  )
}
