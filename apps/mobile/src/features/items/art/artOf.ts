import type { Item } from '@pet-trade/core'
import { accentOf } from './accentOf'
import { DRAGONS } from './dragons'
import { glyphNameOf } from './glyphNameOf'
import { GLYPHS } from './glyphs'

export interface Art {
  /** An image source. */
  glyph: number
  /** The colour behind the glyph, so that two dragons differ. It is pale in both themes, so that a dark pet shows. */
  disc: string
}

const ACCENT_SHARE = 0.32

const paled = (hex: string): string =>
  `rgb(${hex.match(/\w\w/g)!.map((channel) => Math.round(255 - (255 - parseInt(channel, 16)) * ACCENT_SHARE))})`

const draw = (item: Pick<Item, 'name' | 'category'>): Art => {
  const [name, accent] = [glyphNameOf(item), accentOf(item.name)]
  return { glyph: name === 'dragon' ? DRAGONS[accent]! : GLYPHS[name], disc: paled(accent) }
}

const known = new Map<string, Art>()

export const artOf = (item: Pick<Item, 'name' | 'category'>): Art => {
  const key = `${item.category}:${item.name}`
  const art = known.get(key) ?? draw(item)
  known.set(key, art)
  return art
}
