import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { formatRelative } from 'date-fns/formatRelative'
import { MINUTE_MS, utcDayOf } from '@pet-trade/core'
import { useNow } from './hooks/useNow'
import { i18n } from './i18n'

type Time = string | number | Date

/** Writes how long ago a time was, and draws the component again as that changes. */
export const useTimeAgo = (): ((time: Time) => string) => {
  const now = useNow(MINUTE_MS)
  return (time) =>
    now - new Date(time).getTime() < MINUTE_MS ? i18n.t('common.justNow') : formatDistanceStrict(time, now, { addSuffix: true })
}

/** These three are in the device's time zone. */
export const dayText = (time: Time): string => format(time, 'MMM d, yyyy')
export const clockText = (time: Time): string => format(time, 'h:mm a')
export const dayAndClockText = (time: Time): string => format(time, 'EEE, MMM d, h:mm a')

/** "today at 5:00 PM" for yesterday, today and tomorrow, and otherwise the day and time. */
export const whenText = (time: Time, now: number): string =>
  Math.abs(differenceInCalendarDays(time, now)) <= 1 ? formatRelative(time, now) : dayAndClockText(time)

export const useWhen = (): ((time: Time) => string) => {
  const now = useNow(MINUTE_MS)
  return (time) => whenText(time, now)
}

/** The UTC day. Value sheets date their rows by it, so a device west of Greenwich must not show the day before. */
export const utcDayText = (time: Time): string => dayText(`${utcDayOf(new Date(time))}T12:00:00`)
