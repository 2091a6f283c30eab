import { isAge } from './remarks'
import type { KnownNames } from './knownNames'
import {
  beside,
  BREAKS,
  CONTENT,
  holds,
  isBreak,
  isOne,
  LABELS,
  NEW_LINES,
  OWNERS,
  PEOPLE,
  SENTENCE_ENDS,
  VERBS,
  WORDING,
} from './parts'
import type { Meaning, Token } from './parts'

/** A token among its neighbours. `next` looks past articles and the like, and `after` does not. */
export interface Place {
  token: Token
  key: string
  before: Token | undefined
  after: Token | undefined
  next: Token | undefined
  /** An item comes next, perhaps behind its owner, form and count. */
  leadsItem: boolean
  tokens: Token[]
  at: number
  names: KnownNames
  /** Whether a word stands anywhere in the text. */
  says: (key: string) => boolean
}

/** What a token means in its place, if that is not what it means by itself. */
export type Sense = (
  place: Place
) => (Meaning & { keys?: string[] }) | Exclude<Token['type'], 'name' | 'form' | 'count'> | false | undefined

/** A word that is mere talk here, though it could change a trade elsewhere. */
const CHAT: ReturnType<Sense> = { type: 'remark', keys: ['talk'] }

const SIZES = ['big', 'small', 'huge', 'little', 'tiny']
const GETTING = ['won', 'found', 'find', 'love', 'like', 'prefer']
const SOMEBODY = ['bro', 'dude', 'man', 'noob', 'ppl', 'people']
const isHeading = ({ after, token }: Place): boolean => isOne(after, ['colon', 'dash']) || token.bracketed

/** "f/r" and "fly and ride" are one form. */
export const joinsForms = (tokens: Token[], at: number): boolean => {
  const [before, mark, after] = [tokens[at - 1], tokens[at], tokens[at + 1]]
  if (before?.type !== 'form' || after?.type !== 'form') return false
  const isTight = mark!.type === 'slash' && before.end + 1 === after.start && (before.marks + after.marks).length === 2
  const isListed = mark!.type === 'comma' && before.bracketed && after.bracketed && before.end === mark!.start
  const isPair = isOne(mark, ['plus', 'slash']) && ['F R', 'R F'].includes(`${before.marks} ${after.marks}`)
  return (isTight && /[FR]/.test(after.marks)) || isListed || isPair
}

/** "[H] owl [W] crow" and "MO: owl TO: crow". */
const shortHeadings: Sense = (place) => {
  const { key, says, before, next } = place
  if (key === 'h') return (says('w') || isHeading(place)) && 'has'
  if (key === 'w') return says('h') ? 'wants' : isOne(before, CONTENT) && isOne(next, [...CONTENT, 'adds']) && 'plus'
  if (key === 'to') return ((says('mo') && !isOne(next, LABELS)) || (isBreak(before) && isHeading(place))) && 'their'
  return key === 'yo' && says('mo') && isHeading(place) && 'your'
}

/** Digits and letters that stand for words: "want 2 trade", "owl 4 ur crow", "r u", "n they add". */
const textSpeak: Sense = ({ key, before, after, tokens, at }) => {
  if (key.length > 1 || holds(beside(tokens, at, 1, [...CONTENT, ...BREAKS]), ['colon'])) return false
  const leadsTalk = isOne(after, [...LABELS, 'remark', 'hedge', 'link'])
  const isAmidTalk = leadsTalk && !isOne(before, CONTENT)
  if (key === '4') return (isAmidTalk || isOne(after, OWNERS) || ['a', 'an', 'the'].includes(after?.keys[0] ?? '')) && 'pivot'
  if (key === '2') return isAmidTalk && !isOne(before, ['gives', 'gets', 'has', 'adds', 'plus', 'pivot']) && 'link'
  if (key === 'n') return (isAmidTalk || (leadsTalk && tokens[at - 2]?.type === 'form')) && 'plus'
  return (
    key === 'r' && (isAmidTalk || after?.type === 'you' ? CHAT : before?.keys[0] === 'they' && after?.type !== 'name' && 'copula')
  )
}

/** "2 ride" with no pet after it is potions. */
const potions: Sense = ({ key, before, after, tokens, at, names }) => {
  const power = before?.type === 'count' && /^(?:(ride)s?|flys?|flies)$/.exec(key)
  if (!power || isOne(tokens[at - 2], WORDING) || isOne(after, CONTENT) || joinsForms(tokens, at + 1)) return false
  const items = names.byPhrase.get(`${power[1] ?? 'fly'} pot`)
  return items && { type: 'name', items, plural: false }
}

/** A word of talk or a form that is part of a name here: "happy duck", "dragon fly". */
const nameParts: Sense = ({ token, key, before, after, names }) => {
  if (key === 'fly') return after?.type !== 'form' && names.words.has(`${before?.keys.at(-1)}fly`) && !token.bracketed && 'other'
  if (SIZES.includes(key)) return !isOne(after, WORDING) && 'glue'
  if (!isOne(token, ['remark', 'describing', 'filler']) || !isOne(after, WORDING)) return false
  return names.followers.get(key)?.some((word) => word.startsWith(after!.keys[0]!)) && 'other'
}

