import { Asset } from 'expo-asset'
import type { ReactElement, SyntheticEvent } from 'react'

interface TileImageProps {
  source: string | number
  alt: string
  contentFit: 'contain'
  style: { width: number; height: number }
}

const addresses = new Map<TileImageProps['source'], string>()

/** Expo parses a URL each time that it is asked. */
const addressOf = (source: TileImageProps['source']): string => {
  if (!addresses.has(source)) addresses.set(source, Asset.fromModule(source).uri)
  return addresses.get(source)!
}

/** Offline, a picture that is not cached would show as the browser's broken image. */
const hideUntilLoaded = ({ currentTarget: image }: SyntheticEvent<HTMLImageElement>): void => {
  image.style.visibility = 'hidden'
  image.addEventListener('load', () => (image.style.visibility = ''), { once: true })
}

/** In a browser, expo-image measures itself on every render, which forces a layout for each tile that changes. */
export default function TileImage({ source, alt, contentFit, style }: TileImageProps): ReactElement {
  return (
    <img
      src={addressOf(source)}
      alt={alt}
      draggable={false}
      onError={hideUntilLoaded}
      style={{ ...style, objectFit: contentFit, position: 'relative' }}
    />
  )
}
