import type { Catalogue } from '../../catalogue/item'
import { CONTENT, groupBy, isModifier, isOne, type Mention, type Modifier, type Part, type Token } from './parts'
import { phrasesOf } from './phrases'

export const has = (modifiers: Modifier[], type: Modifier['type']): boolean =>
  modifiers.some((modifier) => modifier.type === type)

export const takesForm = ({ items, tokens }: Mention): boolean =>
  items.length > 0 ? items.some(({ category }) => category === 'pet') : tokens[0]!.type !== 'vague'

const isWrittenAfter = (modifier: Modifier): boolean =>
  modifier.bracketed || (modifier.type === 'count' && modifier.style === 'after')

/**
 * How many of the modifiers between two items belong to the first, or null if that cannot be told.
 * `trailing` is what follows the last item, which shows whether this trader writes forms and counts after names.
 */
const cutBetween = (first: Mention, between: Modifier[], second: Mention, trailing: Modifier[]): number | null => {
  const follows = (modifier: Modifier): boolean =>
    (modifier.bracketed && !second.bracketed && !has(first.modifiers, modifier.type)) ||
    (modifier.type === 'count' && !has(first.modifiers, 'count') && (modifier.style === 'after' || has(trailing, 'count')))
  const least = between.map(follows).lastIndexOf(true) + 1
  const count = between.findIndex((modifier, at) => at >= least && modifier.type === 'count')
  if (count >= 0) return count

  const isWord = first.tokens.every(({ type }) => type === 'other') && first.items.length === 0
  if (least === between.length || isWord || !takesForm(first) || has([...first.modifiers, ...between.slice(0, least)], 'form'))
    return least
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

/** The items in a stretch that holds only names, forms and counts. Without a name, the forms and counts stay as they are. */
const mentionsIn = (tokens: Token[], catalogue: Catalogue): Part[] => {
  const kindOf = (token: Token): string => (isModifier(token) ? 'modifier' : `${token.type === 'vague'} ${token.bracketed}`)
  const runs = groupBy(tokens, (a, b) => kindOf(a) === kindOf(b))
  const trailing = runs.at(-1)!.filter(isModifier)
  const mentions: Mention[] = []
  let pending: Modifier[] = []

  for (const run of runs) {
    if (run.every(isModifier)) {
      pending = run
      continue
    }
    for (const mention of phrasesOf(run, catalogue)) {
      const before = mentions.at(-1)
      if (before) shareOut(before, pending, mention, trailing)
      else mention.modifiers.push(...pending)
      mentions.push(mention)
      pending = []
    }
  }
  mentions.at(-1)?.modifiers.push(...pending)
  return mentions.length > 0 ? mentions : tokens
}

/** Gathers each name with the forms and counts that touch it. Those further off are for `settleLooseModifiers`. */
export const withMentions = (tokens: Token[], catalogue: Catalogue): Part[] =>
  groupBy(tokens, (a, b) => isOne(a, CONTENT) && isOne(b, CONTENT)).flatMap((stretch) =>
    isOne(stretch[0], CONTENT) ? mentionsIn(stretch, catalogue) : stretch
  )
