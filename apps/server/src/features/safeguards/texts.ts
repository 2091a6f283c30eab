import { CHILD_UNDER_AGE, findUnsafeText, isChildAt, type UnsafeKind } from '@pet-trade/core'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import { invalid, Refusal } from '#server/http/errors'
import { announce } from '#server/plumbing/events'

const REASONS: Record<UnsafeKind, string> = {
  contact: 'Links, phone numbers, e-mail addresses and other apps are not allowed here.',
  personal: 'Ages, schools, homes, real names and passwords stay private here.',
  pictures: 'Asking for pictures is not allowed here.',
  secrecy: 'Asking someone to keep a secret is not allowed here.',
  sexual: 'That kind of talk is not allowed here.',
  // The words may be about the writer.
  abuse: 'Hurtful words are not allowed here. If you feel sad or unsafe, please tell an adult you trust.',
  swearing: 'Rude words are not allowed here.',
  reserved: 'Names that look like staff or a deleted account are not allowed.',
}

interface Check {
  /** The field of a form that the refusal names. A message has none. */
  field?: string
  find?: typeof findUnsafeText
}

/** The gate for every text that another player can read. Call it outside a transaction, so that a refusal stays on record. */
export const requireSafeText = async (
  context: Context,
  player: Viewer,
  text: string,
  { field, find = findUnsafeText }: Check = {}
): Promise<void> => {
  const found = find(text)
  if (!found) return
  await announce(context, 'textRefused', { ...found, player, text })
  const message = `Take out “${found.words}”. ${REASONS[found.kind]}`
  throw field ? invalid(field, message) : new Refusal(400, found.kind === 'contact' ? 'contact_details' : 'unsafe_text', message)
}

/** Refuses a child what only older players have. */
export const requireOldEnough = (player: Pick<Viewer, 'childUntil'>, what: 'note' | 'bio' | 'picture', now: Date): void => {
  if (!player.childUntil) throw new Refusal(403, 'no_age', `Give your month of birth before you add a ${what}.`)
  if (isChildAt(player, now)) throw new Refusal(403, 'too_young', `You can add a ${what} once you are ${CHILD_UNDER_AGE}.`)
}
