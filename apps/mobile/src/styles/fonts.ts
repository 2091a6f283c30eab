import Ionicons from '@expo/vector-icons/Ionicons'
import type { FontSource } from 'expo-font'

/** The names are the families in tokens.layout.css. */
export const FONTS: Record<string, FontSource> = {
  Pretendard: require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  PretendardStrong: require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf'),
  Jua: require('../../generated/Jua-Latin.ttf'),
  ...Ionicons.font,
}
