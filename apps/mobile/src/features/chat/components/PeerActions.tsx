import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/IconButton'
import { useBlocking } from '@/features/reporting'
import { goTo } from '@/lib/navigation'

export default function PeerActions({ peer, canBlock }: { peer: UserSummary; canBlock: boolean }): ReactElement {
  const { t } = useTranslation()
  const { block, isBusy } = useBlocking(peer)
  return (
    <>
      <IconButton icon="person-outline" label={t('chat.viewProfile')} onPress={() => goTo('Player', { userId: peer.id })} />
      {canBlock && <IconButton icon="ban-outline" label={t('reporting.block')} disabled={isBusy} onPress={block} />}
    </>
  )
}
