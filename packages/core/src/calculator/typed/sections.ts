import { otherSide, type Side } from '../../trades/lines'
import { sidesOfLabels } from './labels'
import { isContent, type Token } from './tokens'
import type { LabelRole } from './vocabulary'

export interface Section {
  side: Side
  tokens: Token[]
  /** It follows a second "for", so its side is not known. */
  extra: boolean
}

interface Draft {
  labels: LabelRole[]
  afterPivot: boolean
  tokens: Token[]
}

/** Cuts the tokens at each label and pivot. */
const draftSections = (tokens: Token[]): Draft[] => {
  const drafts: Draft[] = [{ labels: [], afterPivot: false, tokens: [] }]
  for (const [at, token] of tokens.entries()) {
    let draft = drafts.at(-1)!
    // "owl (mine)" labels what it follows, and "2 of my owls" what it stands in.
    const counted = draft.tokens.length === 1 && draft.tokens[0]!.type === 'count'
    const staysOpen = token.type === 'label' && (counted || (token.bracketed && tokens[at - 1]?.type !== 'break'))
    if ((token.type === 'label' || token.type === 'pivot') && draft.tokens.length > 0 && !staysOpen) {
      draft = { labels: [], afterPivot: false, tokens: [] }
      drafts.push(draft)
    }
    if (token.type === 'pivot') draft.afterPivot = true
    else if (token.type === 'label') draft.labels.push(token.role)
    else if (draft.tokens.length > 0 || isContent(token)) draft.tokens.push(token)
    // An empty "Me:" line says nothing about the next heading.
    else if (tokens[at + 1]?.type === 'label' && tokens[at - 1]?.type === 'label') draft.labels = []
  }
  return drafts.filter((draft) => draft.tokens.length > 0)
}

const assignSides = (drafts: Draft[]): Section[] => {
  const labelled = sidesOfLabels(drafts.map(({ labels }) => labels))
  const second = labelled[1]
  const turnsLater = drafts.slice(2).some((draft, at) => draft.afterPivot || labelled[at + 2] !== second)
  let side = labelled[0] ?? (!second ? 'give' : turnsLater && !drafts[1]!.afterPivot ? second : otherSide(second))
  let turned = false
  return drafts.map(({ tokens }, at) => {
    const extra = turned && !labelled[at]
    const next = labelled[at] ?? (at === 0 || extra ? side : otherSide(side))
    turned ||= next !== side
    side = next
    return { side, tokens, extra }
  })
}

const isFour = (token: Token): boolean =>
  token.type === 'count' && token.style === 'bare' && token.count === 4 && !token.bracketed

type PivotTest = (token: Token, before: Token, after: Token) => boolean

const isBreak =
  (...styles: string[]): PivotTest =>
  (token) =>
    token.type === 'break' && styles.includes(token.style)

/** What parts the sides when no label or "for" does, provided that it stands only once. */
const INLINE_PIVOTS: PivotTest[] = [
  (token, before, after) => isFour(token) && isContent(before) && !isFour(before) && isContent(after),
  (token) => token.type === 'other' && token.keys[0] === 'x',
  isBreak('slash'),
]
const LINE_PIVOTS: PivotTest[] = [isBreak('paragraph'), isBreak('line', 'paragraph')]

const asPivot = (token: Token): Token => ({ ...token, type: 'pivot' })

const withWeakPivot = (tokens: Token[]): Token[] => {
  const first = tokens.findIndex(isContent)
  const last = tokens.map(isContent).lastIndexOf(true)
  const headed = tokens.some((token) => token.type === 'label' && token.heading)
  for (const test of headed ? INLINE_PIVOTS : [...INLINE_PIVOTS, ...LINE_PIVOTS]) {
    const found = tokens.filter((token, at) => at > first && at < last && test(token, tokens[at - 1]!, tokens[at + 1]!))
    if (found.length === 1) return tokens.map((token) => (token === found[0] ? asPivot(token) : token))
  }
  return tokens
}

const inContext = (token: Token, before: Token | undefined, after: Token | undefined): Token => {
  if (!before || !after || !isContent(before)) return token
  // "owl 4 your crow", but not "Me: owl 4 Them: crow".
  if (isFour(token) && after.type === 'label' && !after.heading) return asPivot(token)
  // "(I'm the owl)" is a remark to ask about, and no further owl.
  const remarks = token.type === 'label' && token.bracketed && !token.heading && after.bracketed && isContent(after)
  return remarks ? { ...token, type: 'other' } : token
}

/** Parts the tokens between the sides. Where nothing parts them, all sections have the same side. */
export const sectionsOf = (typed: Token[]): Section[] => {
  const tokens = typed.map((token, at) => inContext(token, typed[at - 1], typed[at + 1]))
  const sections = assignSides(draftSections(tokens))
  const parted = sections.some(({ side }) => side !== sections[0]!.side)
  return parted ? sections : assignSides(draftSections(withWeakPivot(tokens)))
}
