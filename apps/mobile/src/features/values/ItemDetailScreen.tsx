import { formFor, FORMS, lineOf, SIDES, type Form, type Item, type Side } from '@pet-trade/core'
import { useIsFetching } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import Text from '@/components/Text'
import { MarketMovement } from '@/features/analytics'
import { addToDraft } from '@/features/calculator'
import { formedName, itemKeys, useCatalogue } from '@/features/items'
import { WishStar } from '@/features/wishes'
import { goTo, goToTab, type ScreenProps } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import FormTable from './components/FormTable'
import HistoryPanel from './components/HistoryPanel'
import ItemHeadline from './components/ItemHeadline'

function ItemDetail({ item, firstForm }: { item: Item; firstForm: Form }): ReactElement {
  const { t } = useTranslation()
  const isModerator = useMe()?.role === 'moderator'
  const [form, setForm] = useState(formFor(item, firstForm))

  const add = (side: Side): void => {
    const refusal = addToDraft(side, lineOf(item.id, form))
    const open = { label: t('values.openCalculator'), run: () => goToTab('Calculator') }
    if (refusal) toast.error(t(`trade.refusals.${refusal}`), open)
    else toast.success(t('values.added', { name: formedName(item, form) }), open)
  }

  return (
    <Screen
      title={item.name}
      actions={
        <>
          {isModerator && (
            <IconButton icon="create-outline" label={t('values.edit')} onPress={() => goTo('EditItem', { itemId: item.id })} />
          )}
          <WishStar item={item} />
        </>
      }
      footer={
        <>
          <Text variant="caption">{t('values.addTo')}</Text>
          <View className="flex-row gap-2">
            {SIDES.map((side) => (
              <Button
                key={side}
                icon="add"
                label={t(`trade.sides.${side}`)}
                aria-label={t(`values.addSpoken.${side}`)}
                onPress={() => add(side)}
                className="flex-1"
              />
            ))}
          </View>
        </>
      }
    >
      <OfflineNotice message={t('common.savedValues')} />
      <ItemHeadline item={item} form={form} />
      {item.estimatedForms.includes(form) && <Notice message={t('values.estimateNote')} />}
      {item.category === 'pet' && <FormTable item={item} form={form} onChoose={setForm} />}
      <Button
        variant="soft"
        size="sm"
        icon="storefront-outline"
        label={t('values.findTrades')}
        onPress={() => goTo('FindTrades', { has: item.id })}
      />
      <HistoryPanel itemId={item.id} form={form} />
      <MarketMovement itemId={item.id} form={form} />
    </Screen>
  )
}

export default function ItemDetailScreen({ route: { params } }: ScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation()
  const item = useCatalogue().byId.get(params.itemId)
  const isRefreshing = useIsFetching({ queryKey: itemKeys.all }) > 0
  if (item) return <ItemDetail key={item.id} item={item} firstForm={FORMS.find((form) => form === params.form) ?? 'FR'} />

  return (
    <Screen title={t('values.item')}>
      {isRefreshing ? (
        <Skeleton rows={2} />
      ) : (
        <EmptyState icon="help-circle-outline" title={t('values.unknownItem')}>
          <Button variant="secondary" label={t('values.searchValues')} onPress={() => goToTab('Values')} />
        </EmptyState>
      )}
    </Screen>
  )
}
