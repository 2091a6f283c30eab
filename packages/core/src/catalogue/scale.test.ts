import { expect, test } from 'vitest'
import { MAX_UNITS, rescaled, scaleBetween } from '../index'

const scaleOf = (...ratios) =>
  scaleBetween(
    ratios.map((ratio) => [
      { FR: 1000, NP: 0 },
      { FR: 1000 * ratio, N: 5 },
    ])
  )

test('the scale is what most items agree on, whatever a few do', () => {
  expect(scaleOf(100, 110, 90, 1, 5000)).toEqual({ factor: 100, isOther: true })
  expect(scaleOf(0.01, 0.01, 0.01)).toEqual({ factor: 0.01, isOther: true })
  expect(scaleOf()).toEqual({ factor: 1, isOther: false })
})

test('a drift, a jump of two items and scattered changes are no other scale', () => {
  for (const ratios of [
    [1.3, 1.4, 1.3],
    [100, 100],
    [3, 10, 40, 200],
  ])
    expect(scaleOf(...ratios).isOther).toBe(false)
})

test('the floor that a list gives its many cheap items does not count', () => {
  const [dear, cheap] = [Array(150).fill([{ FR: 9000 }, { FR: 9000 }]), Array(2000).fill([{ NP: 1 }, { NP: 10 }])]
  expect(scaleBetween([...cheap, ...dear])).toEqual({ factor: 1, isOther: false })
})

test('a rescaled value is whole, within the limit, and 0 only if it was', () => {
  expect([rescaled(15, 0.5), rescaled(3, 0.001), rescaled(0, 9), rescaled(MAX_UNITS, 9)]).toEqual([8, 1, 0, MAX_UNITS])
})
