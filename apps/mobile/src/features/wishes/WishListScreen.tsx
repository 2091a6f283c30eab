import type { Item } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { ItemTile, kindText, useCatalogue } from '@/features/items'
import { openSignIn } from '@/lib/gates'
import { goTo, goToTab } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { useWishList, wishedItemIds } from './store'
import WishNoticeSwitch from './WishNoticeSwitch'
import WishStar from './WishStar'

function Wish({ item }: { item: Item }): ReactElement {
  return (
    <View className="justify-center">
      <Card picture={<ItemTile isFlush item={item} />} onPress={() => goTo('ItemDetail', { itemId: item.id })} className="pr-12">
        <Text variant="heading">{item.name}</Text>
        <Text variant="caption">{kindText(item)}</Text>
      </Card>
      <View className="absolute right-1">
        <WishStar item={item} />
      </View>
    </View>
  )
}

function Notices(): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="pt-2 pb-4">
      <MenuCard>
        {useMe() ? (
          <WishNoticeSwitch />
        ) : (
          <MenuRow
            icon="notifications-outline"
            label={t('common.signIn')}
            hint={t('wishes.guest')}
            onPress={() => openSignIn()}
          />
        )}
      </MenuCard>
    </View>
  )
}

export default function WishListScreen(): ReactElement {
  const { t } = useTranslation()
  const { byId } = useCatalogue()
  // A row keeps its place without its star, so that a slip is one tap to undo.
  const [atFirst] = useState(wishedItemIds)
  const ids = new Set([...atFirst, ...useWishList().itemIds])
  return (
    <Screen title={t('wishes.title')} scrolls={false}>
      <List
        data={[...ids].flatMap((id) => byId.get(id) ?? [])}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Wish item={item} />}
        ListHeaderComponent={Notices}
        ListEmptyComponent={
          <EmptyState icon="star-outline" title={t('wishes.none')} hint={t('wishes.noneHint')}>
            <Button variant="secondary" label={t('wishes.find')} onPress={() => goToTab('Values')} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
