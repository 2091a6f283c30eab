import { zodResolver } from '@hookform/resolvers/zod'
import { appraise, encodeTrade, MAX_NOTE_LENGTH, SIDES } from '@pet-trade/core'
import { newTradeSchema, type Created, type NewTrade } from '@pet-trade/core/api/trades'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import { currentDraft, NO_SIDES } from '@/features/calculator'
import { askToAnnounce } from '@/features/inbox'
import { useCatalogue } from '@/features/items'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import { SideGrid } from '@/features/sides'
import { ApiError, fieldErrorOf, messageOf, showBesideField } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { replaceWith, type ScreenProps } from '@/lib/navigation'
import { currentMe, useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { postTrade } from './api'
import OtherUnposted from './components/OtherUnposted'
import PostsLeft from './components/PostsLeft'
import VerdictBanner from './components/VerdictBanner'
import { forgetUnposted, keepUnposted, useUnposted, type Unposted } from './unposted'
import { usePostAllowance } from './usePostAllowance'

/** Each way in finds its own trade as it was left. With none of its own, the Post button goes on with the latest. */
const startOf = (isFromCalculator: boolean): Unposted => {
  const sides = isFromCalculator ? currentDraft() : NO_SIDES
  const fresh = { origin: encodeTrade(sides), values: { ...sides, note: '' } }
  const { kept } = useUnposted.getState()
  return kept.find(({ origin }) => origin === fresh.origin) ?? (isFromCalculator ? fresh : (kept[0] ?? fresh))
}

function PostForm({ start: { origin, values }, onOpen }: { start: Unposted; onOpen: (other: Unposted) => void }): ReactElement {
  const { t } = useTranslation()
  const form = useForm<NewTrade>({ resolver: zodResolver(newTradeSchema), defaultValues: values, mode: 'onTouched' })
  const [give, get, note] = useWatch({ control: form.control, name: ['give', 'get', 'note'] })
  const sides = { give, get }
  const appraisal = appraise(sides, useCatalogue())
  const allowance = usePostAllowance()
  const isOffline = useIsOffline()
  const isSuspended = useIsSuspended()
  const isChild = useMe()?.isChild

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keepUnposted({ origin, values }) }),
    [form, origin]
  )
  useEffect(() => void (isChild && note && form.setValue('note', '')), [form, isChild, note])
  const clear = (): void => {
    form.reset({ ...NO_SIDES, note: '' })
    toast.info(t('trades.post.cleared'), { label: t('common.undo'), run: () => form.reset({ give, get, note }) })
  }

  const posting = useMutation({
    mutationFn: postTrade,
    onSuccess: () => forgetUnposted(origin),
    onError: showBesideField(form.setError),
    onSettled: () => void refresh('trades'),
    meta: { showsOwnError: true },
  })
  const showPosted = ({ id }: Created): void => {
    toast.success(t('trades.post.done'))
    replaceWith('TradeDetail', { tradeId: id, just: 'posted' })
    askToAnnounce()
  }
  const submit = form.handleSubmit((trade) =>
    whenSignedIn(() => posting.mutate(currentMe()?.isChild ? sides : trade, { onSuccess: showPosted }))
  )

  const failure = posting.error instanceof ApiError ? posting.error : null
  // A post whose reply was lost may itself be the day's last, so its retry stays possible.
  const isAtLimit = allowance?.left === 0 && !failure?.isPassing && (posting.isIdle || posting.isError)
  // Once the allowance is known it shows the limit, and stops showing it at midnight.
  const showsError = posting.isError && !isOffline && !fieldErrorOf(failure) && !(failure?.code === 'daily_limit' && allowance)

  return (
    <Screen
      title={t('trades.post.title')}
      actions={
        give.length + get.length > 0 && <Button variant="ghost" size="sm" label={t('trades.post.clear')} onPress={clear} />
      }
      footer={
        <>
          <SuspensionNotice />
          <OfflineNotice message={t('trades.post.offline')} />
          {showsError && <Notice tone="lose" icon="alert-circle-outline" message={messageOf(posting.error)} />}
          <Button
            label={t('trades.post.action')}
            disabled={isOffline || isSuspended || isAtLimit || give.length === 0}
            isBusy={posting.isPending}
            onPress={() => submit()}
          />
        </>
      }
    >
      {allowance && (allowance.left > 0 || isAtLimit) && <PostsLeft allowance={allowance} />}
      <View className="gap-2">
        {SIDES.map((side) => (
          <SideGrid
            key={side}
            title={t(`trade.sides.${side}`)}
            lines={sides[side]}
            isOwn={side === 'give'}
            onChange={(lines) => form.setValue(side, lines)}
          />
        ))}
      </View>
      {give.length > 0 ? <VerdictBanner appraisal={appraisal} /> : <Notice message={t('trades.post.hint')} />}
      {!isChild && (
        <FormField
          control={form.control}
          name="note"
          label={t('trades.post.note')}
          placeholder={t('trades.post.notePlaceholder')}
          hint={t('trades.post.noteHint')}
          limit={MAX_NOTE_LENGTH}
          multiline
        />
      )}
      <OtherUnposted origin={origin} onOpen={onOpen} />
    </Screen>
  )
}

export default function CreateTradeScreen({ route }: ScreenProps<'CreateTrade'>): ReactElement {
  const [start, setStart] = useState(() => startOf(route.params?.from === 'calculator'))
  return <PostForm key={start.origin} start={start} onOpen={setStart} />
}
