import { TALK } from './groups'
import { beside, CONTENT, holds, isOne, LABELS, NEW_LINES, type PartType, type Token } from './parts'

const WORDS = ['4', 'x', 'to', 'into', 'v']
const MARKS: PartType[][] = [['slash', 'bar'], ['paragraph'], NEW_LINES]

/** What parts the sides when no label or "for" does, provided that it stands only once: "owl 4 crow", "owl / crow", two lines. */
export const weakPivotIn = (tokens: Token[]): Token | undefined => {
  const isItem = (token: Token): boolean => isOne(token, ['name', 'form', 'count'])
  const [first, last] = [tokens.findIndex(isItem), tokens.findLastIndex(isItem)]
  const between = tokens.slice(first + 1, Math.max(last, 0))
  const besides = (token: Token): (Token | undefined)[] => [-1, 1].map((step) => tokens[tokens.indexOf(token) + step])

  const words = WORDS.map((word) =>
    between.filter(
      (token, at) =>
        token.keys.join() === word &&
        !token.bracketed &&
        between[at - 1]?.keys.join() !== word &&
        besides(token).every((other) => isOne(other, CONTENT))
    )
  )
  // After "lf" or "Me:", a slash or a new line only carries on the list.
  const isList =
    holds(between, TALK) || holds(beside(tokens, first, -1, ['ask', 'stop', 'remark']), [...LABELS, 'plus', 'number'])
  const marks = isList ? [] : MARKS.map((types) => between.filter((token) => isOne(token, types)))
  const [found] = [...words, ...marks].find(({ length }) => length === 1) ?? []
  return found && !besides(found).some((other) => isOne(other, ['plus', 'comma', 'or'])) ? found : undefined
}
