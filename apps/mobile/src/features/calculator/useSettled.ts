import { startTransition, useEffect, useState } from 'react'

/** Follows `value` once it has been drawn and has held for `waitMs`. `useDeferredValue` starts before the frame, and delays it. */
export const useSettled = <Value>(value: Value, waitMs: number): Value => {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => startTransition(() => setSettled(value)), waitMs)))
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [value, waitMs])
  return settled
}
