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

/**
 * Whether one wrong, missing, extra or swapped letter at most separates `typed` from `word`,
 * or from the start of `word` when it may be unfinished.
 */
export const isNear = (typed: string, word: string, unfinished = false): boolean => {
  const extra = word.length - typed.length
  if (extra < -1 || (extra > 1 && !unfinished)) return false

  let at = 0
  while (at < typed.length && typed[at] === word[at]) at++
  const agreesFrom = (inTyped: number, inWord: number): boolean => {
    if (!unfinished && inWord - inTyped !== extra) return false
    while (inTyped < typed.length && typed[inTyped] === word[inWord++]) inTyped++
    return inTyped >= typed.length
  }
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at]
  return agreesFrom(at + 1, at + 1) || agreesFrom(at, at + 1) || agreesFrom(at + 1, at) || (swapped && agreesFrom(at + 2, at + 2))
}
