import { DAY_MS } from '@pet-trade/core'
import type { Context } from '../../apps/server/src/context'
import type { Dice } from './dice'

export interface Player {
  id: string
  token: string
}

/** What the sample data is made with: the real server, and a list of steps to play on it in order of time. */
export interface Stage {
  context: Context
  dice: Dice
  /** The real time, in epoch milliseconds. */
  now: number
  /** `call(player, 'POST /trades', body)`. Throws on a refusal. */
  call: <Reply = { id: string }>(as: Player | null, route: string, body?: object) => Promise<Reply>
  /** Plans a step for `agoMs` before now. A step that would fall in the future is dropped. */
  at: (agoMs: number, step: () => Promise<unknown>) => void
}

/** Throws on a refusal. */
export const requestOf = async (url: string, as: Player | null, route: string, body?: object): Promise<Response> => {
  const [method, path] = route.split(' ')
  const isJson = body && !(body instanceof FormData)
  const response = await fetch(`${url}/api${path}`, {
    method,
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    headers: { ...(as && { authorization: `Bearer ${as.token}` }), ...(isJson && { 'content-type': 'application/json' }) },
  })
  if (!response.ok) throw new Error(`${route} failed: ${await response.text()}`)
  return response
}

export const callerOf =
  (url: string): Stage['call'] =>
  async (as, route, body) =>
    (await requestOf(url, as, route, body)).json()

/** Returns the session's token. */
export const signInAs = async (call: Stage['call'], email: string): Promise<string> => {
  const { localCode } = await call<{ localCode: string }>(null, 'POST /auth/email', { email })
  return (await call<Player>(null, 'POST /auth/email', { email, code: localCode })).token
}

export const PRO_EMAIL = 'pro@example.com'
export const FREE_EMAIL = 'free@example.com'
export const CHILD_EMAIL = 'child@example.com'
export const MODERATOR_EMAIL = 'moderator@example.com'

const OTHER_TRADERS = 18
const OTHER_PROS = 3

export interface Cast {
  pro: Player
  free: Player
  child: Player
  moderator: Player
  /** The first few are Pro. */
  others: Player[]
  otherPros: Player[]
  scammer: Player
  newcomer: Player
}

export const SCAMMER_USERNAME = 'sample_scammer'

/** Each player is filled in when their sign-up is played. */
export const planCast = ({ call, at, now }: Stage): Cast => {
  const signUp = (
    email: string,
    displayName: string,
    gameUsername: string,
    { isPro = false, daysAgo = 20, age = 20 } = {}
  ): Player => {
    const player = { id: '', token: '' }
    at(daysAgo * DAY_MS, async () => {
      player.token = await signInAs(call, email)
      if (isPro) await call(player, 'POST /billing/verify', { store: 'local', productId: 'pro_yearly' })
      const bio = isPro ? 'A made-up trader who collects dragons.' : undefined
      const birthMonth = `${new Date(now).getUTCFullYear() - age}-01`
      player.id = (await call(player, 'PUT /me', { displayName, gameUsername, bio, birthMonth })).id
    })
    return player
  }
  const trader = (number: number, isPro: boolean, email = `trader${number}@example.com`): Player =>
    signUp(email, `Sample Trader ${number}`, `sample_trader${number}`, { isPro })

  const others = Array.from({ length: OTHER_TRADERS }, (_, index) => trader(index + 3, index < OTHER_PROS))
  return {
    pro: trader(1, true, PRO_EMAIL),
    free: trader(2, false, FREE_EMAIL),
    child: signUp(CHILD_EMAIL, 'Sample Owl Fan', 'sample_owlfan', { age: 10 }),
    moderator: signUp(MODERATOR_EMAIL, 'Sample Moderator', 'sample_moderator'),
    others,
    otherPros: others.slice(0, OTHER_PROS),
    scammer: signUp('scammer@example.com', 'Sample Scammer', SCAMMER_USERNAME),
    newcomer: signUp('newcomer@example.com', 'Sample Newcomer', 'sample_newcomer', { daysAgo: 1 }),
  }
}
