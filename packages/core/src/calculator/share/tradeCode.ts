import { formsOf, type Catalogue } from '../../catalogue/item'
import { lineOf, MAX_LINES, SIDES, type Side, type TradeLine, type TradeSides } from '../../trades/lines'
import { FORMS, formOf } from '../../values/forms'

/*
 * A code is "1" (its version), the give lines, "X", the get lines, "Z" and a checksum: 1D1frost-dragonXH2owlZ0k3x9ab.
 * A line is a capital for its form, its quantity, and its id, in which all but a-z, 0-9 and "-" is "_" and four hex digits.
 * Links outlive releases, so the letters below never change.
 */
const FORM_LETTERS = 'ABCDEFGHIJKL'
/** Chat apps take the punctuation after a link for part of it. */
const CODE = /^(1([A-La-z\d_-]*)X([A-La-z\d_-]*)Z)([a-z\d]{7})[^\w-]*$/
const LINE = /^([A-L])([1-9])((?:[a-z\d-]|_[a-f\d]{4})+)$/

export const MAX_CODE_LENGTH = 3000

/** FNV-1a. It detects damage, and need not resist forgery: a code holds no values. */
const checksumOf = (text: string): string => {
  let hash = 0x811c9dc5
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193)
  return (hash >>> 0).toString(36).padStart(7, '0')
}

const escapeId = (id: string): string =>
  id.replace(/[^a-z\d-]/g, (char) => `_${char.charCodeAt(0).toString(16).padStart(4, '0')}`)

const unescapeId = (text: string): string => text.replace(/_(.{4})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))

const encodeSide = (lines: TradeLine[]): string =>
  lines.map((line) => `${FORM_LETTERS[FORMS.indexOf(formOf(line))]}${line.qty}${escapeId(line.itemId)}`).join('')

/** The trade as letters, digits, "-" and "_", for a link. It holds ids, forms and quantities, and never a value. */
export const encodeTrade = ({ give, get }: TradeSides): string => {
  const body = `1${encodeSide(give)}X${encodeSide(get)}Z`
  return body + checksumOf(body)
}

const decodeSide = (text: string): TradeLine[] | null => {
  const lines: TradeLine[] = []
  for (const part of text ? text.split(/(?=[A-L])/) : []) {
    const [, letter, qty, id] = LINE.exec(part) ?? []
    if (!letter || !id) return null
    lines.push(lineOf(unescapeId(id), FORMS[FORM_LETTERS.indexOf(letter)], Number(qty)))
  }
  return lines.length > MAX_LINES ? null : lines
}

export interface DecodedTrade {
  /** The lines that the catalogue has. */
  sides: TradeSides
  /** The lines that it lacks. Unless this is empty, `sides` is not the trade that was shared, and its verdict is not either. */
  missing: { side: Side; line: TradeLine }[]
}

/** Null when the code is damaged or cut short. */
export const decodeTrade = (code: string, catalogue: Catalogue): DecodedTrade | null => {
  const [, body, giveText = '', getText = '', checksum] = (code.length <= MAX_CODE_LENGTH && CODE.exec(code)) || []
  if (!body || checksumOf(body) !== checksum) return null
  const give = decodeSide(giveText)
  const get = decodeSide(getText)
  if (!give || !get) return null

  const isKnown = (line: TradeLine): boolean => {
    const item = catalogue.byId.get(line.itemId)
    return item !== undefined && formsOf(item).includes(formOf(line))
  }
  return {
    sides: { give: give.filter(isKnown), get: get.filter(isKnown) },
    missing: SIDES.flatMap((side) => ({ give, get })[side].filter((line) => !isKnown(line)).map((line) => ({ side, line }))),
  }
}
