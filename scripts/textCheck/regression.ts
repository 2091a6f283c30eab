import { worstStretchOf, type Weights } from '../../packages/core/src/safety/text/model'
import type { Dice } from '../sample/dice'

/** The score at which a line is as likely unsafe as not. */
const EVEN_ODDS = 4
const PASSES = 8
const STEP = 0.045
/** Keeps the model's file small and quick to load. */
const MAX_CLUES = 35_000

export interface Example {
  /** The clues of each word. */
  clues: string[][]
  isMatch: boolean
}

const wholeOf: typeof worstStretchOf = (scores) => ({
  start: 0,
  end: scores.length,
  score: scores.reduce((sum, own) => sum + own, 0),
})

/** Logistic regression on each example's worst stretch, by AdaGrad. */
export const fitWeights = (examples: Iterable<Example>, dice: Dice): Weights => {
  const ids = new Map<string, number>()
  const idOf = (clue: string): number => ids.get(clue) ?? ids.set(clue, ids.size).size - 1
  const rows = Array.from(examples, ({ clues, isMatch }) => ({ words: clues.map((own) => own.map(idOf)), isMatch }))
  const weights = new Float64Array(ids.size)
  const squares = new Float64Array(ids.size).fill(1)

  const learn = (passes: number, stretchOf: typeof worstStretchOf): void => {
    for (let step = 0; step < passes * rows.length; step++) {
      const { words, isMatch } = dice.pick(rows)
      const { start, end, score } = stretchOf(words.map((own) => own.reduce((sum, id) => sum + weights[id]!, 0)))
      const error = 1 / (1 + Math.exp(EVEN_ODDS - score)) - Number(isMatch)
      for (const own of words.slice(start, end))
        for (const id of own) weights[id]! -= (STEP * error) / Math.sqrt((squares[id]! += error ** 2))
    }
  }

  // Until some weights are known, no stretch is worse than another.
  learn(0.2, wholeOf)
  learn(PASSES, worstStretchOf)
  const strongest = [...ids].sort(([, a], [, b]) => Math.abs(weights[b]!) - Math.abs(weights[a]!)).slice(0, MAX_CLUES)
  const kept = new Set(strongest.map(([, id]) => id))
  for (const row of rows) row.words = row.words.map((own) => own.filter((id) => kept.has(id)))
  learn(PASSES, worstStretchOf)
  return Object.fromEntries(strongest.map(([clue, id]) => [clue, Number(weights[id]!.toFixed(2))]))
}
