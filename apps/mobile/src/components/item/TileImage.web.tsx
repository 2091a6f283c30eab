import { Asset } from 'expo-asset'
import type { ReactElement } from 'react'

interface TileImageProps {
  source: string | number
  alt: string
  contentFit: 'contain'
  style: { width: number; height: number }
}

/** In a browser, expo-image measures itself on every render, which forces a layout for each tile that changes. */
export default function TileImage({ source, alt, contentFit, style }: TileImageProps): ReactElement {
  return (
    <img
      src={Asset.fromModule(source).uri}
      alt={alt}
      draggable={false}
      style={{ ...style, objectFit: contentFit, position: 'relative' }}
    />
  )
}
