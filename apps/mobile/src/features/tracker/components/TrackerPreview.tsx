import { applyEdit, isGrown, sizesOf, type Pet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { editsFor, type GrowthStep } from '@/features/tracker/logGrowth'
import { petName } from '@/features/tracker/petText'
import { useTracked } from '@/features/tracker/store'
import { goTo } from '@/lib/navigation'
import GrowthSummary from './GrowthSummary'
import LogButtons from './LogButtons'
import PetHeading from './PetHeading'

const SAMPLE: Pet = {
  id: 'sample',
  itemId: 'frost-dragon',
  form: 'FR',
  nickname: null,
  stage: 'pre_teen',
  tasks: 28,
  remindAt: null,
}

const PERKS = [
  ['log', 'thumbs-up-outline'],
  ['remind', 'notifications-outline'],
  ['plan', 'sparkles-outline'],
] as const satisfies [string, IconName][]

/** What Pro would bring, with a working card that keeps nothing. */
export default function TrackerPreview(): ReactElement {
  const { t } = useTranslation()
  const rules = useTracked((state) => state.rules)
  const [history, setHistory] = useState([SAMPLE])
  const pet = history.at(-1)!
  const sizes = sizesOf(pet.itemId, rules)

  const grow = (step: GrowthStep): void => {
    const after = applyEdit({ pets: [pet], taskDays: {} }, editsFor(pet, step, rules)[0], rules)
    if (typeof after !== 'string') setHistory([...history, ...after.pets])
  }

  return (
    <Screen
      title={t('tracker.title')}
      footer={<Button icon="star-outline" label={t('common.seePro')} onPress={() => goTo('Paywall')} />}
    >
      <Badge tone="brand" icon="star" label={t('common.proTitle')} className="self-start" />
      <Text variant="title" role="heading" aria-level={2}>
        {t('tracker.preview.title')}
      </Text>
      {PERKS.map(([perk, icon]) => (
        <View key={perk} className="flex-row items-center gap-3">
          <Icon name={icon} color="brand" />
          <Text className="flex-1">{t(`tracker.preview.perks.${perk}`)}</Text>
        </View>
      ))}
      <Card className="gap-2">
        <Badge label={t('tracker.preview.sample')} className="self-start" />
        <PetHeading {...SAMPLE} catalogue={rules.catalogue} />
        <GrowthSummary pet={pet} name={petName(pet, rules.catalogue)} sizes={sizes} days={0} />
        <LogButtons
          countsTasks={sizes !== null}
          isGrown={isGrown(pet)}
          canUndo={history.length > 1}
          onStep={grow}
          onUndo={() => setHistory(history.slice(0, -1))}
        />
      </Card>
    </Screen>
  )
}
