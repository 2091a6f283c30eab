import { formOf, formsOf, type Catalogue, type TradeLine, type TradeStatus } from '@pet-trade/core'
import type { Viewer } from '#features/players'
import type { TradeRow } from '#server/db/schema/trades'
import { invalid, notFound, Refusal } from '#server/http/errors'

export const requireRealItems = (field: string, lines: TradeLine[], catalogue: Catalogue): void =>
  lines.forEach((line, index) => {
    const item = catalogue.byId.get(line.itemId)
    if (!item) throw invalid(`${field}.${index}.itemId`, `There is no item "${line.itemId}".`)
    if (item.isRetired) throw new Refusal(409, 'item_retired', `${item.name} is no longer listed. Take it out and try again.`)
    if (!formsOf(item).includes(formOf(line)))
      throw invalid(`${field}.${index}`, `${item.name} is not a pet, so it cannot be Neon, Mega, Fly or Ride.`)
  })

/** A hidden trade exists only for its owner and the moderators. */
export const requireVisible = (status: TradeStatus, ownerId: string, viewer: Viewer | null): void => {
  if (status === 'hidden' && viewer?.id !== ownerId && !viewer?.isModerator) throw notFound('trade')
}

export const requireOwner = (trade: TradeRow, viewer: Viewer): void => {
  if (trade.ownerId !== viewer.id) throw new Refusal(403, 'not_yours', 'Only the player who posted this trade can do that.')
}

const STATUS_REASONS: Record<TradeStatus, string> = {
  open: 'This trade has no accepted offer.',
  pending: 'An offer on this trade has already been accepted.',
  completed: 'This trade is already completed.',
  closed: 'This trade is closed.',
  hidden: 'A moderator has hidden this trade.',
}

export const wrongStatus = (status: TradeStatus): Refusal => new Refusal(409, `trade_${status}`, STATUS_REASONS[status])

export const requireStatus = ({ status }: TradeRow, ...allowed: TradeStatus[]): void => {
  if (!allowed.includes(status)) throw wrongStatus(status)
}

/** Answering with the first request's id would drop what the second one holds. */
export const keyReused = (): Refusal =>
  new Refusal(409, 'key_reused', 'Idempotency-Key: That key was already used for something else.')
