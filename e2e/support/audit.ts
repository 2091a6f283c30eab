import { readFileSync } from 'node:fs'

const TEXT_AREAS = [...readFileSync('apps/mobile/src/app/wording.ts', 'utf8').matchAll(/^ {2}(\w+),$/gm)].map(([, area]) => area)
const RAW_TEXT = new RegExp(`\\b(?:${TEXT_AREAS.join('|')})\\.[a-z]\\w+|\\{\\{\\w+|\\bundefined\\b|\\bNaN\\b`, 'g')

/** Runs in the page. */
const controlsOutOfView = () => {
  const isInScroller = (node) =>
    node && (['auto', 'scroll'].includes(getComputedStyle(node).overflowX) || isInScroller(node.parentElement))
  return [...document.querySelectorAll('button, a, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]')]
    .filter((control) => {
      const { left, right } = control.getBoundingClientRect()
      return (left < -1 || right > innerWidth + 1) && control.checkVisibility() && !isInScroller(control.parentElement)
    })
    .map((control) => `out of view: ${control.ariaLabel ?? control.textContent}`)
}

/** Runs in the page. */
const seriousViolations = async () => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], preload: false })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [{ html, failureSummary }] }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')} ${failureSummary}`)
}

/** Call once for a page, before it loads what `faultsOn` will judge. */
export const prepareAudit = async (page) => {
  // The server's policy would refuse axe in a script tag.
  await page.addInitScript({ path: 'node_modules/axe-core/axe.min.js' })
  await page.addInitScript(() => {
    window.refusedByPolicy = []
    addEventListener('securitypolicyviolation', (event) =>
      window.refusedByPolicy.push(`refused by ${event.violatedDirective}: ${event.blockedURI}`)
    )
  })
}

/** What is wrong with the screen in view. */
export const faultsOn = async (page) => {
  const refusals = await page.evaluate(() => window.refusedByPolicy.splice(0))
  const text = await page.evaluate(() =>
    [document.body.innerText, ...[...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel)].join('\n')
  )
  return [
    ...refusals,
    ...(text.match(RAW_TEXT) ?? []).map((raw) => `raw text: ${raw}`),
    ...(await page.evaluate(controlsOutOfView)),
    ...(await page.evaluate(seriousViolations)),
  ]
}
