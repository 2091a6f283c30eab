import type { Span } from './kinds'

/** Cyrillic, Greek and small capital letters, and other dots, above the plain ones that they pass for. */
const LOOKALIKES = 'авсԁенһіјкмпорѕтухαβεικνορτυχıᴀʙᴄᴅᴇꜰɢɡʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢøłđ。•·'
const PLAIN_ONES = 'abcdehhijkmnopstyxabeikvoptuxiabcdefgghijklmnoprstuvwyzold...'

/** Three alphabets in a row, 32 code points apart, that Unicode does not take apart: circled, squared and flag letters. */
const BOXED_LETTER = /[\u{1f150}-\u{1f169}\u{1f170}-\u{1f189}\u{1f1e6}-\u{1f1ff}]/u
const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}'’‘`]/gu

const plainOf = (character: string): string => {
  if (BOXED_LETTER.test(character)) return String.fromCharCode(97 + ((character.codePointAt(0)! - 0x1f150) % 32))
  const bare = character.normalize('NFKD').toLowerCase().replace(UNSEEN, '')
  return bare && (PLAIN_ONES[LOOKALIKES.indexOf(bare)] ?? bare)
}

export interface PlainText {
  /** In lower case, without accents, apostrophes, hidden characters or decorated letters. */
  plain: string
  /** What was typed for a span of `plain`. */
  typedAt: (span: Span) => string
}

export const plainTextOf = (text: string): PlainText => {
  let plain = ''
  let offset = 0
  const origins: number[] = []
  for (const character of text) {
    plain += plainOf(character)
    while (origins.length < plain.length) origins.push(offset)
    offset += character.length
  }
  const endOf = (end: number): number | undefined => origins.find((origin) => origin > origins[end - 1]!)
  return { plain, typedAt: ({ start, end }) => text.slice(origins[start], endOf(end)).trim() }
}

export const spanOf = (match: RegExpExecArray | null): Span | null =>
  match && { start: match.index, end: match.index + match[0].length }
