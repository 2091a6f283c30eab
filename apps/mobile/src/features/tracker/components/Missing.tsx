import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { showAllPets } from '@/features/tracker/showAllPets'
import { usePetSync } from '@/features/tracker/usePetSync'

/** The screen for a link to a pet or goal that the device does not have, or not yet. */
export default function Missing({ what }: { what: 'pet' | 'goal' }): ReactElement {
  const { t } = useTranslation()
  const sync = usePetSync()
  return (
    <Screen title={t(`tracker.${what}.title`)}>
      {sync.isSuccess ? (
        <EmptyState icon="paw-outline" title={t(`tracker.${what}.gone`)} hint={t(`tracker.${what}.goneHint`)}>
          <Button variant="secondary" label={t('tracker.pet.all')} onPress={showAllPets} />
        </EmptyState>
      ) : (
        <QueryState query={sync} rows={1} />
      )}
    </Screen>
  )
}
