import Ionicons from '@expo/vector-icons/Ionicons'
import { FontDisplay, type FontSource } from 'expo-font'

const swapped = (uri: number): FontSource => ({ uri, display: FontDisplay.SWAP })

/** The names are the families in tokens.layout.css. */
export const FONTS: Record<string, FontSource> = {
  Pretendard: swapped(require('pretendard-std/dist/public/static/PretendardStd-Regular.otf')),
  PretendardStrong: swapped(require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf')),
  Jua: swapped(require('../../generated/Jua-Latin.ttf')),
  ...Ionicons.font,
}
