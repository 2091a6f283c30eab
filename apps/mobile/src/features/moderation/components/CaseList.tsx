import { caseNumberOf } from '@pet-trade/core'
import type { CaseBrief } from '@pet-trade/core/api/moderation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { useTimeAgo } from '@/lib/dates'

export default function CaseList({ cases }: { cases: CaseBrief[] }): ReactElement[] {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  return cases.map(({ id, kind, status, text, openedAt }) => (
    <View key={id} className="border-line-strong border-l-2 pl-2">
      <Text variant="meta" numberOfLines={2}>
        {text ?? t('moderation.noText')}
      </Text>
      <Text variant="caption">
        {[t(`moderation.caseStatuses.${status}`), t(`moderation.kinds.${kind}`), timeAgo(openedAt), caseNumberOf(id)].join(' · ')}
      </Text>
    </View>
  ))
}
