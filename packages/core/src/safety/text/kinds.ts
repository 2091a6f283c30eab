/** `contact` is a way to reach someone outside the app, and `personal` is talk of age, school, home or real name. */
export type UnsafeKind = 'contact' | 'personal' | 'pictures' | 'secrecy' | 'sexual' | 'abuse' | 'swearing' | 'reserved'

export interface UnsafeText {
  kind: UnsafeKind
  /** The part of the text that caused it, as it was typed. */
  words: string
}

/** A stretch of a text, from `start` up to `end`. */
export interface Span {
  start: number
  end: number
}

export interface Finding extends Span {
  kind: UnsafeKind
}
