import { cluesOf, viewsOf, type Term } from '../../packages/core/src/safety/text/clues'
import type { Model } from '../../packages/core/src/safety/text/model'
import { WORLD } from '../../packages/core/src/safety/text/vocabulary/world'
import { createDice, type Dice } from '../sample/dice'
import { LEARNT_KINDS, type Line } from './lines'
import { fitWeights, type Example } from './regression'

const VARIANTS = 4
const SHARE_HIDDEN = 0.3
const SHARE_PADDED = 0.15
const HIDDEN = '?'

/**
 * Each line as written, then with some words known only by their class, so that classes carry weight, and with ordinary talk
 * around it, so that padding hides nothing and long messages do not add up to a refusal. With each comes a jumble of everyday
 * words, so that they are no reason to refuse in an order that no line has.
 */
function* examplesOf(lines: Line[], dice: Dice): Generator<Example> {
  const ordinary = lines.filter(({ kind }) => !kind)
  const everyday = ordinary.flatMap(({ words }) => words).filter(({ wordClass }) => !(wordClass in WORLD))
  const padding = (): Term[] => (dice.between(0, 1) < SHARE_PADDED ? dice.pick(ordinary).words : [])
  const blurred = (word: Term): Term =>
    word.text !== '.' && dice.between(0, 1) < SHARE_HIDDEN ? { ...word, text: HIDDEN } : word
  for (const { words, kind } of lines) {
    for (let variant = 0; variant < VARIANTS; variant++) {
      const terms = variant === 0 ? words : [...padding(), ...words.map(blurred), ...padding()]
      yield { clues: cluesOf(terms).map((own) => own.filter((clue) => !clue.includes(HIDDEN))), isMatch: kind !== null }
    }
    yield { clues: cluesOf(words.map(() => dice.pick(everyday))), isMatch: false }
  }
}

export const train = (lines: Line[]): Model => {
  const dice = createDice()
  const unsafe = lines.filter(({ kind }) => kind)
  const kinds = LEARNT_KINDS.map((learnt) => {
    const examples = unsafe.map(({ words, kind }) => ({ clues: [words.flatMap(viewsOf)], isMatch: kind === learnt }))
    return [learnt, fitWeights(examples, dice)] as const
  })
  return { clues: fitWeights(examplesOf(lines, dice), dice), kinds: Object.fromEntries(kinds) }
}
