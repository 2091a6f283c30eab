import type { ProductId } from '@pet-trade/core/api/billing'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import ChipGroup from '@/components/ChipGroup'
import QueryState from '@/components/QueryState'
import Text from '@/components/Text'
import { billing } from '@/features/account/billing'
import { keyOf } from '@/lib/api/queries'
import { whenSignedIn } from '@/lib/gates'
import { toast } from '@/lib/toasts'

/** Pro may have been bought on another device, or be on the account that a guest has just signed in to. */
const buyOnce = async (id: ProductId): Promise<'active' | 'bought' | 'pending'> => {
  if ((await billing.entitlement()).isPro) return 'active'
  return (await billing.purchase(id)).isPro ? 'bought' : 'pending'
}

/** The plans with their prices, and the button that buys one. */
export default function Offer(): ReactElement {
  const { t } = useTranslation()
  const products = useQuery({ queryKey: keyOf('quiet', '/billing/stores'), queryFn: billing.getProducts })
  const [chosenId, setChosenId] = useState<ProductId>()
  const buying = useMutation({
    mutationFn: buyOnce,
    onSuccess: (result) => toast[result === 'pending' ? 'info' : 'success'](t(`account.pro.${result}`)),
  })

  if (!products.data) return <QueryState query={products} rows={1} />
  const byId = new Map(products.data.map((product) => [product.id, product]))
  const chosen = (chosenId && byId.get(chosenId)) ?? products.data[0]
  if (!chosen) return <Notice message={t('account.pro.unavailable')} />

  const planOf = (id: ProductId): string => t(`account.pro.plans.${id}`, { price: byId.get(id)!.price })
  return (
    <View className="gap-2">
      <ChipGroup
        fills
        label={t('account.pro.plan')}
        options={[...byId.keys()]}
        value={chosen.id}
        labelOf={planOf}
        onChange={setChosenId}
      />
      <Text variant="meta" className="text-center">
        {t(chosen.isTest ? 'account.pro.test' : 'account.pro.renews')}
      </Text>
      <Button
        label={t('account.pro.buy', { plan: planOf(chosen.id) })}
        isBusy={buying.isPending}
        onPress={() => whenSignedIn(() => buying.mutate(chosen.id))}
      />
    </View>
  )
}
