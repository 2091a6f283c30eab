import { DAY_MS, HOUR_MS } from '@pet-trade/core'
import { act, renderHook } from '@testing-library/react-native'
import { noteServerTime } from '@/lib/serverClock'
import { useIsBoosted } from './useIsBoosted'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  ['two days fast', -2 * DAY_MS, HOUR_MS, DAY_MS],
  ['two days slow', 2 * DAY_MS, HOUR_MS, DAY_MS],
  ['right, when the trade closes first', 0, DAY_MS, HOUR_MS],
])('a boost ends on time on a device whose clock is %s', (_name, offset, boostLeft, tradeLeft) => {
  const now = Date.now() + offset
  noteServerTime(now)
  const trade = { boostedUntil: new Date(now + boostLeft).toISOString(), closesAt: new Date(now + tradeLeft).toISOString() }
  const { result } = renderHook(() => useIsBoosted(trade))

  act(() => jest.advanceTimersByTime(HOUR_MS - 1))
  expect(result.current).toBe(true)
  act(() => jest.advanceTimersByTime(1))
  expect(result.current).toBe(false)
})
