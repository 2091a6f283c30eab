import { trades } from '../../apps/server/src/db/schema/trades'
import { startTestServer } from '../../apps/server/src/testing/testServer'
import { sampleSettings } from '../sample/fill'
import { callerOf, FREE_EMAIL, PRO_EMAIL, signInAs } from '../sample/stage'

/** Starts a server on a folder with the demo's data, where the Pro trader also moderates. */
export const openSampleWorld = async (dataDir, more) => {
  const settings = { ...sampleSettings(dataDir), MODERATOR_EMAILS: PRO_EMAIL, ...more }
  const server = await startTestServer(settings, { clock: { now: () => new Date() } })
  const signIn = async (email) => {
    const as = { token: await signInAs(callerOf(server.url), email) }
    return { ...(await server.call('GET /me', { as })).body, ...as }
  }
  const [pro, free] = [await signIn(PRO_EMAIL), await signIn(FREE_EMAIL)]
  const posted = (await server.db.select().from(trades)).sort((one, other) => other.createdAt - one.createdAt)
  const tradeOf = (owner, wanted) => posted.find(({ ownerId, status }) => ownerId === owner.id && status === wanted).id
  const { pets } = (await server.call('GET /pets', { as: pro })).body
  return { server, pro, free, tradeOf, petId: pets[0].id }
}
