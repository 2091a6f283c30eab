import { randomUUID } from 'node:crypto'
import { DAY_MS, HOUR_MS } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { beforeAll, expect, test } from 'vitest'
import { connectChat, openChat } from '#server/testing/chatClient'
import { OFFER, pictureForm, SIDES, thingsOf } from '#server/testing/ownedThings'
import { signUp } from '#server/testing/processes'
import { confirmScammer, decide, searchScammers, sendReport, STORY } from '#server/testing/scamReports'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
let moderator
beforeAll(async () => void (moderator = await server.addPlayer({ moderator: true, pro: true })))

const call = (as, route, body) => server.call(route, { as, body })
const moderate = async (route, body) => (await call(moderator, route.replace(' ', ' /moderation'), body)).body
const pair = async (first) => [await server.addPlayer(first), await server.addPlayer()]

/** Deletes the account, and signs up again with a +tag on its address. */
const comeBack = async (player, { pro } = {}) => {
  expect((await call(player, 'DELETE /me')).status).toBe(200)
  const { token } = await signUp(server, { pro, email: player.email.replace('@', `+${randomUUID()}@`).toUpperCase() })
  return { token, ...(await call({ token }, 'GET /me')).body }
}

test('a block stops the next account, until it is lifted', async () => {
  const [pest, victim] = await pair()
  const trade = await server.addTrade(victim)
  await call(victim, `PUT /blocks/${pest.id}`)
  const again = await comeBack(pest)
  const { id } = await openChat(server, victim, again)
  const { send } = await connectChat(server, again)

  expect((await send(id, { text: 'hi' })).error.code).toBe('blocked')
  expect((await call(again, `POST /trades/${trade.id}/offers`, OFFER)).body.code).toBe('blocked')
  expect(JSON.stringify((await call(again, 'GET /trades')).body)).not.toContain(trade.id)
  expect((await call(victim, 'GET /blocks')).body.players).toMatchObject([{ id: again.id }])
  await call(victim, `DELETE /blocks/${again.id}`)
  expect((await send(id, { text: 'hi' })).ok).toBe(true)
})

test('a suspension stops the next account, until it is lifted', async () => {
  const [pest] = await pair()
  await moderate(`POST /players/${pest.id}/suspend`, { reason: 'Bullying' })
  const again = await comeBack(pest)
  const names = { displayName: 'New Me', gameUsername: 'new_me' }

  expect(again.suspension).toEqual({ reason: 'Bullying', endsAt: null })
  for (const [route, body] of [
    ['PUT /me', names],
    ['POST /trades', SIDES],
  ])
    expect((await call(again, route, body)).body.code).toBe('suspended')
  expect((await (await connectChat(server, again)).send(randomUUID(), { text: 'hi' })).error.code).toBe('suspended')

  const [{ personId }] = (await moderate('GET /suspensions')).players
  await moderate(`POST /players/${personId}/lift`)
  expect((await call(again, 'PUT /me', names)).status).toBe(200)
})

test('open cases keep their words, and lead to a suspension that meets the next account', async () => {
  const [pest, victim] = await pair()
  const my = thingsOf(server, pest, victim)
  await my.flag('trade', await my.trade('Fake note'), victim)
  await my.flag('message', (await my.messageSent({ text: 'Fake message' })).messageId, victim)
  for (const player of [pest, victim]) await call(player, 'DELETE /me')
  await server.runJobs()

  const { cases } = await moderate('GET /cases')
  const kept = { author: null, personId: pest.personId, reasons: [{ reason: 'spam', count: 1 }] }
  expect(cases).toMatchObject([
    { ...kept, text: 'Fake note' },
    { ...kept, text: 'Fake message' },
  ])
  await moderate(`POST /players/${pest.personId}/suspend`, { reason: 'Spam', days: 1 })
  for (const { id } of cases) expect(await moderate(`POST /cases/${id}/hide`)).toEqual({ ok: true })

  const again = await server.addPlayer({ email: pest.email })
  expect(await moderate(`GET /players/${again.id}`)).toMatchObject({
    suspension: { reason: 'Spam' },
    cases: [{ status: 'hidden' }, { status: 'hidden' }],
  })
})

