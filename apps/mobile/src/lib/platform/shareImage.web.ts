import type { View } from 'react-native'

/** Downloads a picture of the view. */
export const shareImage = async (view: View, name: string): Promise<void> => {
  const { toPng } = await import('html-to-image')
  const href = await toPng(view as unknown as HTMLElement, { pixelRatio: 3 })
  Object.assign(document.createElement('a'), { href, download: `${name}.png` }).click()
}
