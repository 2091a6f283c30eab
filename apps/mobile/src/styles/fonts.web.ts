import { FontDisplay, type FontSource } from 'expo-font'

/** Cut down by build/fonts.js. Text shows in a system font until its own arrives, and icons wait unseen. */
export const FONTS: Record<string, FontSource> = {
  Pretendard: { uri: require('../../generated/Pretendard-Regular.otf'), display: FontDisplay.SWAP },
  PretendardStrong: { uri: require('../../generated/Pretendard-SemiBold.otf'), display: FontDisplay.SWAP },
  Jua: { uri: require('../../generated/Jua-Latin.ttf'), display: FontDisplay.SWAP },
  Ionicons: { uri: require('../../generated/Ionicons.ttf'), display: FontDisplay.BLOCK },
}

export const ICON_CODES: Record<string, number> = require('../../generated/Ionicons.json')
