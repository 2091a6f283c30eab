import { PixelRatio, Platform, type DimensionValue, type ViewStyle } from 'react-native'

/** A flex basis that grows with the text size, so that a wrapping row breaks before large text is squeezed. */
export const roomForText = (px: number): Pick<ViewStyle, 'flexBasis'> => ({
  flexBasis: Platform.OS === 'web' ? (`${px / 16}rem` as DimensionValue) : px * PixelRatio.getFontScale(),
})
