import { letteredOf } from './spellings'
import { plainTextOf } from './text/plainText'
import { cleanUsername } from './usernames'

/** One spelling for texts that read the same, such as "Big Meanie", "big_m3anie" and "BÍG MEEANIE!". Signs alone stay as they are. */
export const likenessOf = (text: string): string => {
  const plain = plainTextOf(cleanUsername(text)).plain.replace(/\s/g, '')
  const letters = plain.replace(/[^\p{L}\p{N}@$]/gu, '').replace(/(\p{L})\1+/gu, '$1')
  return letteredOf(letters).replaceAll('l', 'i') || plain
}
