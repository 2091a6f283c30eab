import type { Word } from './words'

export type Term = Pick<Word, 'text' | 'wordClass'>

const STOP: Term = { text: '.', wordClass: 'stop' }
/** How many words apart two words of a clause may be and still make a clue. */
const REACH = 5

export const viewsOf = ({ text, wordClass }: Term): [string, string] => [text, `<${wordClass}>`]

/**
 * For each word, the clues that it is part of: itself, its runs of two and three words, and its pairs with others in the clause.
 * A clue holds words or their classes, so "are u in florida" gives "<you> <in> <place>" and "you ~ <place>".
 */
export const cluesOf = (words: Term[]): string[][] => {
  const views = [STOP, ...words, STOP].map(viewsOf)
  const clues = views.map((own): string[] => ['<word>', ...own])
  views.forEach(([word, wordClass], first) => {
    for (let last = first + 1; last <= first + REACH && last < views.length; last++) {
      const [other, otherClass] = views[last]!
      const gap = last === first + 1 ? ' ' : ' ~ '
      const shared = [word + gap + other, word + gap + otherClass, wordClass + gap + other, wordClass + gap + otherClass]
      if (word !== '.' && other !== '.') shared.push([wordClass, otherClass].sort().join(' & '))
      else if (last > first + 1 || word === other) shared.length = 0
      if (last === first + 2) {
        const [middle, middleClass] = views[first + 1]!
        const runs = [`${word} ${middle} ${other}`, `${wordClass} ${middleClass} ${otherClass}`]
        clues[first + 1]!.push(...runs)
        shared.push(...runs)
      }
      clues[first]!.push(...shared)
      clues[last]!.push(...shared)
      if (other === '.') break
    }
  })
  // A clause counts the same with or without its full stop.
  return words.map(({ text }, at) => (text === '.' ? [] : clues[at + 1]!))
}
