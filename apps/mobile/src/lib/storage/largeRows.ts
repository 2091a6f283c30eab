import { deviceStorage } from './deviceStorage'

/** Android cannot read a row above about 2 MB. At three bytes a character, these parts stay under 1 MB. */
const PART_LENGTH = 300_000

export const removeLarge = (key: string): Promise<void> => deviceStorage.remove([key, ...deviceStorage.keysUnder(key)])

/** Stores a long text in parts. The row that lists them is written last, so an interrupted write leaves the old text whole. */
export const writeLarge = async (key: string, text: string): Promise<void> => {
  const batch = Math.random().toString(36).slice(2)
  const parts = Array.from({ length: Math.ceil(text.length / PART_LENGTH) }, (_, index) => `${key}/${batch}/${index}`)
  const old = deviceStorage.keysUnder(key)
  await Promise.all(
    parts.map((part, index) => deviceStorage.set(part, text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)))
  )
  await deviceStorage.set(key, parts.join('\n'))
  await deviceStorage.remove(old)
}

export const readLarge = (key: string): string | undefined => deviceStorage.get(key)?.split('\n').map(deviceStorage.get).join('')
