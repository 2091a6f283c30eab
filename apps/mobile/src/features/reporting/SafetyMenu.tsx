import type { UserSummary } from '@pet-trade/core/api/users'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { blockQuery } from './api'
import ReportSheet from './ReportSheet'
import { useBlocking } from './useBlocking'

/** What can be done about another player, on their page. */
export default function SafetyMenu({ player }: { player: UserSummary }): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const [isReporting, setIsReporting] = useState(false)
  const { data } = useQuery({ ...blockQuery(player.id), enabled: Boolean(me?.hasProfile) })
  const { block, unblock } = useBlocking(player)

  return (
    <MenuCard title={t('reporting.safety')}>
      {data?.isBlocked ? (
        <MenuRow icon="lock-open-outline" label={t('reporting.unblock')} onPress={unblock} />
      ) : (
        <MenuRow icon="ban-outline" label={t('reporting.block')} isDestructive onPress={() => whenSignedIn(block)} />
      )}
      <MenuRow
        icon="flag-outline"
        label={t('reporting.titles.player')}
        onPress={() => whenSignedIn(() => setIsReporting(true))}
      />
      <MenuRow
        icon="shield-outline"
        label={t('reporting.reportScam')}
        hint={t('reporting.reportScamHint')}
        onPress={() => whenSignedIn(() => goTo('ReportScam', { username: player.gameUsername }))}
      />
      {me?.role === 'moderator' && (
        <MenuRow icon="hammer-outline" label={t('reporting.moderate')} onPress={() => goTo('PlayerRecord', { id: player.id })} />
      )}
      {isReporting && <ReportSheet kind="player" targetId={player.id} onClose={() => setIsReporting(false)} />}
    </MenuCard>
  )
}
