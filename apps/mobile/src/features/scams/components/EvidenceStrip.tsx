import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import EvidenceImage from './EvidenceImage'
import EvidenceViewer from './EvidenceViewer'

/** A report's pictures as thumbnails. A tap opens one at full size. */
export default function EvidenceStrip({ urls }: { urls: string[] }): ReactElement | null {
  const { t } = useTranslation()
  const [openUrl, setOpenUrl] = useState<string>()
  if (urls.length === 0) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <Pressable
          key={url}
          role="button"
          aria-label={t('scams.evidence.picture', { number: index + 1, total: urls.length })}
          onPress={() => setOpenUrl(url)}
          className="border-line bg-sunken size-18 overflow-hidden rounded-lg border"
        >
          <EvidenceImage url={url} alt="" fit="cover" />
        </Pressable>
      ))}
      {openUrl && urls.includes(openUrl) ? (
        <EvidenceViewer urls={urls} first={urls.indexOf(openUrl)} onClose={() => setOpenUrl(undefined)} />
      ) : null}
    </View>
  )
}
