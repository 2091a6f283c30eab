import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { MIGRATIONS_DIR } from '#server/paths'
import { removeFolder, temporaryFolder } from '#server/testing/folders'
import { blankDataDir, openDataDir } from '#server/testing/templateDatabase'

const id = (name) => `md5(${name})::uuid`
const TWINS = `from users where email like 'twin%'`
const STAR = id(`'star'`)

/** Two +tag accounts that each did everything once. The star also has two 1-star ratings from accounts since deleted. */
const FIRST_RELEASE_ROWS = `
  insert into users (id, email, created_at) select ${id('name')}, name || '@example.com', now() from unnest('{star,twin+2,twin+5}'::text[]) name;
  update users set rating_sum = 9, rating_count = 4 where id = ${STAR};
  insert into username_history select id, 'twin' ${TWINS};
  insert into daily_counters select id, '2027-03-10', 3, 1 ${TWINS};
  insert into blocks (blocker_id, blocked_id, created_at) select ${STAR}, id, now() ${TWINS};
  insert into scam_reports (reporter_id, game_username, username_key, created_at) select id, 'star', 'star', now() ${TWINS};
  insert into trades (id, owner_id, give, get, note, status, created_at, closes_at)
    select id, ${STAR}, '[]', '[]', 'A note', 'completed', now(), now() ${TWINS} order by email;
  insert into offers (trade_id, from_user_id, items, status, created_at) select id, id, '[]', 'accepted', now() ${TWINS};
  insert into ratings select id, id, substr(email, 6, 1)::int, now() ${TWINS};
  insert into moderation_cases (id, trade_id, opened_at) values (${STAR}, ${id(`'twin+2'`)}, now());
  insert into flags select ${STAR}, id, 'spam' ${TWINS}`

test('the first release’s +tag accounts become one person', async () => {
  const dataDir = await blankDataDir(temporaryFolder())
  const db = await openDataDir(dataDir)
  onTestFinished(() => db.close().then(() => removeFolder(dataDir)))
  const [first, ...later] = readdirSync(MIGRATIONS_DIR)
    .filter((name) => name.endsWith('.sql'))
    .map((name) => readFileSync(join(MIGRATIONS_DIR, name), 'utf8'))
  for (const script of [first, FIRST_RELEASE_ROWS, ...later]) await db.exec(script)
  const rowsOf = async (query) => (await db.query(query, [], { rowMode: 'array' })).rows
  const ofTwin = (columns, table) =>
    rowsOf(`select ${columns} from ${table} where person_id = (select person_of('twin@example.com')) order by 1`)

  expect(await ofTwin('username_key', 'username_history')).toEqual([['twin']])
  expect(await ofTwin('trades_posted, boosts_used', 'daily_counters')).toEqual([[6, 2]])
  expect(await ofTwin(`blocker_id = ${STAR}`, 'blocks')).toEqual([[true]])
  expect(await ofTwin('is_repeat', 'scam_reports')).toEqual([[false], [true]])
  expect(await ofTwin('reason', 'flags')).toEqual([['spam']])
  expect(await ofTwin('stars', 'partner_ratings')).toEqual([[5]])
  expect(await rowsOf(`select rating_sum, rating_count from users where id = ${STAR}`)).toEqual([[6, 2]])
  expect(await rowsOf(`select kind, lines, person_id = person_of('star@example.com') from moderation_cases`)).toEqual([
    ['trade', [{ text: 'A note', role: 'reported' }], true],
  ])
})
