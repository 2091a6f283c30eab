import { otherSide } from '../../trades/lines'
import { asHint, claimOf, isFirm, labelsIn, NO_CLAIM, subjectOf, TRADERS, type Claim, type SideOf } from './claims'
import { followsPivot, type Group } from './groups'
import { holds, isBreak, isKnown, isOne, LABELS, NEW_LINES, SENTENCE_ENDS, since, VERBS, type Part, type PartType } from './parts'

/** A group, with what the words around it say of its side. */
export interface CuedGroup extends Group, Claim {
  labels: Part[]
  /** It stands under a heading such as "Me:", or has a tag. */
  isHeaded: boolean
  /** The words could be meant the other way round. */
  isUnsure: boolean
}

/** The words that lead up to a group. */
interface Cue {
  /** Its own sentence or, if that has no label, a heading on the line above. */
  sentence: Part[]
  /** The end of that sentence, which no remark or comma parts from the group. */
  clause: Part[]
  labels: Part[]
  /** The labels before a "for" that follows no item: "what can I get for". */
  opposed: Part[]
  isHeading: boolean
}

const HEADING_MARKS: PartType[] = ['colon', 'dash', 'arrow', 'bar', ...NEW_LINES]

/** In "does anyone know" they are the readers, and no trader. */
const READERS = /^(?:any|some|who|you$|u$)/
const handsOver = ({ keys }: Part): boolean => /^(?:offer|got|giv|gave|rec|sent)/.test(keys.at(-1)!)

const sentenceOf = ({ lead }: Group): Part[] => {
  const own = since(lead, SENTENCE_ENDS)
  const end = lead.findLastIndex((part) => !isOne(part, [...HEADING_MARKS, 'comma', 'number', 'plus', 'stop'])) + 1
  const [above, marks] = [since(lead.slice(0, end), SENTENCE_ENDS), lead.slice(end)]
  const isHeading = holds(marks, ['colon']) || !holds([...above, ...marks.slice(0, 1)], ['remark', 'hedge', 'or', 'stop'])
  return holds(own, LABELS) || !isHeading ? own : [...above, ...marks]
}

const cueOf = (group: Group, at: number): Cue => {
  const sentence = sentenceOf(group)
  const end = sentence.findLastIndex((part) => part.keys.length > 0) + 1
  const [words, marks] = [since(sentence.slice(0, end), ['remark', 'comma', 'says', 'or']), sentence.slice(end)]
  const whole = marks[0]?.type === 'comma' ? [] : [...words, ...marks]
  const clause = at > 0 && followsPivot(group) ? since(whole, ['pivot']) : whole
  const labels = labelsIn(since(clause, ['pivot']))
  const isSetOff = holds(since(clause, LABELS), HEADING_MARKS) || (!!labels.at(-1)?.bracketed && !group.mentions[0]!.bracketed)
  const opposed = labelsIn(clause).filter((label) => !labels.includes(label))
  return { sentence, clause, labels, opposed, isHeading: labels.length > 0 && isSetOff }
}

/** What is said of a group that has no label of its own. `later` is the rest of its sentence. */
const indirectClaimOf = ({ opposed, sentence }: Cue, earlier: Part[], later: Part[], sideOf: SideOf): Claim => {
  const { side, firmness } = claimOf(opposed, sideOf)
  if (firmness) return { side: otherSide(side), firmness }
  // "crow for owl is what they offered", "crow for owl (them/me)", "crow for owl, he said"
  const after = labelsIn(later)
  const tellsOrder = after.some(handsOver)
  const claim = claimOf(tellsOrder ? after : holds(later, ['slash', 'says', 'their']) ? after.slice(0, 1) : [], sideOf)
  if (claim.side === 'get') return asHint(claim)
  // "Look what he offered me! Crow for owl"
  const told = labelsIn(earlier)
  const offer = claimOf(told.slice(0, told.findLastIndex(handsOver) + 1), sideOf)
  if (later.length > 0 && offer.side === 'get') return asHint(offer)
  const before = labelsIn(sentence)
  return before.every(({ keys }) => READERS.test(keys[0]!)) ? NO_CLAIM : asHint(claimOf(before, sideOf))
}

/** "Should I accept: owl for crow" heads the whole trade, and not its first side. */
const headsTrade = ({ isHeading, clause, labels }: Cue, next: Group | undefined): boolean =>
  isHeading &&
  (holds(clause, ['hedge', ...NEW_LINES]) || (labels.length === 1 && labels[0]!.keys.at(-1) === 'offer')) &&
  next !== undefined &&
  followsPivot(next) &&
  !holds(next.lead, [...NEW_LINES, 'colon'])

