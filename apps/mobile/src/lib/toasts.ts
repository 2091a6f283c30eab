import { create } from 'zustand'

export interface Toast {
  tone: 'success' | 'error' | 'info'
  message: string
  action?: { label: string; run: () => void }
}

export const useToast = create<{ current: Toast | null; footerHeight: number }>(() => ({ current: null, footerHeight: 0 }))

const showAs =
  (tone: Toast['tone']) =>
  (message: string, action?: Toast['action']): void =>
    useToast.setState({ current: { tone, message, action } })

export const toast = { success: showAs('success'), error: showAs('error'), info: showAs('info') }

export const hideToast = (): void => useToast.setState({ current: null })

/** Lifts toasts over a footer, until the returned function is called. */
export const keepToastsAbove = (footerHeight: number): (() => void) => {
  useToast.setState({ footerHeight })
  return () => useToast.setState({ footerHeight: 0 })
}
