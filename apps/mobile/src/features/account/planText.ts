import type { Me } from '@pet-trade/core/api/users'
import { dayText } from '@/lib/dates'
import { i18n } from '@/lib/i18n'

/** The player's plan, in a line. */
export const planText = (me: Me | null): string => {
  if (!me?.proExpiresAt) return i18n.t(me?.isPro ? 'account.pro.active' : 'account.pro.free')
  return i18n.t(me.isPro ? 'account.pro.until' : 'account.pro.ended', { day: dayText(me.proExpiresAt) })
}
