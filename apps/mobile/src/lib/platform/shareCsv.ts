import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Opens the system's share sheet on a file, from where it can be saved or sent. */
export const shareCsv = async (text: string, name: string): Promise<void> => {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}
