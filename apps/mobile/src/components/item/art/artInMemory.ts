// For browsers only: a phone has the pictures inside the app.
import { Asset } from 'expo-asset'
import { DRAGONS } from './dragons'
import { GLYPHS } from './glyphs'

/** A bundled picture, or the address of an uploaded one. */
export type Picture = string | number

const addresses = new Map<Picture, string>()
/** A browser keeps a picture in memory for as long as an element refers to it. */
const held = new Map<Picture, HTMLImageElement>()

/** Expo parses a URL each time that it is asked. */
export const addressOf = (picture: Picture): string => {
  if (!addresses.has(picture)) addresses.set(picture, Asset.fromModule(picture).uri)
  return addresses.get(picture)!
}

export const isInMemory = (picture: Picture): boolean => held.has(picture)

const load = (picture: Picture): Promise<HTMLImageElement | null> =>
  new Promise((resolve) => {
    const image = new Image()
    image.onload = () => resolve(image)
    image.onerror = () => resolve(null)
    image.fetchPriority = 'low'
    image.src = addressOf(picture)
  })

/** Fetches the bundled pictures one at a time, so that a search waits for none and they show offline. It stops at a failure. */
export const loadArt = async (): Promise<void> => {
  for (const picture of [...Object.values(DRAGONS), ...Object.values(GLYPHS)]) {
    const image = held.get(picture) ?? (await load(picture))
    if (!image) return
    held.set(picture, image)
  }
}