/** "Offered a cow for a crow" and "wants an owl" leave out who did, and it may be the other trader. */
const lacksSubject = ({ labels: [verb, ...more], isHeading }: Cue): boolean =>
  more.length === 0 && !isHeading && /^(?:offered|offers|gives|wants|has)$/.test(verb?.keys.join() ?? '')

/** "With him owl for crow" only mentions a trader. */
const isPassing = ({ labels: [label, ...more], clause, isHeading }: Cue): boolean =>
  more.length === 0 && isOne(label, ['i', 'you', 'they']) && !isHeading && !isBreak(clause[clause.indexOf(label!) - 1])

/** Somebody else's words, in which "my" is theirs: 'he said "my crow for your owl"', "Them: I give a crow". */
const isQuoted = ({ sentence, clause, labels, opposed, isHeading }: Cue, sideOf: SideOf): boolean => {
  if (holds(sentence, ['says'])) return !holds(labels, ['they', 'their']) && labelsIn(sentence)[0]?.type !== 'i'
  const traders = clause.filter((part) => isOne(part, TRADERS))
  const between = clause.slice(clause.indexOf(traders[0]!), clause.indexOf(traders.at(-1)!))
  const hasTwoVoices =
    new Set(traders.map(sideOf)).size > 1 && (!holds(between, VERBS) || holds(between, ['colon', 'slash', 'bar']))
  return (hasTwoVoices && !(traders[0]!.type === 'i' && holds(labels, VERBS))) || (opposed.length > 0 && isHeading)
}

/** "Do you want an owl for a crow?" may be an offer, or ask for advice. "You give" and "would you trade" are about the user. */
const isAddressed = ({ clause, labels, isHeading }: Cue, { side }: Claim): boolean => {
  if (isHeading || !isOne(labels[0], ['you', 'your'])) return false
  if (clause.some(({ keys }) => keys[0] === 'would')) return side === 'get'
  return clause.find((part) => !isBreak(part)) !== labels[0] || !isOne(labels.at(-1), ['gives', 'gets'])
}

/** "My friend traded an owl" is a trade that the user may have no part in. */
const isHearsay = ({ labels }: Cue): boolean => holds(labels, ['friend']) && !/^(?:offer|want)/.test(labels.at(-1)!.keys[0]!)

/** Reads who gives each group, from the words before and after it. */
export const withCues = (groups: Group[]): CuedGroup[] => {
  const cues = groups.map(cueOf)
  const said = groups.flatMap(({ mentions, tag }, at) => (mentions.some(isKnown) ? [...cues[at]!.labels, ...tag] : []))
  const hasYouHeadings = cues.filter(({ isHeading, labels }) => isHeading && labels[0]!.type === 'you').length > 1
  const [namesMe, namesThem] = [holds(said, ['i', 'my']), holds(said, ['they', 'their'])]

  // "You" is the user in "You give, you get" and "Your offer, their offer", and the other trader beside "I".
  const users: PartType[] = namesMe && !namesThem && !hasYouHeadings ? ['i', 'my'] : ['i', 'my', 'you', 'your']
  const sideOf: SideOf = (trader) => (isOne(trader, users) ? 'give' : 'get')
  let implied: Part | undefined

  return groups.map((group, at) => {
    const [cue, next] = [cues[at]!, groups[at + 1]]
    const { labels } = cue
    const later = next && followsPivot(next) ? [...group.tail, ...next.tail] : []
    const direct = labels.length > 0 ? claimOf(labels, sideOf, implied) : indirectClaimOf(cue, group.lead, later, sideOf)
    const claim = headsTrade(cue, next) || isPassing(cue) ? asHint(direct) : direct
    const tagged = claimOf(labelsIn(group.tag), sideOf)
    // A subject reaches over a full stop or a new line only from a heading: "They offer: crow / Want: owl".
    implied = cue.isHeading || !holds(group.tail, SENTENCE_ENDS) ? (subjectOf(labels) ?? implied) : undefined

    const isUnsure =
      (at === 0 && !namesMe && !namesThem && lacksSubject(cue)) ||
      (isFirm(tagged) && isFirm(claim) && tagged.side !== claim.side) ||
      isQuoted(cue, sideOf) ||
      (!namesMe && (isHearsay(cue) || (!namesThem && isAddressed(cue, claim))))
    const isHeaded = isFirm(tagged) || (cue.isHeading && isFirm(claim))
    return { ...group, ...(isFirm(tagged) ? tagged : claim), labels, isHeaded, isUnsure }
  })
}
