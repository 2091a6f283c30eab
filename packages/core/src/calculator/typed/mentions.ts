import type { Catalogue } from '../../catalogue/item'
import { phrasesOf, type Phrase } from './phrases'
import type { Token, TokenOf } from './tokens'

type Modifier = TokenOf<'form'> | TokenOf<'count'>

/** One item as it was typed: its words, with the forms and counts around them. */
export interface Mention extends Phrase {
  modifiers: Modifier[]
  /** Forms that stand between this item and another, and could belong to either. */
  doubtful: Modifier[]
}

const isModifier = (token: Token): token is Modifier => token.type === 'form' || token.type === 'count'
const has = (modifiers: Modifier[], type: Modifier['type']): boolean => modifiers.some((modifier) => modifier.type === type)
const takesForm = ({ item, tokens }: Mention): boolean => (item ? item.category === 'pet' : tokens[0]?.type !== 'adds')
const isWrittenAfter = (modifier: Modifier): boolean =>
  modifier.bracketed || (modifier.type === 'count' && modifier.style === 'after')
const mentionOf = (phrase: Phrase, modifiers: Modifier[] = []): Mention => ({ ...phrase, modifiers, doubtful: [] })

const groupBy = <T>(list: T[], together: (before: T, next: T) => boolean): T[][] => {
  const groups: T[][] = []
  for (const [at, entry] of list.entries()) {
    if (at > 0 && together(list[at - 1]!, entry)) groups.at(-1)!.push(entry)
    else groups.push([entry])
  }
  return groups
}

/**
 * How many of the modifiers between two items belong to the first, or null if that cannot be told.
 * `trailing` is what follows the last item, which shows whether this trader writes forms and counts after names.
 */
const cutBetween = (first: Mention, between: Modifier[], second: Mention, trailing: Modifier[]): number | null => {
  const follows = (modifier: Modifier): boolean =>
    modifier.bracketed ||
    (modifier.type === 'count' && !has(first.modifiers, 'count') && (modifier.style === 'after' || has(trailing, 'count')))
  const least = between.map(follows).lastIndexOf(true) + 1
  const count = between.findIndex((modifier, at) => at >= least && modifier.type === 'count')
  if (count >= 0) return count

  if (least === between.length || !takesForm(first) || has([...first.modifiers, ...between.slice(0, least)], 'form')) return least
  if (!takesForm(second) || has(trailing, 'form')) return between.length
  return ['neon', 'mega'].includes(between[least]!.keys[0]!) || least > 0 ? least : null
}

const shareOut = (first: Mention, between: Modifier[], second: Mention, trailing: Modifier[]): void => {
  const [lead, ...rest] = between
  if (lead?.keys[0] === 'n' && !lead.bracketed && !rest.some(isWrittenAfter)) {
    // "owl n crow" is as likely "and" as Neon.
    if (takesForm(first) && !has(first.modifiers, 'form')) first.doubtful.push(lead)
    if (takesForm(second) && rest.length === 0) second.doubtful.push(lead)
    second.modifiers.push(...rest)
    return
  }
  const cut = cutBetween(first, between, second, trailing)
  if (cut === null) for (const { doubtful } of [first, second]) doubtful.push(...between)
  else {
    first.modifiers.push(...between.slice(0, cut))
    second.modifiers.push(...between.slice(cut))
  }
}

/** The items in a stretch of text that holds no comma or other break. */
const mentionsIn = (tokens: Token[], catalogue: Catalogue): Mention[] => {
  const kindOf = (token: Token): string => (isModifier(token) ? 'modifier' : token.type === 'adds' ? 'adds' : 'name')
  const runs = groupBy(tokens, (a, b) => kindOf(a) === kindOf(b))
  const trailing = runs.at(-1)!.filter(isModifier)
  const mentions: Mention[] = []
  let pending: Modifier[] = []

  for (const run of runs) {
    if (run.every(isModifier)) {
      pending = run
      continue
    }
    const phrases = run[0]!.type === 'adds' ? [{ tokens: run, item: null, plural: false }] : phrasesOf(run, catalogue)
    for (const mention of phrases.map((phrase) => mentionOf(phrase))) {
      const before = mentions.at(-1)
      if (before) shareOut(before, pending, mention, trailing)
      else mention.modifiers.push(...pending)
      mentions.push(mention)
      pending = []
    }
  }
  if (mentions.length === 0) return [mentionOf({ tokens: [], item: null, plural: false }, pending)]
  mentions.at(-1)!.modifiers.push(...pending)
  return mentions
}

/** In "I add a ride pot" the word is a verb, and no item. */
const isVerb = (token: Token, next: Token | undefined): boolean =>
  token.keys.join() === 'add' && (next?.type === 'name' || next?.type === 'form' || next?.type === 'count')

/** "owl + 2" may be two adds, and "owl + ride" a potion. */
const isUnclearAlone = (modifier: Modifier): boolean =>
  !modifier.bracketed && (modifier.type === 'count' ? modifier.style !== 'after' : ['fly', 'ride'].includes(modifier.keys[0]!))

export const mentionsOf = (section: Token[], catalogue: Catalogue): Mention[] => {
  const breaks = new Set(section.filter((token, at) => token.type === 'break' || isVerb(token, section[at + 1])))
  const stretches = groupBy(section, (a, b) => !breaks.has(a) && !breaks.has(b)).filter(([first]) => !breaks.has(first!))

  const mentions: Mention[] = []
  const followsWith = (token: Token): boolean => token.type === 'form' && section[section.indexOf(token) - 1]?.keys[0] === 'with'
  for (const mention of stretches.flatMap((stretch) => mentionsIn(stretch, catalogue))) {
    // "owl - nfr", "owl, x2" and "owl with ride" go on about the item before.
    const before = mentions.at(-1)
    const continues = before && mention.tokens.length === 0 && mention.modifiers.every(({ type }) => !has(before.modifiers, type))
    if (continues && (followsWith(mention.modifiers[0]!) || !mention.modifiers.some(isUnclearAlone)))
      before.modifiers.push(...mention.modifiers)
    else mentions.push(mention)
  }
  return mentions
}
