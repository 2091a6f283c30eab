import { createContext, useContext } from 'react'
import { useCSSVariable } from 'uniwind'

const TOKENS = [
  'page',
  'surface',
  'sunken',
  'ink',
  'muted',
  'subtle',
  'line',
  'line-strong',
  'brand',
  'brand-soft',
  'tint',
  'tint-strong',
  'fill',
  'on-fill',
  'inverse',
  'on-inverse',
  'inverse-brand',
  'backdrop',
  'boost',
  'boost-soft',
  'boost-line',
  'win',
  'win-soft',
  'fair',
  'fair-soft',
  'lose',
  'lose-soft',
  'warn',
  'warn-soft',
  'neon',
  'alert-fill',
  'on-mark',
] as const

export type ColorToken = (typeof TOKENS)[number]
export type Palette = Record<ColorToken, string>

const VARIABLES = TOKENS.map((token) => `--color-${token}`)

/** Reads the current theme's colour tokens. Only the theme provider calls this. */
export const useThemeColors = (): Palette => {
  const colors = useCSSVariable(VARIABLES)
  return Object.fromEntries(TOKENS.map((token, index) => [token, colors[index]])) as Palette
}

export const PaletteContext = createContext({} as Palette)

/** The colour tokens as values, for what cannot take a class: SVG, icons and third-party props. */
export const usePalette = (): Palette => useContext(PaletteContext)
