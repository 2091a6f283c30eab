import { startTransition, useEffect, useState } from 'react'

const SETTLE_MS = 120

/** Follows `value` once it has been drawn and has stopped changing. `useDeferredValue` starts before the frame, and delays it. */
export const useSettled = <Value>(value: Value): Value => {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [value])
  return settled
}
