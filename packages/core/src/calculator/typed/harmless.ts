import { holds, isKnown, isMention, isOne, OWNERS, PEOPLE, VERBS, type Part, type PartType } from './parts'
import { isChat, isOpinion, wordTest } from './remarks'

/** What the reader made of a text. */
export interface Reading {
  /** The items that are listed or asked about, and the words that gave them their sides. */
  used: Set<Part>
  /** Each mention of an item that is all its side has. No talk can take it out and leave a trade. */
  alone: Set<Part>
  /** One item for one: nothing can be taken out at all. */
  isOneForOne: boolean
}

/** The words between one item or mark and the next. */
export interface Clause {
  words: Part[]
  /** The item that it comes straight after: "cow (sold)". */
  follows: Part | undefined
  /** An item comes next, perhaps past a colon or a new line. */
  leadsItem: boolean
  /** An item comes next, as it would in a list. */
  touchesItem: boolean
  /** No item has been named yet, so there is nothing for it to take back. */
  isOpening: boolean
}

const BEFORE_OBJECTS: PartType[] = ['i', 'filler', ...OWNERS]

/** Words that may stand for the trade or for an item, and those that can only stand for items. */
const isPronoun = wordTest('it its this that thats these those this_one all')
const isOwned = wordTest('mine theirs hers yours pet legendary both everything')
const picksItems = (word: Part | undefined): boolean => isOwned(word) || (isMention(word) && !word.keys[0])
const namesItem = (word: Part | undefined): boolean => isKnown(word)
const refers = (word: Part | undefined): boolean => isPronoun(word) || picksItems(word) || namesItem(word)

/** Words that pick or compare. What they pick must be harmless: "second opinion", "worth more". */
const isRelative = wordTest(`more less most left right top bottom first second 2nd last other different else way order
  anything something things anymore again true correct accurate make made`)

/** These are harmless unless they are done to an item: "i lost it". */
const isAct = wordTest('trading offer was_offered being_offered lost upgrade downgrade finish')
const isAuxiliary = wordTest('do does did will be been being am what here but')
const isParticle = wordTest('up away back side another')
const isGetting = wordTest('get got')
const isLimit = wordTest('just only enough')
const isDecision = wordTest('accept decline reject')
const opensQuestion = wordTest('should shld shud wyd need_to needs_to is_it is_this is_that was_it was_this was_that')
const isSubject = wordTest('i we you u he she they anyone someone')
const mayAsk = wordTest('do does did would wld can could am are were was')

/** Words that could only take an item out: "keep it", "i dont want one". */
const isTaking = (word: Part, earlier: Part[]): boolean =>
  word.type === 'not' || (holds(earlier, ['not', 'gets', 'has', 'wants']) && ['it', 'one'].includes(word.keys.join()))

/** Where a question starts, in which a verb states nothing: "should they add", "do I take it". */
const questionAt = (words: Part[]): number => {
  const at = words.findIndex(
    (word, index) => opensQuestion(word) || (mayAsk(word) && isSubject(words[index + 1]) && !isSubject(words[index - 1]))
  )
  return at < 0 ? words.length : at
}

