import type { ReactElement, SyntheticEvent } from 'react'
import { addressOf, isInMemory, type Picture } from './art/artInMemory'

interface TileImageProps {
  source: Picture
  alt: string
  contentFit: 'contain'
  style: { width: number; height: number }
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
      // An element that is used again shows its last picture until the next has arrived: the wrong pet, on a slow network.
      key={isInMemory(source) ? 'ready' : addressOf(source)}
      src={addressOf(source)}
      alt={alt}
      draggable={false}
      onError={hideUntilLoaded}
      style={{ ...style, objectFit: contentFit, position: 'relative' }}
    />
  )
}
