import { create } from 'zustand'

export interface Toast {
  tone: 'success' | 'error' | 'info'
  message: string
  action?: { label: string; run: () => void }
}

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }))

const showAs =
  (tone: Toast['tone']) =>
  (message: string, action?: Toast['action']): void =>
    useToast.setState({ current: { tone, message, action } })

export const toast = { success: showAs('success'), error: showAs('error'), info: showAs('info') }

export const hideToast = (): void => useToast.setState({ current: null })
