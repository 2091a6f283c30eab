import type { Item } from '@pet-trade/core'
import type { ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import { i18n } from '@/lib/i18n'
import { setWished, useWishList } from './store'

export default function WishStar({ item }: { item: Pick<Item, 'id' | 'name'> }): ReactElement {
  const isWished = useWishList().itemIds.includes(item.id)
  return (
    <IconButton
      role="checkbox"
      aria-checked={isWished}
      icon={isWished ? 'star' : 'star-outline'}
      color={isWished ? 'brand' : 'subtle'}
      label={i18n.t('wishes.star', { name: item.name })}
      onPress={() => setWished(item.id, !isWished)}
    />
  )
}
