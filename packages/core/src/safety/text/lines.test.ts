import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { findUnsafeText } from '.'

/** The lines are model-labelled. The rules were fitted to sets 1 to 3. Set 4 gives the manual's figures, so fit nothing to it. */
const linesOf = (name) =>
  readFileSync(new URL(`lines/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('# '))

const shareRefused = (lines) => lines.filter(findUnsafeText).length / lines.length

test.each([
  [1, 0.99],
  [2, 0.99],
  [3, 0.99],
  [4, 0.89],
])('set %i: at least %f of unsafe lines are refused, and no ordinary one', (set, share) => {
  expect(shareRefused(linesOf(`unsafe-${set}`))).toBeGreaterThanOrEqual(share)
  expect(linesOf(`ordinary-${set}`).filter(findUnsafeText)).toEqual([])
})
