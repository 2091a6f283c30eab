import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, type ReactNode } from 'react'
import { useColorScheme, View } from 'react-native'
import { Portal, ThemeProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import ConfirmHost from '@/components/ConfirmHost'
import { coveredProps, overlays } from '@/components/pile'
import TapShield from '@/components/TapShield'
import { queryClient } from '@/lib/api/queryClient'
import { i18n } from '@/lib/i18n'
import { navigationRef } from '@/lib/navigation'
import { KeyboardProvider } from '@/lib/platform/keyboard'
import { useReducedMotion } from '@/lib/platform/motion'
import { navigationThemeOf, paperThemeOf } from '@/styles/libraryThemes'
import { PaletteContext, useThemeColors } from '@/styles/palette'
import CrashBoundary from './CrashBoundary'
import { linking } from './linking'

const DOCUMENT_TITLE = { formatter: () => i18n.t('common.appName') }

function Page({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(overlays, (open) => open.length > 0)
  return (
    <View role="main" collapsable={false} className="bg-page flex-1" {...coveredProps(isCovered)}>
      {children}
    </View>
  )
}

export default function Providers({ children }: { children: ReactNode }): ReactElement {
  const palette = useThemeColors()
  const isDark = useColorScheme() === 'dark'
  const isStill = useReducedMotion()

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <PaletteContext value={palette}>
          <ThemeProvider theme={paperThemeOf(palette, isDark, isStill)}>
            <CrashBoundary>
              <NavigationContainer
                ref={navigationRef}
                theme={navigationThemeOf(palette, isDark)}
                linking={linking}
                documentTitle={DOCUMENT_TITLE}
              >
                <KeyboardProvider>
                  <Portal.Host>
                    <Page>{children}</Page>
                    <ConfirmHost />
                  </Portal.Host>
                </KeyboardProvider>
                <TapShield />
              </NavigationContainer>
            </CrashBoundary>
            <StatusBar style="auto" />
          </ThemeProvider>
        </PaletteContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  )
}
