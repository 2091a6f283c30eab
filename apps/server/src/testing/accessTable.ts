import { randomUUID } from 'node:crypto'
import { aPet, fileForm, OFFER, pictureForm, SIDES } from './ownedThings'
import { reportForm } from './scamReports'

/**
 * The first four own what the call is about: a player with no names yet, a free one, a Pro one, and one whose Pro has ended.
 * `other` is a Pro player who owns none of it, and neither does the moderator, who has no Pro.
 */
export const CALLERS = ['unnamed', 'free', 'pro', 'expired', 'guest', 'other', 'moderator']

// Each caller's status, in the order above.
const ANYONE = [200, 200, 200, 200, 200, 200, 200]
const SIGNED_IN = [200, 200, 200, 200, 401, 200, 200]
const TRADERS = [403, 200, 200, 200, 401, 200, 200]
const PRO = [403, 403, 200, 403, 401, 200, 403]
const MODERATORS = [403, 403, 403, 403, 401, 403, 200]
const OWNER = [403, 200, 200, 200, 401, 403, 403]
const MEMBERS = [403, 200, 200, 200, 401, 404, 404]
const PRO_OWNER = (othersGet) => [403, 403, 200, 403, 401, othersGet, 403]
const OWNER_AND_MODERATORS = [200, 200, 200, 200, 404, 404, 200]

const withBody = (body) => () => ({ body })
const NAMES = { displayName: 'Owl Fan', gameUsername: 'owl_fan' }

const aTrade = async (my) => ({ id: await my.trade() })
const aConversation = async (my) => ({ id: (await my.messageReceived()).conversationId })
const anOfferReceived = async (my) => ({ id: (await my.offerReceived()).offerId })
const thePeer = (my) => ({ id: my.peer.id })
const theOwl = () => ({ id: 'owl' })
const anItemEdit = () => ({ body: { edits: [{ id: randomUUID(), changes: [{ itemId: 'secret-pet', form: 'FR', by: 1 }] }] } })
const anImport = async (my, moderator) => {
  const last = async () => (await my.call(moderator, 'GET /moderation/sheets/last')).lastImport
  if (!(await last())) await my.call(moderator, 'POST /moderation/sheets', fileForm('sheet', 'name,NP\nTest Kite,2'))
  return { body: { number: (await last()).number } }
}

/** Makes a call as the player, and takes the id in it as the secret. */
const secretAfter = async (my, route, id) => {
  await my.call(my.player, route.replace('{id}', id))
  return { secret: id }
}
const aBoost = async (my) => secretAfter(my, 'POST /trades/{id}/boost', await my.trade())
const aSavedTrade = async (my) => secretAfter(my, 'PUT /trades/{id}/saved', await my.peerTrade())
const aBlock = (my) => secretAfter(my, 'PUT /blocks/{id}', my.peer.id)

/**
 * Every route, with each caller's status and what the call needs: path parameters, `query`, `body` or `path`.
 * A `secret` is text that the reply holds for its owner and for nobody else.
 */
