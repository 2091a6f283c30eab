import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker'

/** JPEG turns see-through parts black, so a small picture stays a PNG. A large one would be slow to send. */
const MAX_PNG_SIDE = 800

const shrink = async ({ uri, width, height, mimeType }: ImagePickerAsset, maxSide: number): Promise<string> => {
  const editor = ImageManipulator.manipulate(uri)
  // The picker gives 0 for a size that it does not know.
  if ((Math.max(width, height) || Infinity) > maxSide) editor.resize(width > height ? { width: maxSide } : { height: maxSide })
  const image = await editor.renderAsync()
  const format = maxSide <= MAX_PNG_SIDE && mimeType !== 'image/jpeg' ? SaveFormat.PNG : SaveFormat.JPEG
  const saved = await image.saveAsync({ format, compress: 0.8 })
  editor.release()
  image.release()
  return saved.uri
}

/** Lets the player choose pictures and shrinks them. Returns their URIs, none on cancel. Throws on a file that is no picture. */
export const pickImages = async ({ limit, maxSide }: { limit: number; maxSide: number }): Promise<string[] | 'denied'> => {
  // The system's picker hands over only what is chosen, so the app asks for no permission. A phone may still refuse it.
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch((error: Error) => (/permission/i.test(error.message) ? null : Promise.reject(error)))
  if (!picked) return 'denied'
  const uris: string[] = []
  // One at a time: a decoded photo takes some 50 MB.
  for (const asset of (picked.assets ?? []).slice(0, limit)) uris.push(await shrink(asset, maxSide))
  return uris
}
