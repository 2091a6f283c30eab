import { appraise, encodeTrade } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/commons/Card'
import EmptyState from '@/components/commons/EmptyState'
import List from '@/components/commons/List'
import Sheet from '@/components/commons/Sheet'
import Text from '@/components/commons/Text'
import SidesSummary from '@/components/trade/SidesSummary'
import VerdictBadge from '@/components/trade/VerdictBadge'
import { replaceDraft } from '@/features/calculator/replaceDraft'
import { timeAgo } from '@/lib/dates'
import { View } from '@/lib/platform/elements'
import { useCatalogue } from '@/store/catalogue'
import { MAX_CHECKS, useChecks, type Check } from '@/store/checks'

export default function ChecksSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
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
