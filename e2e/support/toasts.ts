import { expect } from '@playwright/test'

/** A toast lasts three seconds, and the server in this process can keep a test from looking for that long. So the page takes notes. */
export const recordToasts = (context) =>
  context.addInitScript(() => {
    const shown = (window.toastsShown = new Set())
    new MutationObserver(() => {
      const toast = document.querySelector('[data-testid=toast]')
      if (toast?.checkVisibility()) shown.add(toast.textContent)
    }).observe(document, { subtree: true, childList: true })
  })

/** Waits until a toast with this text has been shown since the page loaded. */
export const expectToast = (page, text) =>
  expect.poll(() => page.evaluate(() => [...window.toastsShown])).toContainEqual(expect.stringContaining(text))