/** Words that are one thing before an item and another elsewhere: "good", "both", "adds", "my dream pet". */
const beforeItems: Sense = ({ token, key, before, after, next, leadsItem }) => {
  if (token.type === 'describing') {
    if (isOne(after, ['they', 'friend', 'other']) && !isOne(before, CONTENT)) return 'filler'
    return leadsItem && !(key === 'this' && before?.type === 'gets') ? 'glue' : 'remark'
  }
  if (token.type === 'dream') return !leadsItem ? 'remark' : isOne(before, VERBS) ? 'filler' : 'wants'
  if (token.type === 'vague') return isOne(after, ['colon', 'name', 'form', 'count']) && 'glue'
  if (key === 'both')
    return (isOne(next, OWNERS) || (next?.type === 'name' && next.plural)) && { type: 'count', count: 2, style: 'bare' }
  if (token.type === 'glue') return isAge(token) && !isOne(next, CONTENT) && 'filler'
  if (token.type !== 'adds') return false
  if (after?.type === 'colon') return !isOne(before, [...PEOPLE, ...OWNERS]) && 'plus'
  return !leadsItem && !isOne(next, CONTENT) && 'vague'
}

/** "Trade" is a verb in "should I trade" and "trade me a cow", and a noun in "my trade" and "this trade". "An offer on my owl" is one for it. */
const tradeWord: Sense = ({ key, before, after, leadsItem, tokens, at }) => {
  if (key === 'on') return before?.keys.at(-1) === 'offer' && isOne(after, OWNERS) && 'pivot'
  if (key !== 'trade' && key !== 'trades') return false
  const isOrder = isBreak(before) && (leadsItem || (isOne(after, PEOPLE) && !isOne(tokens[at + 2], ['colon', 'dash'])))
  return !isOrder && !isOne(before, [...PEOPLE, 'their', 'link', 'hedge', 'count', 'not']) && CHAT
}

/** An emoji is an item where only an item could stand: "owl + 🐄". */
const pictures: Sense = ({ token, before, after }) => {
  if (token.type !== 'picture') return false
  const isAlone = [before, after].every((other) => !other || isOne(other, SENTENCE_ENDS))
  return !isAlone && isBreak(after) && (isBreak(before) || isOne(before, ['colon', 'form', 'count', ...VERBS, ...OWNERS]))
    ? 'vague'
    : 'glue'
}

/** "Crow for me" and "owl ← crow" say whose is whose in a way that is asked about. */
const directions: Sense = ({ token, before, after, tokens, at }) => {
  if (token.type === 'reversal') return isOne(after, LABELS) && 'dash'
  if (!isOne(token, PEOPLE) || before?.type !== 'pivot' || isOne(after, VERBS)) return false
  return isOne(tokens[at - 2], CONTENT) ? isBreak(after) && 'reversal' : isOne(tokens[at - 2], ['remark', 'describing']) && CHAT
}

/** An unknown word that does the giving is somebody's name: "Sam offered a crow". */
const subjects: Sense = ({ token, key, before, after, tokens, at }) =>
  (token.type === 'other' ? !before || isOne(before, [...SENTENCE_ENDS, 'glue', 'describing']) : SOMEBODY.includes(key)) &&
  isOne(after?.type === 'copula' ? tokens[at + 2] : after, VERBS) &&
  !/^(?:trade|offer)$|ing$/.test(after!.keys[0]!) &&
  (SOMEBODY.includes(key) && /^(?:offer|wants)/.test(after!.keys[0]!) ? 'they' : 'speaker')

/** "Trade 2 owl for crow" and "(2) owl for crow" may be the second trade. */
const titleNumbers: Sense = ({ token, before, after, tokens, at }) => {
  if (token.type !== 'count' || token.style !== 'bare') return false
  const opensLine = !holds(beside(tokens, at, -1, NEW_LINES), ['name', 'colon', ...PEOPLE, ...OWNERS])
  const isTitled = ['trade', 'offer', 'wfl', 'no'].includes((before?.type === 'stop' ? tokens[at - 2] : before)?.keys[0] ?? '')
  return opensLine && (isTitled || (at < 3 && token.bracketed && !after?.bracketed)) && { ...token, style: 'title' }
}

/** Talk that may tell of getting: "I found a crow for an owl", "I'd love a crow". "Anyone got a crow?" asks who has one. */
const getting: Sense = ({ key, before, after, leadsItem }) => {
  if (key === 'got') return /^(?:any|who)/.test(before?.keys[0] ?? '') && 'has'
  const isNew = leadsItem && !isOne(after, OWNERS) && after!.keys[0] !== 'the' && !(after!.type === 'name' && after!.plural)
  if (key === 'like' && after?.keys[0] === 'the') return 'remark'
  return isNew && GETTING.includes(key) && isOne(before, ['i', 'hedge']) && 'reversal'
}

export const SENSES: Sense[] = [
  titleNumbers,
  getting,
  subjects,
  textSpeak,
  shortHeadings,
  potions,
  nameParts,
  beforeItems,
  tradeWord,
  pictures,
  directions,
]
