import type { Item } from '@pet-trade/core'
import { accentOf } from './accentOf'
import { DRAGONS } from './dragons'
import { glyphNameOf } from './glyphNameOf'
import { GLYPHS } from './glyphs'

export interface Art {
  /** An image source. */
  glyph: number
  /** A hex colour to draw behind the glyph, so that two dragons differ. */
  accent: string
}

const draw = (item: Pick<Item, 'name' | 'category'>): Art => {
  const [name, accent] = [glyphNameOf(item), accentOf(item.name)]
  return { glyph: name === 'dragon' ? DRAGONS[accent]! : GLYPHS[name], accent }
}

const known = new Map<string, Art>()

export const artOf = (item: Pick<Item, 'name' | 'category'>): Art => {
  const key = `${item.category}:${item.name}`
  const art = known.get(key) ?? draw(item)
  known.set(key, art)
  return art
}
