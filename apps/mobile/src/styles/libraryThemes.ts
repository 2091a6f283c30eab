import { DefaultTheme, type Theme } from '@react-navigation/native'
// Paper's Babel plugin cannot trim an import of MD3LightTheme or MD3DarkTheme, which would bundle the whole library.
import { DefaultTheme as PaperTheme } from 'react-native-paper'
import type { Palette } from './palette'

export const paperThemeOf = (palette: Palette, dark: boolean, isStill: boolean): typeof PaperTheme => ({
  ...PaperTheme,
  dark,
  roundness: 12,
  animation: { scale: isStill ? 0 : 1 },
  colors: {
    ...PaperTheme.colors,
    primary: palette.fill,
    surface: palette.surface,
    surfaceVariant: palette.line,
    inverseSurface: palette.inverse,
    backdrop: palette.backdrop,
  },
})

export const navigationThemeOf = (palette: Palette, dark: boolean): Theme => ({
  ...DefaultTheme,
  dark,
  colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.page, card: palette.surface },
})
