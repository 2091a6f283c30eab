import { SECOND_MS } from '@pet-trade/core'
import { AccessibilityInfo, Platform } from 'react-native'
import { create } from 'zustand'

export interface Toast {
  tone: 'success' | 'error' | 'info'
  message: string
  action?: { label: string; run: () => void }
  /** It moves from screen to screen with the player, but no longer than this. */
  until: number
}

export const useToast = create<{ current: Toast | null; count: number }>(() => ({ current: null, count: 0 }))

const showAs =
  (tone: Toast['tone']) =>
  (message: string, action?: Toast['action']): void => {
    // Android and the web read out a live region, which iOS lacks.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
    const until = Date.now() + (action || tone === 'error' ? 6 : 3) * SECOND_MS
    useToast.setState(({ count }) => ({ current: { tone, message, action, until }, count: count + 1 }))
  }

export const toast = { success: showAs('success'), error: showAs('error'), info: showAs('info') }

export const hideToast = (): void => useToast.setState({ current: null })
