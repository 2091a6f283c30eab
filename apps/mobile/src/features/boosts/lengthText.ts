import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pet-trade/core'
import { i18n } from '@/lib/i18n'

const partsOf = (ms: number): { hours: number; minutes: number } => ({
  hours: Math.floor(ms / HOUR_MS),
  minutes: Math.floor((ms % HOUR_MS) / MINUTE_MS),
})

/** "3 h 20 min". */
export const lengthText = (ms: number): string => {
  if (ms < MINUTE_MS) return i18n.t('boosts.length.underMinute')
  const parts = partsOf(ms)
  return i18n.t(`boosts.length.${parts.hours === 0 ? 'minutes' : parts.minutes === 0 ? 'hours' : 'both'}`, parts)
}

/** "23:59:07". */
export const countdownText = (ms: number): string => {
  const left = Math.max(0, ms)
  const { hours, minutes } = partsOf(left)
  return [hours, minutes, Math.floor((left % MINUTE_MS) / SECOND_MS)].map((part) => String(part).padStart(2, '0')).join(':')
}
