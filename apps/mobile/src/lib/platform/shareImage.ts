import { shareAsync } from 'expo-sharing'
import type { View } from 'react-native'
import { captureRef } from 'react-native-view-shot'

/** Opens the system's share sheet on a picture of the view, which needs `collapsable={false}`. */
export const shareImage = async (view: View, name: string): Promise<void> => {
  const path = await captureRef(view, { format: 'png', fileName: name })
  // iOS gives a bare path, and Android a file URL.
  await shareAsync(path.replace(/^\//, 'file:///'), { mimeType: 'image/png', UTI: 'public.png' })
}
