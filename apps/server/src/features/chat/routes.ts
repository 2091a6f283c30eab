import {
  conversationPageSchema,
  conversationSchema,
  messagePageSchema,
  openConversationSchema,
  sendableTradesSchema,
  unreadSchema,
} from '@pet-trade/core/api/chat'
import { cursorQuerySchema as querystring, idParamsSchema as params } from '@pet-trade/core/api/common'
import type { Api, Context, Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { findConversation, openConversation } from './conversations'
import { countUnread, listConversations } from './inbox'
import { requireMembership } from './membership'
import { answerChatEvents } from './socketEvents'
import { listMessages } from './thread'
import { listSendableTrades } from './tradeCards'

const config = { access: 'trader' } as const

const conversationRoutes = (api: Api, context: Context): void => {
  api.get('/conversations', { config, schema: { querystring, response: { 200: conversationPageSchema } } }, (request) =>
    listConversations(context, viewerOf(request).id, request.query.cursor)
  )

  api.get('/conversations/unread', { config, schema: { response: { 200: unreadSchema } } }, async (request) => ({
    total: await countUnread(context, viewerOf(request).id),
  }))

  api.post(
    '/conversations',
    { config, schema: { body: openConversationSchema, response: { 200: conversationSchema } } },
    (request) => openConversation(context, viewerOf(request).id, request.body)
  )

  api.get('/conversations/:id', { config, schema: { params, response: { 200: conversationSchema } } }, (request) =>
    findConversation(context, request.params.id, viewerOf(request).id)
  )

  api.get(
    '/conversations/:id/messages',
    { config, schema: { params, querystring, response: { 200: messagePageSchema } } },
    async (request) => {
      await requireMembership(context.db, request.params.id, viewerOf(request).id)
      return listMessages(context, request.params.id, request.query.cursor)
    }
  )

  api.get(
    '/conversations/:id/trades',
    { config, schema: { params, response: { 200: sendableTradesSchema } } },
    async (request) => {
      const viewerId = viewerOf(request).id
      const { peerId } = await requireMembership(context.db, request.params.id, viewerId)
      return { trades: await listSendableTrades(context, peerId ? [viewerId, peerId] : [viewerId]) }
    }
  )
}

export const chatFeature: Feature = {
  routes: conversationRoutes,
  onSocket: answerChatEvents,
}
