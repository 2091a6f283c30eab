import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { Text } from 'react-native'

interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap
  size: number
  color: string
}

/** One character of the icon font. The library's component waits for the font, which shifts the layout when it arrives. */
export default function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <Text
      aria-hidden
      className="leading-none select-none"
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, width: size, color }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  )
}
