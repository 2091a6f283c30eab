import type { Aside } from './asides'
import {
  beside,
  holds,
  isKnown,
  isMention,
  isOne,
  PEOPLE,
  SENTENCE_ENDS,
  since,
  type Mention,
  type Part,
  type PartType,
} from './parts'
import { OPINIONS } from './talk'

/** Words of other kinds that weigh a trade up as well. */
const ASKING = `should shld shud would wld wyd what who worth good bad nice cute cool fav fave favorite favourite want wanted
  my_dream_pet dream_pet my_dp dp right`
const WEIGHING = new Set(`${OPINIONS} ${ASKING}`.split(/\s+/))
const SAYS_LITTLE = 'it this that think thinks feel very super than going can not dont cant'.split(' ')
const CHOOSING = ['which', 'whichever', 'pick', 'choose', 'choice', 'either', 'options', 'separately']
const STATING: PartType[] = ['remark', 'hedge', 'not', 'mention']

/** Whether a word is about how good the trade is, and so not about what is in it. */
const weighsUp = ({ keys }: Part): boolean => WEIGHING.has(keys.join('_'))
const saysMore = (part: Part): boolean => isOne(part, STATING) && !weighsUp(part) && !SAYS_LITTLE.includes(part.keys[0]!)

/** "And a cow later", "+ cow if I beg". What follows an item is about that item, unless it opens by weighing the trade up. */
const hasRider = (parts: Part[], at: number): boolean => {
  const sentence = beside(parts, at, 1, [...SENTENCE_ENDS, 'plus', 'pivot', 'arrow'])
  const rider = sentence.some(isKnown) ? beside(sentence, -1, 1, ['comma']) : sentence
  const opening = rider.find((part) => weighsUp(part) || saysMore(part))
  return !rider.some(isKnown) && (opening ? !weighsUp(opening) : holds(rider, STATING))
}

/** "For up to 3 cows", "for everything but a cow". */
const hasPreface = (parts: Part[], at: number): boolean => {
  const words = beside(parts, at, -1, ['pivot', 'plus'])
  return words.length > 0 && words.every(({ type }) => type === 'link') && isMention(parts[at - words.length - 2])
}

/** "Crow, cow, which is best?" and "offers so far: crow and cow". */
const isChoice = (parts: Part[], at: number): boolean =>
  !beside(parts, at, -1, ['mention']).some(({ type, keys }) => type === 'plus' && keys.length === 0) &&
  parts.some(
    ({ keys }, index) => CHOOSING.includes(keys.join()) || (keys.at(-1) === 'offers' && !isOne(parts[index - 1], PEOPLE))
  )

/** A dash may be a minus, and quotation marks may hold a nickname, unless the whole side is written so. "~5" is no sure count. */
const hasOddMark = (mention: Mention, side: Mention[], text: string): boolean => {
  const startOf = ({ start, modifiers }: Mention): number => Math.min(start, ...modifiers.map((modifier) => modifier.start))
  const follows = (item: Mention, mark: RegExp): boolean => mark.test(text.slice(Math.max(startOf(item) - 3, 0), startOf(item)))
  const isQuoted = (item: Mention): boolean => follows(item, /["'“‘«]$/) && /["'”’»]/.test(text[item.end] ?? '')
  if (isQuoted(mention) && !side.every(isQuoted)) return true
  if (mention !== side[0]) return follows(mention, /[-–—−~<±] *$/) && !follows(side[0]!, /(?:^|\n) *[-–—~] *$/)
  return /^[-–−~≈<±]\d/.test(text.slice(startOf(mention) - 1)) && (text.match(/^ *-/gm) ?? []).length < 2
}

/**
 * Whether the words or marks that touch an item may qualify it. Talk is harmless after a side's only item, since without that
 * there is no trade. After one of several it may be what takes the item out.
 */
export const isQualified = (mention: Mention, side: Mention[], parts: Part[], text: string): boolean => {
  const at = parts.indexOf(mention)
  return (
    hasPreface(parts, at) ||
    hasOddMark(mention, side, text) ||
    (side.length > 1 && hasRider(parts, at)) ||
    (mention !== side[0] && isChoice(parts, at))
  )
}

/** Whether a sentence that names an item again may take it out: "I sold the cow". Only asking and weighing up cannot. */
export const mayTakeOut = (again: Mention, { group, isTitle }: Aside, parts: Part[]): boolean => {
  const later = beside(parts, parts.indexOf(again), 1, SENTENCE_ENDS).filter((part) => !isKnown(part))
  if (isTitle) return holds(later, ['gives'])
  const said = [...since(group.lead, SENTENCE_ENDS), ...later]
  const isWeighing = holds(group.tail, ['ask']) || said.some(weighsUp) || holds(group.labels, ['has'])
  return !isWeighing || said.some(saysMore) || (holds(said, ['gives']) && !holds(said, ['hedge']))
}
