/** A name's words, without case, accents or punctuation. Apostrophes and dots join; other marks separate. */
export const wordsOf = (name: string): string[] =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`´‘’ʼ.]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)

/** Two names with the same key are the same name. */
export const nameKeyOf = (name: string): string => wordsOf(name).join('')
