import { letteredOf } from '../spellings'
import { findUnsafeFrom } from './findUnsafeText'
import type { UnsafeText } from './kinds'
import { NAME_REFUSED_FROM } from './model'
import { plainTextOf } from './plainText'

/** One spelling for names that look alike, such as "Admin", "Adrnin" and "Admlnn". The patterns below go through it too. */
const outlineOf = (text: string): string =>
  text
    .replace(/rn/g, 'm')
    .replace(/l/g, 'i')
    .replace(/([a-z])\1+/g, '$1')

const BRAND = '(pettrade|adoptme|roblox|uplift)'
const ROLE = '(mod|admin|staff|official|support|team|help|dev|owner|ceo|security|safety|bot|games|hq|app)'

const STAFF_WORD = /\b(mods?|adm[il]ns?|staff|support|system|developer|verified)\b/
/** Tried on the letters alone, whatever stands between them. */
const STAFF_LETTERS = new RegExp(
  outlineOf(
    [
      'moderat([oe]r|ion)|administrat|helpdesk|customer(service|care)|(safety|security|support|mod|dev)team|trustandsafety',
      '^(the|real|im|iam|head|x+)?(admin|official)|admins?x*$|^(the|real|x+)?staffx*$',
      `${BRAND}${ROLE}|${ROLE}(of|at)?${BRAND}|^${BRAND}$`,
      'deleted(user|account|player)|(user|account)deleted|^deleted$',
    ].join('|')
  )
)
const STAFF_MARK = /[✓✔☑✅🗸🛡⛨]/u

/** "SnapMe_22" as "Snap Me 22". */
export const spacedNameOf = (name: string): string => name.replace(/(?<=[a-z])(?=[A-Z])|(?<=[a-zA-Z])(?=\d+$)|_/g, ' ')

const isReserved = (name: string): boolean => {
  const words = plainTextOf(spacedNameOf(name)).plain.replace(/\S+/g, letteredOf)
  return STAFF_MARK.test(name) || STAFF_WORD.test(words) || STAFF_LETTERS.test(outlineOf(words.replace(/[^a-z]/g, '')))
}

/** As `findUnsafeText`, for a name: its words may be run together, and it may not pass for staff or for a deleted account. */
export const findUnsafeName = (name: string): UnsafeText | null =>
  findUnsafeFrom(NAME_REFUSED_FROM, name) ??
  findUnsafeFrom(NAME_REFUSED_FROM, spacedNameOf(name)) ??
  (isReserved(name) ? { kind: 'reserved', words: name } : null)
