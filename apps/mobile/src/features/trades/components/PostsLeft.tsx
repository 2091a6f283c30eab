import { DAILY_POSTS } from '@pet-trade/core'
import type { PostAllowance } from '@pet-trade/core/api/trades'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { clockText } from '@/lib/dates'
import { goTo } from '@/lib/navigation'

export default function PostsLeft({ allowance: { left, limit, resetsAt } }: { allowance: PostAllowance }): ReactElement {
  const { t } = useTranslation()
  const time = clockText(resetsAt)
  if (left > 0) return <Text variant="meta">{t('trades.post.left', { left, limit, time })}</Text>
  return (
    <Notice tone="warn" icon="time-outline" message={t('trades.post.limitReached')}>
      <Text variant="meta" className="text-warn">
        {t('trades.post.nextAt', { time })}
      </Text>
      {limit < DAILY_POSTS.pro && (
        <Button
          variant="secondary"
          size="sm"
          icon="diamond-outline"
          label={t('trades.post.proPosts', { limit: DAILY_POSTS.pro })}
          onPress={() => goTo('Paywall')}
        />
      )}
    </Notice>
  )
}
