import type { KnownNames } from './knownNames'
import { beside, holds, isOne, MODIFIERS, NEW_LINES, OWNERS, WORDING, type PartType, type Token } from './parts'
import { joinsForms, SENSES, type Place, type Sense } from './senses'

const ARTICLES: PartType[] = ['glue', 'describing']
const BEFORE_NAMES: PartType[] = [...ARTICLES, ...MODIFIERS, ...OWNERS]
const MAX_SPEAKER_WORDS = 3
const MAX_LOOK_AHEAD = 12

const firstPast = (tokens: Token[], at: number, skipped: PartType[]): Token | undefined =>
  tokens.slice(at + 1, at + MAX_LOOK_AHEAD).find((token) => !isOne(token, skipped) && token.keys[0] !== 'another')

/** Unknown words that head a line are somebody's name. */
const withSpeakers = (tokens: Token[]): Token[] => {
  const speakers = new Set(
    tokens.flatMap((token, at) => {
      const heading = token.type === 'colon' ? beside(tokens, at, -1, NEW_LINES) : []
      const isName = holds(heading, ['other']) || (holds(heading, ['they']) && holds(heading, ['count']))
      return isName && heading.length <= MAX_SPEAKER_WORDS && !holds(heading, ['name', 'form', 'colon']) ? heading : []
    })
  )
  return tokens.map((token) => (speakers.has(token) ? { ...token, type: 'speaker' } : token))
}

/** Gives each word of several senses the one that its neighbours call for, and takes out the articles and the like. */
export const inContext = (tokens: Token[], names: KnownNames): Token[] => {
  const keys = tokens.map((token) => token.keys.join(' '))
  const says = (key: string): boolean => keys.includes(key)
  const read: Token[] = []
  let isDefinite = false

  for (const [at, token] of tokens.entries()) {
    const [key, before, after] = [keys[at]!, tokens[at - 1], tokens[at + 1]]
    const leadsItem = isOne(firstPast(tokens, at, BEFORE_NAMES), [...WORDING, 'vague', 'adds'])
    const place: Place = { token, key, before, after, next: firstPast(tokens, at, ARTICLES), leadsItem, tokens, at, names, says }
    const sense = SENSES.reduce<ReturnType<Sense>>((found, senseOf) => found || senseOf(place), false)
    const sensed = { ...token, ...(typeof sense === 'string' ? { type: sense } : sense), isDefinite } as Token

    const isGlue = sensed.type === 'glue' || joinsForms(tokens, at)
    isDefinite = isGlue && (isDefinite || ['the', 'that', 'this'].includes(key))
    // "2 of my owls" is "my 2 owls".
    const isCounted = isOne(sensed, OWNERS) && read.at(-1)?.type === 'count' && ['of', 'both'].includes(before!.keys[0]!)
    if (!isGlue) read.splice(read.length - Number(isCounted), 0, sensed)
  }
  return withSpeakers(read)
}
