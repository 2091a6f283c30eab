import { appraise, encodeTrade, hasBothSides, MAX_NOTE_LENGTH, SIDES } from '@pet-trade/core'
import type { Created } from '@pet-trade/core/api/trades'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import { useCatalogue } from '@/features/items'
import { SideGrid } from '@/features/sides'
import { ApiError, messageOf } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { replaceWith, type ScreenProps } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import { postTrade } from './api'
import PostsLeft from './components/PostsLeft'
import VerdictBanner from './components/VerdictBanner'
import { usePostAllowance } from './usePostAllowance'
import { usePostForm } from './usePostForm'

export default function CreateTradeScreen({ route }: ScreenProps<'CreateTrade'>): ReactElement {
  const { t } = useTranslation()
  const { form, origin } = usePostForm(route.params?.from === 'calculator')
  const [give, get, note] = useWatch({ control: form.control, name: ['give', 'get', 'note'] })
  const sides = { give, get }
  const allowLeaving = useDiscardGuard(Boolean(note) || encodeTrade(sides) !== origin)
  const allowance = usePostAllowance()
  const isOffline = useIsOffline()

  const posting = useMutation({
    mutationFn: postTrade,
    onSettled: () => void refresh('trades'),
    meta: { showsOwnError: true },
  })
  const showPosted = ({ id }: Created): void => {
    allowLeaving()
    toast.success(t('trades.post.done'))
    replaceWith('TradeDetail', { tradeId: id, just: 'posted' })
  }
  const submit = form.handleSubmit((trade) => whenSignedIn(() => posting.mutate(trade, { onSuccess: showPosted })))

  const failure = posting.error instanceof ApiError ? posting.error : null
  // A post whose reply was lost may itself be the day's last, so its retry stays possible.
  const isAtLimit = allowance?.left === 0 && !failure?.isPassing && (posting.isIdle || posting.isError)
  // Once the allowance is known it shows the limit, and stops showing it at midnight.
  const showsError = posting.isError && !isOffline && !(failure?.code === 'daily_limit' && allowance)

  return (
    <Screen
      title={t('trades.post.title')}
      footer={
        <>
          <OfflineNotice message={t('trades.post.offline')} />
          {showsError && <Notice tone="lose" icon="alert-circle-outline" message={messageOf(posting.error)} />}
          <Button
            label={t('trades.post.action')}
            disabled={isOffline || isAtLimit || !hasBothSides(sides)}
            isBusy={posting.isPending}
            onPress={() => submit()}
          />
        </>
      }
    >
      {allowance && (allowance.left > 0 || isAtLimit) && <PostsLeft allowance={allowance} />}
      <View className="flex-row gap-2">
        {SIDES.map((side) => (
          <View key={side} className="flex-1">
            <SideGrid
              title={t(`trade.sides.${side}`)}
              lines={sides[side]}
              isOwn={side === 'give'}
              onChange={(lines) => form.setValue(side, lines)}
            />
          </View>
        ))}
      </View>
      <VerdictBanner appraisal={appraise(sides, useCatalogue())} />
      <FormField
        control={form.control}
        name="note"
        label={t('trades.post.note')}
        placeholder={t('trades.post.notePlaceholder')}
        hint={t('trades.post.noteHint')}
        limit={MAX_NOTE_LENGTH}
        multiline
      />
    </Screen>
  )
}
