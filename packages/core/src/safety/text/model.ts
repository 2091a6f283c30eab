import { cluesOf, viewsOf } from './clues'
import type { Finding, Span, UnsafeKind } from './kinds'
import type { Word } from './words'

export type Weights = Record<string, number>

/** Made by scripts/textCheck. */
export interface Model {
  /** How much each clue speaks for refusing. */
  clues: Weights
  /** How much each word or class speaks for each kind. */
  kinds: Partial<Record<UnsafeKind, Weights>>
}

/** These were chosen on lines that the model had not seen. */
export const REFUSED_FROM = 4.4
/** A name is too short to give its words a setting, as in "DeathStar". */
export const NAME_REFUSED_FROM = 5.5
export const SURE_FROM = 8

const sumOf = (keys: string[], weights: Weights): number =>
  keys.reduce((sum, key) => sum + (Object.hasOwn(weights, key) ? weights[key]! : 0), 0)

/** The run of words whose scores add up to most. Harmless words around it cannot water it down. */
export const worstStretchOf = (scores: number[]): Span & { score: number } => {
  let worst = { start: 0, end: 0, score: -Infinity }
  let [start, score] = [0, 0]
  scores.forEach((own, at) => {
    if (score <= 0) [start, score] = [at, 0]
    score += own
    if (score > worst.score && own !== 0) worst = { start, end: at + 1, score }
  })
  return worst
}

/** The least safe stretch of some words. */
export const judge = (words: Word[], model: Model): (Finding & { score: number }) | null => {
  const { start, end, score } = worstStretchOf(cluesOf(words).map((clues) => sumOf(clues, model.clues)))
  if (start === end) return null
  const views = words.slice(start, end).flatMap(viewsOf)
  const [kind] = Object.entries(model.kinds).sort(([, a], [, b]) => sumOf(views, b) - sumOf(views, a))[0]!
  return { kind: kind as UnsafeKind, start: words[start]!.start, end: words[end - 1]!.end, score }
}
