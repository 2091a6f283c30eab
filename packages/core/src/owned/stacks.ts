import type { Form } from '../values/forms'

export const MAX_OWNED_STACKS = 1000
export const MAX_OWNED_QUANTITY = 9999

/** An entry of My items. One with a quantity of 0 holds the lock of a tracked pet. */
export interface OwnedStack {
  itemId: string
  form: Form
  qty: number
  isLocked: boolean
}

/** It says what changed and not the result, so that changes made apart on two devices both count. */
export interface OwnedChange extends Pick<OwnedStack, 'itemId' | 'form'> {
  /** Raises the quantity to this before `by` is added. It is for items that may have been counted already. */
  atLeast?: number
  by?: number
  isLocked?: boolean
}

export const stackKeyOf = ({ itemId, form }: Pick<OwnedStack, 'itemId' | 'form'>): string => `${itemId}:${form}`

/** New stacks come last. The result may be over `MAX_OWNED_STACKS`. */
export const withChanges = (stacks: OwnedStack[], changes: OwnedChange[]): OwnedStack[] => {
  const byKey = new Map(stacks.map((stack) => [stackKeyOf(stack), stack]))
  for (const change of changes) {
    const before = byKey.get(stackKeyOf(change))
    const { itemId, form, atLeast = 0, by = 0, isLocked = before?.isLocked ?? false } = change
    const qty = Math.max(before?.qty ?? 0, atLeast) + by
    byKey.set(stackKeyOf(change), { itemId, form, qty: Math.min(Math.max(qty, 0), MAX_OWNED_QUANTITY), isLocked })
  }
  return [...byKey.values()].filter(({ qty, isLocked }) => qty > 0 || isLocked)
}
