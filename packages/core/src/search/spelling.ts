const PLURAL_ENDINGS = [
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
  ['ves', 'f'],
  ['geese', 'goose'],
  ['mice', 'mouse'],
] as const

/** The word, then whatever it could be the plural of. */
export const singularsOf = (word: string): string[] => {
  const spellings = [word]
  for (const [plural, singular] of PLURAL_ENDINGS) {
    const spelling = word.endsWith(plural) ? word.slice(0, -plural.length) + singular : ''
    if (spelling.length > 1) spellings.push(spelling)
  }
  return spellings
}

const agreesFrom = (typed: string, inTyped: number, word: string, inWord: number): boolean => {
  while (inTyped < typed.length && typed[inTyped] === word[inWord++]) inTyped++
  return inTyped >= typed.length
}

/**
 * Whether one wrong, missing, extra or swapped letter at most separates `typed` from `word`,
 * or from the start of `word` when it may be unfinished.
 */
export const isNear = (typed: string, word: string, unfinished = false): boolean => {
  const extra = word.length - typed.length
  if (extra < -1 || (extra > 1 && !unfinished)) return false

  let at = 0
  while (at < typed.length && typed[at] === word[at]) at++
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at]
  const sameLength = unfinished || extra === 0
  return (
    (sameLength && (agreesFrom(typed, at + 1, word, at + 1) || (swapped && agreesFrom(typed, at + 2, word, at + 2)))) ||
    ((unfinished || extra === 1) && agreesFrom(typed, at, word, at + 1)) ||
    ((unfinished || extra === -1) && agreesFrom(typed, at + 1, word, at))
  )
}

const SOUND_ALIKES = [
  ['f', 'ph'],
  ['k', 'c'],
  ['c', 'k'],
  ['k', 'ck'],
  ['j', 'g'],
  ['s', 'c'],
  ['z', 's'],
  ['i', 'y'],
  ['w', 'u'],
] as const

/** The word with one sound spelt in another way: "elefant" as "elephant". */
export const respellingsOf = (word: string): string[] =>
  SOUND_ALIKES.flatMap(([typed, spelt]) => (word.includes(typed) ? word.replace(typed, spelt) : []))

/** Matches the words that start with these consonants once their vowels are gone: "drg" and "dragon". Null if it has vowels. */
export const withVowels = (typed: string): RegExp | null =>
  /^[a-z][b-df-hj-np-tv-z]{2,7}$/.test(typed) && !/(.)\1\1/.test(typed) ? new RegExp(`^${[...typed].join('+[aeiou]*')}`) : null
