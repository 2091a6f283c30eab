import { MINUTE_MS } from '@pet-trade/core'

/** A browser downloads the file. */
export const shareCsv = async (text: string, name: string): Promise<void> => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS)
}
