import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Skeleton from '@/components/Skeleton'
import { wishersQuery } from '@/features/boosts/api'
import Highlight from './Highlight'

export default function Wishers({ tradeId }: { tradeId: string }): ReactElement | null {
  const { t } = useTranslation()
  const { data, isError } = useQuery(wishersQuery(tradeId))
  if (!data) return isError ? null : <Skeleton rows={1} />
  const { count } = data
  return (
    <Highlight
      icon={count > 0 ? 'star' : 'star-outline'}
      title={t('boosts.sheet.wishers', { count })}
      hint={t(count > 0 ? 'boosts.sheet.wishersHint' : 'boosts.sheet.noWishersHint')}
    />
  )
}
