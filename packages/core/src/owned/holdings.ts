import type { Pet } from '../growth/pet'
import { lineOf, type TradeLine } from '../trades/lines'
import { stackKeyOf, type OwnedStack } from './stacks'

export interface TrackedItem extends Pick<Pet, 'itemId' | 'form' | 'nickname' | 'stage'> {
  /** Kept for a Neon or a Mega, and so never offered. */
  isHeld: boolean
}

/** All that the player has of one item in one form. */
export interface Holding extends OwnedStack {
  pets: TrackedItem[]
  /** Those of its pets, joined. */
  nickname: string | null
}

/** A pet that is both listed and tracked counts once. */
export const holdingsOf = (listed: OwnedStack[], tracked: TrackedItem[]): Holding[] => {
  const byKey = new Map(listed.map((stack): [string, Holding] => [stackKeyOf(stack), { ...stack, pets: [], nickname: null }]))
  for (const pet of tracked) {
    const { itemId, form, nickname } = pet
    const holding = byKey.get(stackKeyOf(pet)) ?? { itemId, form, qty: 0, isLocked: false, pets: [], nickname: null }
    holding.qty = Math.max(holding.qty, holding.pets.push(pet))
    if (nickname) holding.nickname = holding.nickname ? `${holding.nickname}, ${nickname}` : nickname
    byKey.set(stackKeyOf(pet), holding)
  }
  return [...byKey.values()]
}

/** What may be offered: nothing that is locked or held. */
export const spareLinesOf = (holdings: Holding[]): TradeLine[] =>
  holdings
    .filter(({ isLocked }) => !isLocked)
    .map(({ itemId, form, qty, pets }) => lineOf(itemId, form, qty - pets.filter(({ isHeld }) => isHeld).length))
    .filter(({ qty }) => qty > 0)