test('today’s posts, boost and rate limits stay spent', async () => {
  const [player, other] = await pair({ pro: true })
  const my = thingsOf(server, player, other)
  for (let count = 0; count < 19; count++) await my.trade()
  await my.call(player, `POST /trades/${(await server.addTrade(player)).id}/boost`)
  for (let count = 0; count < 20; count++) await sendReport(server, 'limited', { as: player })

  const again = await comeBack(player, { pro: true })
  const { id } = await my.call(again, 'POST /trades', SIDES)
  expect((await call(again, 'POST /trades', SIDES)).body.message).toBe('Daily limit reached')
  expect((await call(again, `POST /trades/${id}/boost`)).status).toBe(429)
  expect((await sendReport(server, 'limited', { as: again })).status).toBe(429)
})

test('a scam listing follows the next account under another username', async () => {
  const [cheat] = await pair({ gameUsername: 'old_cheat' })
  await confirmScammer(server, 'old_cheat')
  const again = await comeBack(cheat)
  expect((await call(moderator, `GET /players/${again.id}/warnings`)).body.listing).toEqual({
    gameUsername: 'old_cheat',
    status: 'confirmed',
  })
})

test('a rejected reporter never counts for that name again, and moderators see their record', async () => {
  const [liar] = await pair()
  await decide(server, (await sendReport(server, 'innocent', { as: liar })).body.id, 'rejected')
  expect((await sendReport(server, 'innocent', { as: liar })).body.code).toBe('already_rejected')
  const { id } = (await sendReport(server, 'innocent', { as: await comeBack(liar), description: `${STORY} Really.` })).body
  await Promise.all([sendReport(server, 'innocent'), sendReport(server, 'innocent')])

  expect(await searchScammers(server, 'innocent')).toEqual([])
  expect((await moderate('GET /reports')).reports.find((report) => report.id === id)).toMatchObject({
    isRepeat: true,
    reporter: { accountDays: 0, rejected: 1, confirmed: 0, pending: 0 },
  })
})

test('a rating is the latest from each person, whichever account gave it', async () => {
  const [fan, star] = await pair()
  const rate = async (as, stars) => {
    const { tradeId } = await thingsOf(server, as, star).offerReceived('accept', 'complete')
    await call(as, `POST /trades/${tradeId}/rating`, { stars })
    const { rating, ratingCount } = (await call(star, 'GET /me')).body
    return [rating, ratingCount]
  }
  expect([await rate(fan, 5), await rate(fan, 4)]).toEqual([
    [5, 1],
    [4, 1],
  ])
  expect(await rate(await comeBack(fan), 2)).toEqual([2, 1])
  expect(await rate(await server.addPlayer({ email: star.email.replace('@', '+self@') }), 5)).toEqual([2, 1])
  expect(await rate(await server.addPlayer(), 5)).toEqual([3.5, 2])
})

test('a child cannot give another age by signing up again', async () => {
  expect(await comeBack(await server.addPlayer({ child: true }))).toMatchObject({ isChild: true })
})

const refusalOf = async (as, names) =>
  (await call(as, 'PUT /me', { displayName: 'New Me', gameUsername: 'new_me', ...names })).body.message
const removed = (field) => `${field}: A moderator removed this. Use something else.`

