import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { useBlocking } from '@/features/reporting'

export default function UnblockButton({ player }: { player: UserSummary }): ReactElement {
  const { t } = useTranslation()
  const { unblock, isBusy } = useBlocking(player)
  const name = t('chat.unblockPlayer', { name: player.displayName })
  return (
    <Button
      variant="secondary"
      size="sm"
      label={t('reporting.unblock')}
      aria-label={name}
      isBusy={isBusy}
      onPress={unblock}
      className="grow"
    />
  )
}
