import type { ColorToken } from '@/styles/palette'

export type Tone = 'neutral' | 'brand' | 'win' | 'fair' | 'lose' | 'warn' | 'boost'

/** A soft ground with text and an icon that keep their contrast on it. */
export const TONES: Record<Tone, { ground: string; text: string; icon: ColorToken }> = {
  neutral: { ground: 'bg-sunken', text: 'text-muted', icon: 'muted' },
  brand: { ground: 'bg-tint', text: 'text-brand', icon: 'brand' },
  win: { ground: 'bg-win-soft', text: 'text-win', icon: 'win' },
  fair: { ground: 'bg-fair-soft', text: 'text-fair', icon: 'fair' },
  lose: { ground: 'bg-lose-soft', text: 'text-lose', icon: 'lose' },
  warn: { ground: 'bg-warn-soft', text: 'text-warn', icon: 'warn' },
  boost: { ground: 'bg-boost-soft border border-boost-line', text: 'text-boost', icon: 'boost' },
}
