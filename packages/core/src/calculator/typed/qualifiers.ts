import { beside, isMention, isOne, PEOPLE, type Mention, type Part } from './parts'

/** "For up to 3 cows", "for everything but a cow". */
const hasPreface = (parts: Part[], at: number): boolean => {
  const words = beside(parts, at, -1, ['pivot', 'plus'])
  return words.length > 0 && words.every(({ type }) => type === 'link') && isMention(parts[at - words.length - 2])
}

/** "Crow, cow, which is best?" and "offers so far: crow and cow". */
const isChoice = (parts: Part[], at: number): boolean =>
  !beside(parts, at, -1, ['mention']).some(({ type, keys }) => type === 'plus' && keys.length === 0) &&
  parts.some(
    ({ keys }, index) =>
      ['which', 'which,one', 'either', 'pick', 'choose'].includes(keys.join()) ||
      (keys[0] === 'best' && index > at) ||
      (keys.at(-1) === 'offers' && !isOne(parts[index - 1], PEOPLE))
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

/** Whether the words or marks that lead up to an item may qualify it. */
export const isQualified = (mention: Mention, side: Mention[], parts: Part[], text: string): boolean => {
  const at = parts.indexOf(mention)
  return hasPreface(parts, at) || hasOddMark(mention, side, text) || (mention !== side[0] && isChoice(parts, at))
}
