import { MINUTE_MS } from '@pet-trade/core'
import { useSyncExternalStore } from 'react'
import { serverNow } from '@/lib/serverClock'

/** Whether the server's clock has yet to reach `time`. The component is drawn again at the moment it does. */
export const useIsBefore = (time: string | null | undefined): boolean => {
  const end = time ? Date.parse(time) : 0
  const subscribe = (onChange: () => void) => {
    let timer: ReturnType<typeof setTimeout> | undefined
    // One long timer would run late after the device has slept.
    const wait = (): void => {
      onChange()
      if (serverNow() < end) timer = setTimeout(wait, Math.min(end - serverNow(), MINUTE_MS))
    }
    wait()
    return () => clearTimeout(timer)
  }
  return useSyncExternalStore(subscribe, () => serverNow() < end)
}
