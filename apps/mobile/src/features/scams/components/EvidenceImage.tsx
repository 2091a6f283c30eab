import { Image, type ImageContentFit } from 'expo-image'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/Icon'
import { bearer } from '@/lib/api/client'
import { urlOf } from '@/lib/serverUrl'
import { useToken } from '@/lib/session'

interface EvidenceImageProps {
  url: string
  alt: string
  fit: ImageContentFit
}

/**
 * Fills its parent. Evidence may be private, so it is asked for with the session and never kept on disk.
 * Given headers, expo-image fetches the picture itself on the web, where an `img` could not send them.
 */
export default function EvidenceImage({ url, alt, fit }: EvidenceImageProps): ReactElement {
  const { t } = useTranslation()
  const [failedUrl, setFailedUrl] = useState<string>()
  const authorization = bearer(useToken(({ token }) => token))
  const source = { uri: urlOf(url), headers: authorization ? { authorization } : undefined }

  return failedUrl === url ? (
    <View role="img" aria-label={t('scams.evidence.notLoaded')} className="flex-1 items-center justify-center">
      <Icon name="cloud-offline-outline" size={28} />
    </View>
  ) : (
    <Image
      recyclingKey={url}
      source={source}
      alt={alt}
      accessibilityLabel={alt}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUrl(url)}
    />
  )
}
