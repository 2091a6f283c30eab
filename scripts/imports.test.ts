import { readdirSync, readFileSync } from 'node:fs'
import { posix } from 'node:path'
import { describe, expect, test } from 'vitest'

const ALIASES = { '@/': '', '#server/': '', '#features/': 'features/' }
const moduleOf = (path) => path.replace(/(\.web)?\.tsx?$/, '').replace(/\/index$/, '')

/** Each import that runs, as [from, to]. Imports of types alone are erased. */
const importsUnder = (root) =>
  readdirSync(root, { recursive: true })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|testing\//.test(file))
    .flatMap((file) =>
      [...readFileSync(`${root}/${file}`, 'utf8').matchAll(/^(?:import|export) (?!type )[^'=]*?from '(.+)'/gm)].flatMap(
        ([, path]) => {
          const alias = Object.keys(ALIASES).find((start) => path.startsWith(start))
          const target = alias
            ? path.replace(alias, ALIASES[alias])
            : path.startsWith('.') && posix.join(posix.dirname(file), path)
          return target ? [[moduleOf(file), moduleOf(target)]] : []
        }
      )
    )

/** Drops every link that nothing leads to or that leads nowhere, until only cycles are left. */
const cyclesIn = (links) => {
  const [starts, ends] = [0, 1].map((end) => new Set(links.map((link) => link[end])))
  const left = links.filter(([from, to]) => from !== to && ends.has(from) && starts.has(to))
  return left.length < links.length ? cyclesIn(left) : [...new Set(left.map((link) => link.join(' > ')))]
}

const featureOf = (module) => module.match(/^features\/[^/]+/)?.[0] ?? module

describe.each(['apps/mobile/src', 'apps/server/src', 'packages/core/src'])('%s', (root) => {
  const links = importsUnder(root)

  test('no files import each other in a cycle', () => {
    expect(links.length).toBeGreaterThan(100)
    expect(cyclesIn(links)).toEqual([])
  })

  test('no features do', () => expect(cyclesIn(links.map((link) => link.map(featureOf)))).toEqual([]))
})
