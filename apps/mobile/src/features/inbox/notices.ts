import type { NoticeKind } from '@pet-trade/core'
import type { InboxRow } from '@pet-trade/core/api/inbox'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/components/tones'
import { currentCatalogue, shownItem } from '@/features/items'
import { i18n } from '@/lib/i18n'
import type { NotificationKind } from '@/lib/platform/pushTypes'

interface Look {
  icon: IconName
  tone: Tone
  /** The link that it opens. A notice about a trade, a chat or a player opens that. */
  path?: string
  /** The switch in Settings that silences it, if not the inbox's own. */
  setting?: NotificationKind
}

const LOOKS: Record<NoticeKind, Look> = {
  offer_received: { icon: 'hand-left-outline', tone: 'fair' },
  offer_accepted: { icon: 'checkmark', tone: 'win' },
  offer_declined: { icon: 'close', tone: 'neutral' },
  deal_called_off: { icon: 'arrow-undo-outline', tone: 'lose' },
  deal_expired: { icon: 'time-outline', tone: 'warn' },
  deal_completed: { icon: 'star-outline', tone: 'win' },
  trade_hidden: { icon: 'eye-off-outline', tone: 'lose' },
  trade_unhidden: { icon: 'eye-outline', tone: 'neutral' },
  boost_ended: { icon: 'rocket-outline', tone: 'boost', setting: 'boosts' },
  wish_boosted: { icon: 'star', tone: 'boost' },
  report_confirmed: { icon: 'shield-checkmark-outline', tone: 'win', path: '/scams/mine' },
  report_rejected: { icon: 'shield-outline', tone: 'neutral', path: '/scams/mine' },
  flag_upheld: { icon: 'flag-outline', tone: 'win' },
  flag_dismissed: { icon: 'flag-outline', tone: 'neutral' },
  profile_moderated: { icon: 'person-outline', tone: 'lose', path: '/profile/edit' },
}

/** A newer server may send kinds that this app has no words for. */
export const isKnown = ({ kind }: InboxRow): boolean => kind in LOOKS

export const noticeOf = (
  { kind, tradeId, facts, count }: InboxRow,
  catalogue = currentCatalogue()
): Look & Record<'title' | 'body', string> => {
  const title = i18n.t(`inbox.kinds.${kind}.title`)
  const chatPath = facts.conversationId && `/chat/thread?conversationId=${facts.conversationId}`
  const playerPath = facts.playerId && `/players/${facts.playerId}`
  return {
    path: tradeId ? `/trades/${tradeId}` : (chatPath ?? playerPath),
    ...LOOKS[kind],
    title: count > 1 ? i18n.t('inbox.repeated', { title, total: count }) : title,
    body: i18n.t(`inbox.kinds.${kind}.body`, {
      reached: 0,
      offers: 0,
      ...facts,
      item: shownItem(facts.itemId ?? '', catalogue).name,
    }),
  }
}
