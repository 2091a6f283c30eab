import { penTime, reminderTime, SECOND_MS } from '@pet-trade/core'
import { useEffect, useState } from 'react'
import { useIsLogging } from './logGrowth'
import { useTracked } from './store'

/** The device's time, as reminders ring by it. It moves only when a pet comes due, and not while the player is logging. */
export const useDueClock = (): number => {
  const [now, setNow] = useState(Date.now)
  const isLogging = useIsLogging()
  const next = useTracked(({ pets }) =>
    Math.min(...[...pets.map(reminderTime), ...pets.map(penTime)].filter((time) => time > now))
  )
  useEffect(() => {
    if (isLogging || next === Infinity) return
    const timer = setInterval(() => next <= Date.now() && setNow(Date.now()), SECOND_MS)
    return () => clearInterval(timer)
  }, [next, isLogging])
  return now
}
