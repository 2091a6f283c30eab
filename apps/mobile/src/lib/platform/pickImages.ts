import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync, type ImagePickerAsset } from 'expo-image-picker'

const shrink = async ({ uri, width, height }: ImagePickerAsset, maxSide: number): Promise<string> => {
  const editor = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > maxSide) editor.resize(width > height ? { width: maxSide } : { height: maxSide })
  return (await (await editor.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri
}

/** Lets the player choose pictures and shrinks them. Returns their URIs, none on cancel. Throws on a file that is no picture. */
export const pickImages = async ({ limit, maxSide }: { limit: number; maxSide: number }): Promise<string[] | 'denied'> => {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied'
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  })
  return Promise.all((assets ?? []).slice(0, limit).map((asset) => shrink(asset, maxSide)))
}
