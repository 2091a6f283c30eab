import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'

interface NoMatchProps {
  /** How many items the filters are hiding. */
  hiddenCount: number
  onShowHidden: () => void
}

export default function NoMatch({ hiddenCount, onShowHidden }: NoMatchProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search-outline"
      title={t('item.noMatch')}
      hint={hiddenCount > 0 ? t('values.hidden', { count: hiddenCount }) : t('item.noMatchHint')}
    >
      {hiddenCount > 0 && <Button variant="secondary" label={t('values.clearFilters')} onPress={onShowHidden} />}
    </EmptyState>
  )
}
