import { useCallback, useLayoutEffect, useRef } from 'react'

/** One function for the component's life that calls the latest `callback`, so that memoised children do not redraw. */
export const useStableCallback = <Args extends unknown[]>(callback: (...args: Args) => void): ((...args: Args) => void) => {
  const latest = useRef(callback)
  useLayoutEffect(() => {
    latest.current = callback
  })
  return useCallback((...args) => latest.current(...args), [])
}
