import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
// Paper's Babel plugin cannot trim an import of MD3LightTheme or MD3DarkTheme, which would bundle the whole library.
import { View } from 'react-native'
import { DefaultTheme as PaperTheme, Portal, ThemeProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import ConfirmHost from '@/components/ConfirmHost'
import { coveredProps, useOverlays } from '@/components/overlays'
import ToastHost from '@/components/ToastHost'
import { queryClient } from '@/lib/api/queryClient'
import { i18n } from '@/lib/i18n'
import { navigationRef } from '@/lib/navigation'
import { PaletteContext, useThemeColors } from '@/styles/palette'
import CrashBoundary from './CrashBoundary'
import { linking } from './linking'

const DOCUMENT_TITLE = { formatter: () => i18n.t('common.appName') }

function Page({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlays(({ open }) => open.length > 0)
  return (
    <View role="main" collapsable={false} className="bg-page flex-1" {...coveredProps(isCovered)}>
      {children}
    </View>
  )
}

export default function Providers({ children }: { children: ReactNode }): ReactElement {
  const palette = useThemeColors()
  const isDark = useColorScheme() === 'dark'
  const navigation = isDark ? DarkTheme : DefaultTheme
  const shared = { primary: palette.brand, background: palette.page }
  const themes = {
    paper: {
      ...PaperTheme,
      dark: isDark,
      colors: { ...PaperTheme.colors, ...shared, surface: palette.surface, onSurface: palette.ink },
    },
    navigation: { ...navigation, colors: { ...navigation.colors, ...shared, card: palette.surface, border: palette.line } },
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <PaletteContext value={palette}>
          <ThemeProvider theme={themes.paper}>
            <CrashBoundary>
              <NavigationContainer ref={navigationRef} theme={themes.navigation} linking={linking} documentTitle={DOCUMENT_TITLE}>
                <Portal.Host>
                  <Page>{children}</Page>
                  <ConfirmHost />
                </Portal.Host>
                <ToastHost />
              </NavigationContainer>
            </CrashBoundary>
            <StatusBar style="auto" />
          </ThemeProvider>
        </PaletteContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  )
}
