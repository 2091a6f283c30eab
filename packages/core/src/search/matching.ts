import type { IndexedName, NameIndex } from './nameIndex'
import { SHORT_WORDS } from './nicknames'
import { renamed, respelt, spelledOut } from './rewordings'
import { isNear, singularsOf, withVowels } from './spelling'

/** How well typed words fit a name, best first. */
export const FIT = {
  exact: 1,
  nickname: 2,
  allWords: 3,
  someWords: 4,
  prefix: 5,
  initials: 6,
  misspeltName: 7,
  misspeltWords: 8,
  inside: 9,
  misspeltPrefix: 10,
  none: 11,
} as const

export interface Matches<T> {
  items: T[]
  /** The fit of the first item. */
  fit: number
  /** The second item fits as well as the first. */
  tied: boolean
}

type Offer<T> = (name: IndexedName<T>, fit: number) => void

const MIN_TYPO_LENGTH = 3
const MIN_LOOSE_LENGTH = 4

/** A typed word, with the fit of each catalogue word that it could mean and the names that hold those. */
const readWord = <T>({ vocabulary, vocabularyFrom }: NameIndex<T>, typed: string, forgiving: boolean) => {
  const spellings = singularsOf(typed).flatMap((spelling) => [spelling, SHORT_WORDS.get(spelling) ?? spelling])
  const firstLetters = [...new Set(spellings.map((spelling) => spelling.charAt(0)))]
  const forgiven = forgiving && typed.length >= MIN_TYPO_LENGTH
  const clipped = forgiven ? withVowels(typed) : null
  const isLoose = typed.length >= MIN_LOOSE_LENGTH
  const fitOf = (word: string): number => {
    if (spellings.includes(word)) return FIT.someWords
    if (word.startsWith(typed)) return FIT.prefix
    if (!forgiven) return FIT.none
    if (clipped?.test(word)) return FIT.misspeltWords
    if (!isNear(typed, word, isLoose)) return FIT.none
    return isNear(typed, word) ? FIT.misspeltWords : FIT.misspeltPrefix
  }

  const fits = new Map<string, number>()
  const holders: IndexedName<T>[][] = []
  const [first, second] = typed
  for (const entry of forgiven ? vocabulary : firstLetters.flatMap((letter) => vocabularyFrom.get(letter) ?? [])) {
    const { word } = entry
    // One slip leaves one of the first two letters among the word's first two.
    if (
      forgiven &&
      word[0] !== first &&
      word[1] !== second &&
      word[0] !== second &&
      word[1] !== first &&
      !spellings.includes(word)
    )
      continue
    const fit = fitOf(word)
    if (fit === FIT.none) continue
    fits.set(word, fit)
    holders.push(entry.names)
  }
  return { fits, holders }
}

/** Gives each typed word a word of the name to itself. The worst of them is the fit. */
const fitOfWords = (words: string[], typed: Map<string, number>[]): number => {
  let taken = 0
  let worst = 0
  for (const fits of typed) {
    let best: number = FIT.none
    let bestAt = 0
    for (let at = 0; at < words.length; at++) {
      const fit = taken & (1 << at) ? FIT.none : (fits.get(words[at]!) ?? FIT.none)
      if (fit >= best) continue
      best = fit
      bestAt = at
    }
    if (best === FIT.none) return best
    taken |= 1 << bestAt
    worst = Math.max(worst, best)
  }
  if (typed.length < words.length) return worst
  return worst === FIT.someWords ? FIT.allWords : worst === FIT.misspeltWords ? FIT.misspeltName : worst
}

const offerByWords = <T>(index: NameIndex<T>, words: readonly string[], forgiving: boolean, offer: Offer<T>): void => {
  // The longest word has the fewest holders, and picks first so that "f" cannot take the word that "frost" needs.
  const typed = [...words].sort((a, b) => b.length - a.length).map((word) => readWord(index, word, forgiving))
  const fits = typed.map((word) => word.fits)
  for (const names of typed[0]!.holders) for (const name of names) offer(name, fitOfWords(name.words, fits))
}

const offerAsTyped = <T>(index: NameIndex<T>, words: readonly string[], offer: Offer<T>): void => {
  const key = words.join('')
  const spellings = singularsOf(key)
  for (const name of index.namesFrom.get(key.charAt(0)) ?? []) {
    if (name.key === key) offer(name, FIT.exact)
    else if (spellings.includes(name.key)) offer(name, FIT.allWords)
    else if (name.key.startsWith(key)) offer(name, FIT.prefix)
    else if (spellings.includes(name.initials) || name.initials.startsWith(key)) offer(name, FIT.initials)
  }
  for (const nickname of index.nicknames) {
    if (nickname.key[0] !== key[0]) continue
    if (spellings.includes(nickname.key)) offer(nickname.name, FIT.nickname)
    else if (key.length > 1 && nickname.key.startsWith(key)) offer(nickname.name, FIT.prefix)
  }
  offerByWords(index, words, false, offer)
}

const offerForgiving = <T>(index: NameIndex<T>, words: readonly string[], offer: Offer<T>): void => {
  const key = words.join('')
  if (key.length < MIN_TYPO_LENGTH) return
  const loose = key.length >= MIN_LOOSE_LENGTH
  for (const name of index.names) {
    const extra = name.key.length - key.length
    if (extra < -1) continue
    if (extra <= 1 && isNear(key, name.key)) offer(name, FIT.misspeltName)
    else if (loose && name.key.includes(key)) offer(name, FIT.inside)
  }
  for (const nickname of index.nicknames) {
    if (nickname.key.length >= MIN_LOOSE_LENGTH && isNear(key, nickname.key)) offer(nickname.name, FIT.misspeltName)
  }
  offerByWords(index, words, true, offer)
}

/** The items that some words could name, best first. Typos are only considered when nothing fits as typed. */
export const matchWords = <T>(index: NameIndex<T>, words: readonly string[], forgiving = true): Matches<T> => {
  const fits = new Uint8Array(index.names.length).fill(FIT.none)
  const ranks: number[] = []
  const offer: Offer<T> = ({ rank }, fit) => {
    if (fit >= fits[rank]!) return
    if (fits[rank] === FIT.none) ranks.push(rank)
    fits[rank] = fit
  }
  if (words.length > 0) for (const reading of [words, ...renamed(words)]) offerAsTyped(index, reading, offer)
  const offerEach = (readings: string[][], best: number): void => {
    for (const reading of readings)
      offerAsTyped(index, reading, (name, fit) => offer(name, fit <= FIT.allWords ? best : Math.max(fit, best + 1)))
  }
  if (ranks.length === 0 && words.length > 1) offerEach(spelledOut(index, words), FIT.allWords)
  if (ranks.length === 0 && forgiving) offerForgiving(index, words, offer)
  if (ranks.length === 0 && forgiving) offerEach(respelt(index, words), FIT.misspeltName)

  const order = Uint32Array.from(ranks.map((rank) => fits[rank]! * fits.length + rank)).sort()
  const items: T[] = []
  for (const place of order) items.push(index.names[place % fits.length]!.item)
  const fitAt = (at: number): number => (at < order.length ? Math.floor(order[at]! / fits.length) : FIT.none)
  return { items, fit: fitAt(0), tied: fitAt(0) === fitAt(1) }
}
