import { ITEM_GAP, PHRASES, phraseWith, type PhraseGroup } from '@pet-trade/core'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import Chip from '@/components/Chip'
import Text from '@/components/Text'
import UnderlineTabs from '@/components/UnderlineTabs'
import { ItemPicker } from '@/features/picker'

const GROUPS = Object.keys(PHRASES) as PhraseGroup[]

interface PhraseBoardProps {
  tradeButton: ReactNode
  onSend: (text: string) => void
}

/** Sits where a keyboard would. One tap sends a phrase, and one with a gap first asks for its item. */
export default function PhraseBoard({ tradeButton, onSend }: PhraseBoardProps): ReactElement {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const [group, setGroup] = useState<PhraseGroup>('ask')
  const [unfilled, setUnfilled] = useState<string | null>(null)

  return (
    <>
      <View className="flex-row items-center gap-0.5">
        {tradeButton}
        <UnderlineTabs
          label={t('chat.phrases')}
          options={GROUPS}
          value={group}
          labelOf={(name) => t(`chat.phraseGroups.${name}`)}
          onChange={setGroup}
          className="flex-1"
        />
      </View>
      {/* Its height is fixed, so that the tabs stay under the thumb. */}
      <ScrollView key={group} style={{ height: height * 0.23 }} contentContainerClassName="flex-row flex-wrap gap-x-1.5">
        {PHRASES[group].map((phrase) =>
          phrase.includes(ITEM_GAP) ? (
            <Chip
              key={phrase}
              label={phrase}
              icon="paw-outline"
              className="max-w-full grow"
              onPress={() => setUnfilled(phrase)}
            />
          ) : (
            <Chip key={phrase} label={phrase} className="max-w-full grow" onPress={() => onSend(phrase)} />
          )
        )}
      </ScrollView>
      <Text variant="caption" className="-my-1 text-center">
        {t('chat.phrasesOnly')}
      </Text>
      {unfilled && (
        <ItemPicker
          title={unfilled}
          onClose={() => setUnfilled(null)}
          onPick={(item, form) => {
            onSend(phraseWith(unfilled, item.name, form))
            setUnfilled(null)
          }}
        />
      )}
    </>
  )
}
