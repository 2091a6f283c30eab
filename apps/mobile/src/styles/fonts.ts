import Ionicons from '@expo/vector-icons/Ionicons'
import { FontDisplay, type FontSource } from 'expo-font'

/** A browser shows text in a system font until its own arrives. */
const textFont = (uri: string | number): FontSource => ({ uri, display: FontDisplay.SWAP })

/** The names are the families in tokens.layout.css. */
export const FONTS: Record<string, FontSource> = {
  Pretendard: textFont(require('../../generated/Pretendard-Regular.otf')),
  PretendardStrong: textFont(require('../../generated/Pretendard-SemiBold.otf')),
  Jua: textFont(require('../../generated/Jua-Latin.ttf')),
  ...Ionicons.font,
}
