import { appraise, encodeTrade } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { MAX_CHECKS, useChecks, type Check } from '@/features/calculator/checks'
import { replaceDraft } from '@/features/calculator/replaceDraft'
import { useCatalogue } from '@/features/items'
import { SidesSummary, VerdictBadge } from '@/features/sides'
import { useTimeAgo } from '@/lib/dates'

export default function ChecksSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const catalogue = useCatalogue()
  const { checks } = useChecks()

  const reopen = ({ sides }: Check): void => {
    onClose()
    replaceDraft(sides)
  }

  return (
    <Sheet title={t('calculator.checks.title')} onClose={onClose} scrolls={false}>
      <List
        data={checks}
        keyExtractor={({ sides }) => encodeTrade(sides)}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title={t('calculator.checks.empty')}
            hint={t('calculator.checks.emptyHint', { max: MAX_CHECKS })}
          />
        }
        renderItem={({ item: check }) => (
          <Card testID="check" onPress={() => reopen(check)} className="gap-2">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <VerdictBadge verdict={appraise(check.sides, catalogue).verdict} />
              <Text variant="caption">{timeAgo(check.checkedAt)}</Text>
            </View>
            <SidesSummary sides={check.sides} />
          </Card>
        )}
      />
    </Sheet>
  )
}
