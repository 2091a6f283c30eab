import CODES from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'
import type { ReactElement } from 'react'

interface GlyphProps {
  name: keyof typeof CODES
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
      {String.fromCodePoint(CODES[name])}
    </span>
  )
}
