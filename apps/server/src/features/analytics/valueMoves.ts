import { DAY_MS, FORMS, type Catalogue, type FormValues, type Item } from '@pet-trade/core'
import type { Analytics, Mover } from '@pet-trade/core/api/analytics'
import { and, desc, eq, lte } from 'drizzle-orm'
import type { Context } from '#server/context'
import { itemValues, valuePoints } from '#server/db/schema/catalogue'

const MOVERS_SHOWN = 5

type Movers = Pick<Analytics, 'risers' | 'fallers'>

const sizeOf = ({ from, to }: Mover): number => Math.abs(to - from) / from
const largestFirst = (a: Mover, b: Mover): number => sizeOf(b) - sizeOf(a) || b.to - a.to

/** An item is listed once, by the form that moved most. */
const largestMoveOf = ({ id, values, weekAgoValues }: Item): Mover[] =>
  FORMS.flatMap((form) => {
    const [from, to] = [weekAgoValues[form], values[form]]
    return from && to !== undefined && to !== from ? [{ itemId: id, form, from, to }] : []
  })
    .sort(largestFirst)
    .slice(0, 1)

const known = new WeakMap<Catalogue, Movers>()

/** The values that moved most in seven days, as a share of what they were. */
export const moversOf = (catalogue: Catalogue): Movers => {
  if (!known.has(catalogue)) {
    const moves = catalogue.items.flatMap(largestMoveOf).sort(largestFirst)
    known.set(catalogue, {
      risers: moves.filter(({ from, to }) => to > from).slice(0, MOVERS_SHOWN),
      fallers: moves.filter(({ from, to }) => to < from).slice(0, MOVERS_SHOWN),
    })
  }
  return known.get(catalogue)!
}

export const dayAgoValuesOf = async ({ db, clock }: Context, itemId: string): Promise<FormValues> => {
  const dayAgo = new Date(clock.now().getTime() - DAY_MS)
  const inForce = db
    .select({ value: valuePoints.value })
    .from(valuePoints)
    .where(and(eq(valuePoints.itemId, itemId), eq(valuePoints.form, itemValues.form), lte(valuePoints.recordedAt, dayAgo)))
    .orderBy(desc(valuePoints.recordedAt))
    .limit(1)
    .as('in_force')
  const points = await db
    .select({ form: itemValues.form, value: inForce.value })
    .from(itemValues)
    .crossJoinLateral(inForce)
    .where(eq(itemValues.itemId, itemId))
  return Object.fromEntries(points.map(({ form, value }) => [form, value]))
}
