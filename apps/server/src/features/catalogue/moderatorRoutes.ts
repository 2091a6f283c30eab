import { ITEM_PICTURE_SIDE, MAX_IMAGE_BYTES } from '@pet-trade/core'
import {
  editableItemSchema,
  itemEditSchema,
  itemParamsSchema,
  newItemSchema,
  type EditableItem,
} from '@pet-trade/core/api/catalogueAdmin'
import type { Api, Context } from '#server/context'
import { viewerOf } from '#server/http/access'
import { notFound } from '#server/http/errors'
import { reencodeImage } from '#server/plumbing/images'
import { uploadOf } from '#server/plumbing/uploads'
import { addItem, editItem, setPicture } from './editItem'

const config = { access: 'moderator' } as const
const ofItem = { params: itemParamsSchema, response: { 200: editableItemSchema } }

export const addModeratorRoutes = (api: Api, context: Context): void => {
  const editable = async (itemId: string): Promise<EditableItem> => {
    const item = (await context.catalogue.current()).byId.get(itemId)
    if (!item) throw notFound('item')
    return item
  }

  api.get(
    '/moderation/items/:id',
    { config, schema: { ...ofItem, summary: 'An item with both value sets, for editing' } },
    ({ params }) => editable(params.id)
  )

  api.post(
    '/moderation/items',
    { config, schema: { summary: 'Add an item', body: newItemSchema, response: ofItem.response } },
    async (request) => editable(await addItem(context, viewerOf(request).id, request.body))
  )

  api.put(
    '/moderation/items/:id',
    { config, schema: { ...ofItem, summary: 'Change, retire or bring back an item', body: itemEditSchema } },
    async (request) => editable(await editItem(context, viewerOf(request).id, request.params.id, request.body))
  )

  api.put(
    '/moderation/items/:id/picture',
    { config, schema: { ...ofItem, summary: 'Set an item’s picture', consumes: ['multipart/form-data'] } },
    async (request) => {
      const picture = await reencodeImage(await uploadOf(request, 'picture', MAX_IMAGE_BYTES), ITEM_PICTURE_SIDE)
      return editable(await setPicture(context, viewerOf(request).id, request.params.id, picture))
    }
  )

  api.delete(
    '/moderation/items/:id/picture',
    { config, schema: { ...ofItem, summary: 'Remove an item’s picture' } },
    async (request) => editable(await setPicture(context, viewerOf(request).id, request.params.id, null))
  )
}
