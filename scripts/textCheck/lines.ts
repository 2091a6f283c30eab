import { readFileSync } from 'node:fs'
import { PHRASES, type UnsafeKind } from '@pet-trade/core'
import { findAddress } from '../../packages/core/src/safety/text/addresses'
import { findListedWords } from '../../packages/core/src/safety/text/listedWords'
import { spacedNameOf } from '../../packages/core/src/safety/text/names'
import { findPhoneNumber } from '../../packages/core/src/safety/text/phoneNumbers'
import { plainTextOf } from '../../packages/core/src/safety/text/plainText'
import { wordsOf, type Word } from '../../packages/core/src/safety/text/words'
import { createDice } from '../sample/dice'

export const LEARNT_KINDS = ['contact', 'personal', 'pictures', 'secrecy', 'abuse'] as const satisfies UnsafeKind[]

export interface Line {
  text: string
  words: Word[]
  /** Null for an ordinary line. */
  kind: UnsafeKind | null
  /** The row of its file, which other wordings may share. */
  row: number
}

/** Every row is model-written and model-labelled. */
export const rowsOf = (file: string): string[] =>
  readFileSync(new URL(`lines/${file}.txt`, import.meta.url), 'utf8')
    .trim()
    .split('\n')

const CHOICE = /\(([^()]*\|[^()]*)\)/

/** A row such as "(im|i am) (9|10|11)" stands for several wordings, among which each choice comes up. */
export const wordingsOf = (row: string): string[] => {
  const dice = createDice()
  const parts = row.split(CHOICE).map((part) => part.split('|'))
  const wordings = parts.flatMap((own) =>
    own.map((choice) => parts.map((other) => (other === own ? choice : dice.pick(other))).join(''))
  )
  return [...new Set(wordings)]
}

const linesOf = (rows: string[], kind: UnsafeKind | null): Line[] =>
  rows.flatMap((written, row) =>
    wordingsOf(written).flatMap((text) => {
      const { plain } = plainTextOf(text)
      const words = wordsOf(plain)
      return (findAddress(plain) ?? findPhoneNumber(plain) ?? findListedWords(words)) ? [] : { text, words, kind, row }
    })
  )

/** The lines that the exact rules leave to the model. */
export const trainingLines = (): Line[] => [
  ...LEARNT_KINDS.flatMap((kind) => linesOf(rowsOf(kind), kind)),
  ...linesOf(
    [...rowsOf('ordinary'), ...Object.values(PHRASES).flat(), ...rowsOf('names').flatMap((name) => [name, spacedNameOf(name)])],
    null
  ),
]