/** Whether every word of a clause has a reason to be passed over. A word that no rule names has none. */
export const isHarmless = (
  { words, follows, leadsItem, touchesItem, isOpening }: Clause,
  { used, alone, isOneForOne }: Reading
): boolean => {
  const weighs = (word: Part | undefined): boolean => (isMention(word) ? alone.has(word) : isOpinion(word))
  const isTalk = (word: Part | undefined): boolean => weighs(word) || isChat(word) || isDecision(word)
  const stated = words.slice(0, questionAt(words))
  const topics = words.filter(isTalk).length + Number(stated.length < words.length)
  const [isWeighing, isOfOthers, isFrame] = [stated.some(weighs), holds(stated, ['they', 'friend']), isOpening || leadsItem]
  // What the user has, wants or got is no change to the trade. What somebody else does may be.
  const isOwn = (word: Part): boolean => (isOne(word, ['has', 'wants']) || isGetting(word)) && !isOfOthers
  const hasPoint = isFrame || topics > 0 || words.some((word) => used.has(word) || isOne(word, [...VERBS, 'plus']))

  const isAccountedFor = (word: Part, at: number): boolean => {
    if (used.has(word) || isTalk(word) || isOne(word, ['filler', 'pivot', 'hedge', 'reversal'])) return true
    const [isAsked, earlier, before] = [at >= stated.length, words.slice(0, at), words[at - 1]]
    const object = words.slice(at + 1).find((next) => weighs(next) || !(isOne(next, BEFORE_OBJECTS) || next.keys[1] === 'to'))
    const isUnreal = isAsked || holds(earlier, ['hedge', 'wants'])

    if (namesItem(word)) return (isAsked || (isWeighing && !isOfOthers) || earlier.some(isOwn)) && !words.some(isLimit)
    if (isOneForOne && !words.some(namesItem) && isTaking(word, earlier)) return true
    if (picksItems(word)) return isAsked || isOpening || isWeighing
    if (isPronoun(word))
      return (
        isAsked || isOpening || isWeighing || earlier.some(isOwn) || (word.type !== 'copula' && [...earlier, object].some(isTalk))
      )
    if (isRelative(word))
      return (object?.type === 'remark' && isTalk(stated[at + 1])) || (!touchesItem && (isUnreal || weighs(before)))
    if (isAct(word) || isOne(word, VERBS)) {
      if (isOpening || isAsked || (isOwn(word) && words.length > 1)) return true
      if (refers(object)) return word.type !== 'adds' && (alone.has(object!) || (isOneForOne && !isAct(word)))
      return isUnreal || word.type === 'wants' || (isAct(word) && (topics > 0 || leadsItem))
    }
    if (isAuxiliary(word) || isOne(word, [...PEOPLE, 'copula', 'says'])) return hasPoint
    if (isParticle(word)) return isFrame || (isWeighing && word.keys[0] === 'side')
    if (isOne(word, [...OWNERS, 'link', 'remark', 'plus', 'or']))
      return isFrame || isAsked || (at < words.length - 1 && !(word.type === 'plus' && isAuxiliary(object)))
    if (word.type === 'not') return isFrame || isAsked || ((isTalk(object) || isAct(object)) && !refers(object))
    if (word.type === 'form') return /^fr?$/.test(word.keys[0]!) && weighs(before) && at === words.length - 1
    return isMention(word) && isUnreal && word.keys[0]!.startsWith('add')
  }

  /** One word cannot both pick an item and change it, so it may pass where the rest is plainly about something else. */
  const isSmallTalk = (loose: Part): boolean => {
    const mayPick = (word: Part): boolean =>
      isOne(word, ['mention', 'form', 'count', 'adds', 'cross']) ||
      picksItems(word) ||
      (!isOpening && (isOne(word, ['they', 'friend']) || word.keys.some((key) => isPronoun({ keys: [key] }))))
    const isApart = !touchesItem && (!follows || holds(words.slice(0, words.indexOf(loose)), PEOPLE))
    const own = stated.includes(loose) ? stated : words.slice(stated.length)
    const points = own.filter((word) => isTalk(word) && word.keys[0] !== 'talk').length + Number(own !== stated)
    const isDeed = !isOpening && own === stated && loose.keys.join().endsWith('ed')
    return (
      isApart &&
      !isDeed &&
      loose.type !== 'plus' &&
      points > (isOpening || holds(own, ['i', 'my']) ? 0 : 1) &&
      !words.some(mayPick)
    )
  }

  // What comes straight after one of several items is said of that item, unless it weighs the trade up.
  const said = follows && !alone.has(follows) ? stated.filter((word) => isTalk(word) || word.type === 'hedge') : []
  const isRider = said.length > 0 && !(holds(stated, PEOPLE) ? isWeighing : weighs(said[0]))
  const [loose, ...more] = words.filter((word, at) => !isAccountedFor(word, at))
  return !isRider && (!loose || (more.length === 0 && isSmallTalk(loose)))
}
