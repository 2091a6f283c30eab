import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import EvidenceImage from './EvidenceImage'
import Zoomable from './Zoomable'

interface EvidenceViewerProps {
  urls: string[]
  first: number
  onClose: () => void
}

export default function EvidenceViewer({ urls, first, onClose }: EvidenceViewerProps): ReactElement {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState(first)
  const index = Math.min(chosen, urls.length - 1)
  const position = t('scams.evidence.picture', { number: index + 1, total: urls.length })

  const pager = (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        label={t('scams.evidence.previous')}
        disabled={index === 0}
        onPress={() => setChosen(index - 1)}
      />
      <Text variant="label" className="shrink text-center">
        {position}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('scams.evidence.next')}
        disabled={index === urls.length - 1}
        onPress={() => setChosen(index + 1)}
      />
    </View>
  )

  return (
    <Sheet title={t('scams.evidence.title')} onClose={onClose} scrolls={false} footer={pager}>
      <Zoomable key={index}>
        <EvidenceImage url={urls[index]!} alt={position} fit="contain" />
      </Zoomable>
    </Sheet>
  )
}