test('a removed name cannot come back in disguise or in the other field, and trying costs no rename', async () => {
  const [pest, other] = await pair({ displayName: 'Big Meanie', gameUsername: 'not_mine' })
  for (const reset of ['reset-name', 'reset-username']) await call(moderator, `POST /users/${pest.id}/${reset}`)

  for (const displayName of ['Big Meanie', 'BIGMEANIE', 'big  m3anie!', 'Not Mine'])
    expect(await refusalOf(pest, { displayName })).toBe(removed('displayName'))
  for (const gameUsername of ['not_mine', '@NotMine', 'big_meanie'])
    expect(await refusalOf(pest, { gameUsername })).toBe(removed('gameUsername'))
  expect(await refusalOf(pest)).toBeUndefined()
  expect(await refusalOf(other, { displayName: 'Big Meanie', gameUsername: 'not_mine' })).toBeUndefined()
})

test('a username that the moderator left can stay, though it reads like the removed name', async () => {
  const pest = await server.addPlayer({ displayName: 'Big Meanie', gameUsername: 'big_meanie' })
  await call(moderator, `POST /users/${pest.id}/reset-name`)
  expect(await refusalOf(pest, { gameUsername: 'big_meanie' })).toBeUndefined()
})

test('a removed bio and picture cannot be put back', async () => {
  const pest = await server.addPlayer({ pro: true, bio: 'Best trader ever' })
  await call(pest, 'PUT /me/avatar', await pictureForm())
  await call(moderator, `POST /users/${pest.id}/clear`)

  expect(await refusalOf(pest, { bio: 'BEST trader, ever.' })).toBe(removed('bio'))
  expect((await call(pest, 'PUT /me/avatar', await pictureForm())).body.code).toBe('removed')
  expect(await refusalOf(pest, { bio: 'I like owls' })).toBeUndefined()
})

test('a removed name is refused to the next account too, for 30 days', async () => {
  const pest = await server.addPlayer({ displayName: 'Big Meanie' })
  await call(moderator, `POST /users/${pest.id}/reset-name`)
  const again = await comeBack(pest)
  const refusalAfter = async (days) => {
    server.clock.advance(days * DAY_MS)
    await server.runJobs()
    return refusalOf(again, { displayName: 'big meanie' })
  }
  expect([await refusalAfter(29), await refusalAfter(1)]).toEqual([removed('displayName'), undefined])
})

test('nothing is kept of someone who has left, once none of it applies', async () => {
  const [pest, victim] = await pair({ child: true })
  const my = thingsOf(server, pest, victim)
  const caseId = await my.flag('trade', await my.trade(), victim)
  const accusation = (await sendReport(server, pest.gameUsername)).body
  await decide(server, (await my.report()).id, 'rejected')
  await decide(server, (await my.report('guilty')).id, 'confirmed')
  await call(victim, `PUT /blocks/${pest.id}`)
  await moderate(`POST /players/${pest.id}/suspend`, { reason: 'Spam', days: 7 })
  await call(moderator, `POST /users/${pest.id}/reset-name`)
  await call(pest, 'DELETE /me')

  const keptAfter = async (ms) => {
    server.clock.advance(ms)
    await server.runJobs()
    const { rows } = await server.db.execute(sql`select tablename from pg_tables where schemaname = 'public' order by 1`)
    const holds = ({ tablename }) =>
      server.db.$count(sql`${sql.identifier(tablename)} t`, sql`t::text like ${`%${pest.personId}%`}`)
    const counts = await Promise.all(rows.map(holds))
    return rows.flatMap(({ tablename }, index) => (counts[index] ? tablename : [])).join(' ')
  }
  expect(await keptAfter(HOUR_MS)).toBe(
    'blocks daily_counters departed_children moderation_cases profile_removals scam_reports suspensions username_history'
  )
  await moderate(`POST /cases/${caseId}/dismiss`)
  await decide(server, accusation.id, 'rejected')
  await call(victim, 'DELETE /me')
  expect(await keptAfter(DAY_MS)).toBe('departed_children moderation_cases profile_removals scam_reports suspensions')
  expect(await keptAfter(30 * DAY_MS)).toBe('scam_reports')
  expect(await keptAfter(335 * DAY_MS)).toBe('')
})
