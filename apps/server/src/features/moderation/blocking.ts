import { MINUTE_MS } from '@pet-trade/core'
import { blockedPageSchema, type BlockedPage } from '@pet-trade/core/api/chat'
import { cursorQuerySchema as querystring, doneSchema, idParamsSchema as params } from '@pet-trade/core/api/common'
import { blockStateSchema } from '@pet-trade/core/api/moderation'
import { and, desc, eq, lt, ne } from 'drizzle-orm'
import {
  accountsOf,
  hasBlocked,
  lockPerson,
  requirePlayer,
  userSummaryColumns,
  userSummaryOf,
  type Viewer,
} from '#features/players'
import type { Api, Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { blocks } from '#server/db/schema/chat'
import { viewerOf } from '#server/http/access'
import { invalid } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { CHAT_PAGE_SIZE, NEWEST, pageOf } from '#server/plumbing/paging'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { inTransaction } from '#server/plumbing/transaction'

const BLOCKING_RATE: Rate = { name: 'block', max: 60, windowMs: MINUTE_MS }

/** Blocks or unblocks a player, with every account that they have or will have. Doing either twice changes nothing. */
const setBlocked = async (outer: Context, blocker: Viewer, playerId: string, isBlocked: boolean): Promise<void> => {
  await limitRate(outer, BLOCKING_RATE, blocker.personId)
  const { personId } = await requirePlayer(outer.db, playerId)
  if (personId === blocker.personId) throw invalid('id', 'You cannot block yourself.')

  await inTransaction(outer, async (context) => {
    const { db: tx, clock, live } = context
    const blockerId = blocker.id
    await lockPerson(tx, personId)
    const changed = await (
      isBlocked
        ? tx.insert(blocks).values({ blockerId, personId, createdAt: clock.now() }).onConflictDoNothing()
        : tx.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.personId, personId)))
    ).returning()
    if (changed.length === 0) return
    const blockedIds = (await accountsOf(tx, personId)).map(({ id }) => id)
    if (isBlocked) for (const blockedId of blockedIds) await announce(context, 'playerBlocked', { blockerId, blockedId })
    for (const topic of ['chat', 'trades'] as const) live.refresh([blockerId, ...blockedIds], topic)
  })
}

const listBlocked = async ({ db, clock }: Context, blockerId: string, cursor = NEWEST): Promise<BlockedPage> => {
  const fetched = await db
    .select({ seq: blocks.seq, player: userSummaryColumns })
    .from(blocks)
    .innerJoin(users, and(eq(users.personId, blocks.personId), ne(users.displayName, '')))
    .where(and(eq(blocks.blockerId, blockerId), lt(blocks.seq, cursor)))
    .orderBy(desc(blocks.seq))
    .limit(CHAT_PAGE_SIZE + 1)
  const { rows, nextCursor } = pageOf(fetched, CHAT_PAGE_SIZE)
  return { players: rows.map(({ player }) => userSummaryOf(player, clock.now())), nextCursor }
}

export const blockRoutes = (api: Api, context: Context): void => {
  const config = { access: 'trader', whileSuspended: true } as const

  api.get(
    '/blocks',
    { config, schema: { summary: 'List the players one has blocked', querystring, response: { 200: blockedPageSchema } } },
    (request) => listBlocked(context, viewerOf(request).id, request.query.cursor)
  )

  api.get(
    '/blocks/:id',
    { config, schema: { summary: 'Ask whether one has blocked a player', params, response: { 200: blockStateSchema } } },
    async (request) => ({
      isBlocked: await hasBlocked(context.db, viewerOf(request).id, request.params.id),
    })
  )

  for (const [method, summary] of [
    ['put', 'Block a player'],
    ['delete', 'Unblock a player'],
  ] as const)
    api[method]('/blocks/:id', { config, schema: { summary, params, response: { 200: doneSchema } } }, async (request) => {
      await setBlocked(context, viewerOf(request), request.params.id, method === 'put')
      return { ok: true } as const
    })
}
