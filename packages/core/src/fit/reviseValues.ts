import type { Catalogue, FormValues } from '../catalogue/item'
import type { Form } from '../values/forms'
import type { FitLine, FitTrade } from './balance'
import { roundToEvidence } from './rounding'

/** A value moves only as far as this many more pairs of players pull it than hold it back. Fewer than ten accounts never can. */
export const PAIRS_TO_MOVE = 5
/** Only the newest pairs have a say. */
const MAX_PAIRS = 40
/** A small add says nothing of its own worth. */
const MIN_SHARE_OF_SIDE = 0.25
/** Where the middle votes lie further apart than this, players do not agree on a value. */
const MAX_TIMES_APART = 1.5
const ROUNDS = 12

export interface PlayersTrade extends FitTrade {
  players: readonly [string, string]
}

/** One form of one item. Its value is NaN while it is not listed. */
interface Good {
  item: string
  form: Form
  value: number
  isEstimate: boolean
  sales: { players: PlayersTrade['players']; quantity: number; beside: Stack[]; against: Stack[] }[]
}
type Stack = [good: Good, quantity: number]

const worthOf = (stacks: Stack[]): number => stacks.reduce((sum, [{ value }, quantity]) => sum + value * quantity, 0)

/** Each good with its sales, newest first. */
const goodsIn = (trades: readonly PlayersTrade[], { byId }: Catalogue): Good[] => {
  const goods = new Map<string, Good>()
  const stacked = (lines: readonly FitLine[]): Stack[] => {
    const stacks = new Map<Good, number>()
    for (const [quantity, form, item] of lines) {
      const { values, estimatedForms = [] } = byId.get(item) ?? {}
      const key = `${item}:${form}`
      const good = goods.get(key) ?? {
        item,
        form,
        value: values?.[form] ?? NaN,
        isEstimate: estimatedForms.includes(form),
        sales: [],
      }
      goods.set(key, good)
      stacks.set(good, (stacks.get(good) ?? 0) + quantity)
    }
    return [...stacks]
  }
  for (const { players, give, get } of [...trades].sort((a, b) => b.at - a.at)) {
    const sides = [stacked(give), stacked(get)]
    sides.forEach((side, index) => {
      const against = sides[1 - index]!
      for (const [good, quantity] of side) {
        const beside = side.filter(([other]) => other !== good)
        if (against.every(([other]) => other !== good)) good.sales.push({ players, quantity, beside, against })
      }
    })
  }
  return [...goods.values()]
}

/** What the good would have to be worth to balance each sale, lowest first. No player has a part in two of them. */
const votesFor = ({ value, sales }: Good): number[] => {
  const [voters, votes] = [new Set<string>(), [] as number[]]
  for (const { players, quantity, beside, against } of sales) {
    if (votes.length === MAX_PAIRS) break
    if (players.some((player) => voters.has(player))) continue
    const rest = worthOf(beside)
    const vote = Math.max((worthOf(against) - rest) / quantity, 1)
    const worth = (value || vote) * quantity
    if (Number.isNaN(vote) || worth < MIN_SHARE_OF_SIDE * (worth + rest)) continue
    players.forEach((player) => voters.add(player))
    votes.push(vote)
  }
  return votes.sort((a, b) => a - b)
}

/** The value nearest to the present one that the players agree with, if they agree. */
const agreedValueOf = (good: Good): number | undefined => {
  const votes = votesFor(good)
  const needed = Math.ceil((votes.length + PAIRS_TO_MOVE) / 2)
  if (votes.length < needed) return undefined
  const [least, most] = [votes[votes.length - needed]!, votes[needed - 1]!]
  if (most > least * MAX_TIMES_APART) return undefined
  return Math.min(Math.max(good.value || Math.sqrt(least * most), least), most)
}

/** For how many other goods it is traded by so many players that no small ring can add to the count. */
const usualSwapsOf = ({ sales }: Good): number => {
  const traders = new Map<Good, Set<string>>()
  for (const { players, against } of sales) {
    for (const [other] of against) traders.set(other, (traders.get(other) ?? new Set<string>()).add(players[0]).add(players[1]))
  }
  return [...traders.values()].filter(({ size }) => size >= 2 * PAIRS_TO_MOVE).length
}

/** Of two goods that disagree, the first gives way: the one that is swapped for more others, or else the estimate. */
const inOrderOfGivingWay = (goods: Good[]): Good[] =>
  goods
    .map((good) => ({ good, rank: 2 * usualSwapsOf(good) + Number(good.isEstimate), key: `${good.item}:${good.form}` }))
    .sort((a, b) => b.rank - a.rank || (a.key < b.key ? -1 : 1))
    .map(({ good }) => good)

/**
 * The catalogue's values, corrected by its own players' trades: only those that enough different players support.
 * These players can make up trades at will, so they vote. In a least-squares fit, one false trade between two groups of
 * items that are otherwise never traded for each other would shift a whole group.
 */
export const reviseValues = (trades: readonly PlayersTrade[], catalogue: Catalogue): Map<string, FormValues> => {
  const goods = inOrderOfGivingWay(goodsIn(trades, catalogue))
  for (let round = 0; round < ROUNDS; round++) for (const good of goods) good.value = agreedValueOf(good) ?? good.value

  const revised = new Map<string, FormValues>()
  for (const { item, form, value } of goods.filter(agreedValueOf)) {
    const isSame = value === catalogue.byId.get(item)?.values[form]
    revised.set(item, { ...revised.get(item), [form]: isSame ? value : roundToEvidence(value, Infinity) })
  }
  return revised
}
