import { startTransition, useEffect, useState } from 'react'

/** Follows `value` once its frame has been drawn. React starts a `useDeferredValue` render before that, which delays the frame. */
export const useAfterPaint = <Value>(value: Value): Value => {
  const [followed, setFollowed] = useState(value)
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setFollowed(value)))
    })
    return () => cancelAnimationFrame(frame)
  }, [value])
  return followed
}
