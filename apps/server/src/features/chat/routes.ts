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
import { hideTextOfChild, listMessages } from './thread'
import { listSendableTrades } from './tradeCards'

const config = { access: 'trader' } as const

const conversationRoutes = (api: Api, context: Context): void => {
  api.get(
    '/conversations',
    {
      config,
      schema: { summary: 'One’s conversations, the latest first', querystring, response: { 200: conversationPageSchema } },
    },
    (request) => listConversations(context, viewerOf(request), request.query.cursor)
  )

  api.get(
    '/conversations/unread',
    { config, schema: { summary: 'Count one’s unread messages', response: { 200: unreadSchema } } },
    async (request) => ({
      total: await countUnread(context, viewerOf(request).id),
    })
  )

  api.post(
    '/conversations',
    {
      config,
      schema: {
        summary: 'Find or start the conversation with a player',
        body: openConversationSchema,
        response: { 200: conversationSchema },
      },
    },
    (request) => openConversation(context, viewerOf(request), request.body)
  )

  api.get(
    '/conversations/:id',
    { config, schema: { summary: 'A conversation, and what may be sent in it', params, response: { 200: conversationSchema } } },
    (request) => findConversation(context, request.params.id, viewerOf(request))
  )

  api.get(
    '/conversations/:id/messages',
    {
      config,
      schema: {
        summary: 'A conversation’s messages, the newest first',
        params,
        querystring,
        response: { 200: messagePageSchema },
      },
    },
    (request) => listMessages(context, viewerOf(request), request.params.id, request.query.cursor)
  )

  api.get(
    '/conversations/:id/trades',
    {
      config,
      schema: { summary: 'Both players’ open trades, to send as cards', params, response: { 200: sendableTradesSchema } },
    },
    async (request) => {
      const { memberIds } = await requireMembership(context, request.params.id, viewerOf(request))
      return { trades: await listSendableTrades(context, memberIds) }
    }
  )
}

export const chatFeature: Feature = {
  routes: conversationRoutes,
  on: { accountDeleting: hideTextOfChild },
  onSocket: answerChatEvents,
}