export const ACCESS_TABLE = [
  ['GET /health', ANYONE],
  ['GET /benefits', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['GET /images/{id}', ANYONE, async (my) => ({ path: await my.avatar() })],
  ['GET /legal/terms', ANYONE],
  ['GET /legal/privacy', ANYONE],
  ['GET /legal/parents', ANYONE],

  ['GET /auth/methods', ANYONE],
  ['POST /auth/email', ANYONE, (my) => ({ body: { email: my.player.email } })],
  ['POST /auth/google', ANYONE.map(() => 403), withBody({ idToken: 'not set up on this server' })],
  ['POST /auth/sign-out', SIGNED_IN],
  ['GET /me', SIGNED_IN, (my) => ({ secret: my.player.email })],
  ['PUT /me', SIGNED_IN, withBody(NAMES)],
  ['PUT /me (with a bio)', PRO, withBody({ ...NAMES, bio: 'Owls wanted' })],
  ['DELETE /me', SIGNED_IN],
  ['PUT /me/avatar', TRADERS, async () => ({ body: await pictureForm() })],
  ['DELETE /me/avatar', SIGNED_IN],
  ['GET /users/{id}', ANYONE, thePeer],
  ['POST /users/{id}/clear', MODERATORS, thePeer],
  ['POST /users/{id}/reset-name', MODERATORS, thePeer],
  ['POST /users/{id}/reset-username', MODERATORS, thePeer],
  ['GET /billing/stores', ANYONE],
  ['POST /billing/verify', SIGNED_IN, withBody({ store: 'local', productId: 'pro_monthly' })],
  ['POST /billing/restore', SIGNED_IN],

  ['GET /items', ANYONE],
  ['GET /items/{id}/history', ANYONE, theOwl],
  ['GET /analytics', PRO],
  ['GET /analytics/items/{id}', PRO, theOwl],
  ['GET /moderation/items/{id}', MODERATORS, theOwl],
  ['POST /moderation/items', MODERATORS, withBody({ name: 'Test Yak', category: 'pet', rarity: 'rare' })],
  ['PUT /moderation/items/{id}', MODERATORS, () => ({ id: 'turtle', body: { rarity: 'rare' } })],
  ['PUT /moderation/items/{id}/picture', MODERATORS, async () => ({ id: 'owl', body: await pictureForm() })],
  ['DELETE /moderation/items/{id}/picture', MODERATORS, theOwl],
  ['POST /moderation/sheets', MODERATORS, () => ({ body: fileForm('sheet', 'name,NP\nTest Gnu,2') })],
  ['GET /moderation/sheets', MODERATORS],
  ['GET /moderation/sheets/last', MODERATORS],
  ['POST /moderation/sheets/undo', MODERATORS, anImport],

  ['GET /trades', ANYONE],
  ['GET /trades (mine)', SIGNED_IN, async (my) => ({ query: 'mine=true', secret: await my.trade() })],
  ['GET /feed/news', ANYONE, () => ({ query: 'since=0' })],
  ['POST /trades', TRADERS, withBody(SIDES)],
  ['GET /trades/{id}', ANYONE, aTrade],
  [
    'GET /trades/{id} (hidden)',
    OWNER_AND_MODERATORS,
    async (my, moderator) => {
      const id = await my.trade()
      await my.call(moderator, `POST /moderation/cases/${await my.flag('trade', id, my.peer)}/hide`)
      return { id }
    },
  ],
  ['POST /trades/{id}/close', OWNER, aTrade],
  ['POST /trades/{id}/offers', TRADERS, async (my) => ({ id: await my.peerTrade(), body: OFFER })],
  ['POST /offers/{id}/accept', OWNER, anOfferReceived],
  [
    'POST /offers/{id}/accept (one’s own)',
    OWNER.map((status) => (status === 200 ? 403 : status)),
    async (my) => ({ id: (await my.offerMade()).offerId }),
  ],
  ['POST /offers/{id}/decline', OWNER, anOfferReceived],
  ['POST /offers/{id}/withdraw', OWNER, async (my) => ({ id: (await my.offerMade()).offerId })],
  ['POST /offers/{id}/call-off', OWNER, async (my) => ({ id: (await my.offerMade('accept')).offerId })],
  ['POST /trades/{id}/complete', OWNER, async (my) => ({ id: (await my.offerReceived('accept')).tradeId })],
  [
    'POST /trades/{id}/rating',
    OWNER,
    async (my) => ({ id: (await my.offerMade('accept', 'complete')).tradeId, body: { stars: 5 } }),
  ],
  ['GET /me/posts-left', TRADERS],
  ['GET /me/offers', TRADERS, async (my) => ({ secret: (await my.offerMade()).offerId })],
  ['GET /me/saved-trades', PRO, aSavedTrade],
  ['PUT /trades/{id}/saved', PRO, aTrade],
  ['DELETE /trades/{id}/saved', PRO, aTrade],
  ['GET /notifications', SIGNED_IN, async (my) => ({ secret: (await my.offerReceived()).tradeId })],
  ['POST /notifications/read', SIGNED_IN, withBody({ id: 1 })],

  ['POST /trades/{id}/boost', PRO_OWNER(403), aTrade],
  ['GET /trades/{id}/wishers', [200, 200, 200, 200, 401, 404, 404], aTrade],
  [
    'POST /wishes',
    SIGNED_IN,
    async (my) => ({ body: {}, secret: (await my.call(my.player, 'POST /wishes', { add: ['giraffe'] })).itemIds[0] }),
  ],
  ['GET /boosts', SIGNED_IN, aBoost],
  ['GET /boosts/allowance', SIGNED_IN, aBoost],
  ['GET /boosts/busy-hours', SIGNED_IN],
  [
    'POST /boosts/views',
    ANYONE,
    async (my) => ({ body: { deviceId: randomUUID(), views: [{ tradeId: await my.trade(), isOpened: true }] } }),
  ],

  [
    'GET /my-items',
    SIGNED_IN,
    async (my) => {
      await my.call(my.player, 'POST /my-items/edits', anItemEdit().body)
      return { secret: 'secret-pet' }
    },
  ],
  ['POST /my-items/edits', SIGNED_IN, anItemEdit],

  ['GET /pets', SIGNED_IN, async (my) => ({ secret: (await my.pet()).id })],
  ['PUT /pets', PRO_OWNER(404), async (my) => ({ body: aPet({ id: (await my.pet()).id }) })],
  [
    'POST /pets/edits',
    PRO,
    async (my) => {
      const edit = { type: 'change', petId: (await my.pet({ nickname: 'Hootie' })).id, fields: { stage: 'teen' } }
      return { body: { edits: [{ id: randomUUID(), edit }] }, secret: 'Hootie' }
    },
  ],
  ['GET /pen-rates', ANYONE],
  ['PUT /pen-rates', MODERATORS, withBody({ online: 9, offline: 2 })],
  ['GET /growth-table', ANYONE],
  ['PUT /growth-table', MODERATORS, withBody({ common: [3, 6, 11, 16, 21] })],

  ['GET /conversations', TRADERS, async (my) => ({ secret: (await my.messageReceived()).conversationId })],
  ['POST /conversations', TRADERS, async (my) => ({ body: { userId: my.peer.id }, secret: (await aConversation(my)).id })],
  ['GET /conversations/unread', TRADERS, async (my) => ({ ...(await aConversation(my)), secret: '"total":1' })],
  ['GET /conversations/{id}', MEMBERS, aConversation],
  ['GET /conversations/{id}/messages', MEMBERS, aConversation],
  ['GET /conversations/{id}/trades', MEMBERS, aConversation],
  ['GET /blocks', TRADERS, aBlock],
  ['GET /blocks/{id}', TRADERS, async (my) => ({ id: (await aBlock(my)).secret, secret: 'true' })],
  ['PUT /blocks/{id}', TRADERS, thePeer],
  ['DELETE /blocks/{id}', TRADERS, thePeer],

  ['GET /scammers', ANYONE, () => ({ query: 'username=suspect' })],
  ['GET /players/{id}/warnings', PRO, thePeer],
  ['POST /reports', TRADERS, () => ({ body: reportForm('suspect') })],
  ['GET /reports', SIGNED_IN, async (my) => ({ secret: (await my.report()).id })],
  ['GET /evidence/{id}', OWNER_AND_MODERATORS, async (my) => ({ path: (await my.report()).imagePath })],
  ['POST /flags', TRADERS, async (my) => ({ body: { kind: 'trade', targetId: await my.peerTrade(), reason: 'spam' } })],
  [
    'POST /flags (a message)',
    MEMBERS,
    async (my) => ({ body: { kind: 'message', targetId: (await my.messageReceived()).messageId, reason: 'mean' } }),
  ],

  ['GET /moderation/waiting', MODERATORS],
  ['GET /moderation/log', MODERATORS],
  ['GET /moderation/reports', MODERATORS],
  [
    'POST /moderation/reports/{id}/decision',
    MODERATORS,
    async (my) => ({ id: (await my.report()).id, body: { to: 'rejected' } }),
  ],
  ['GET /moderation/suspensions', MODERATORS],
  ['GET /moderation/players/{id}', MODERATORS, thePeer],
  ['POST /moderation/players/{id}/suspend', MODERATORS, (my) => ({ ...thePeer(my), body: { reason: 'Spam', days: 7 } })],
  ['POST /moderation/players/{id}/lift', MODERATORS, thePeer],
  ['GET /moderation/cases', MODERATORS],
  [
    'POST /moderation/cases/{id}/{action}',
    MODERATORS,
    async (my) => ({ id: await my.flag('trade', await my.peerTrade()), action: 'hide' }),
  ],
]
