import type { ReactElement } from 'react'
import { ICON_CODES } from '@/styles/fonts.web'

interface GlyphProps {
  name: string
  size: number
  color: string
}

/** One character of the icon font. The library's component waits for the font, which shifts the layout when it arrives. */
export default function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span
      aria-hidden
      className="plain-text shrink-0 leading-none select-none"
      style={{ fontFamily: 'Ionicons', fontSize: size, width: size, color }}
    >
      {String.fromCodePoint(ICON_CODES[name]!)}
    </span>
  )
}
