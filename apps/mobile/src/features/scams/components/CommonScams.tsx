import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'

const SCAMS = [
  ['goFirst', 'hand-left-outline'],
  ['switch', 'swap-horizontal-outline'],
  ['addAfter', 'hourglass-outline'],
  ['failTrade', 'close-circle-outline'],
  ['fakeStaff', 'id-card-outline'],
  ['outsideTrade', 'cash-outline'],
  ['middleman', 'people-outline'],
  ['makeNeon', 'sparkles-outline'],
  ['screenshot', 'image-outline'],
] as const satisfies [string, IconName][]

/** What the screen shows until a name is typed. */
export default function CommonScams(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <MenuCard>
        <MenuRow
          icon="document-text-outline"
          label={t('scams.myReports')}
          onPress={() => whenSignedIn(() => goTo('MyReports'))}
        />
      </MenuCard>
      <Section title={t('scams.commonScams')}>
        <Card className="gap-3">
          {SCAMS.map(([kind, icon]) => (
            <View key={kind} className="flex-row gap-3">
              <Icon name={icon} size={22} color="warn" />
              <View className="flex-1">
                <Text variant="label">{t(`scams.kinds.${kind}.name`)}</Text>
                <Text variant="meta">{t(`scams.kinds.${kind}.advice`)}</Text>
              </View>
            </View>
          ))}
        </Card>
      </Section>
    </>
  )
}
