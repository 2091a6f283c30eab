import type { TradeLine } from '@pet-trade/core'
import { useMutation } from '@tanstack/react-query'
import { askToAnnounce } from '@/features/inbox'
import { useIsSuspended } from '@/features/players'
import { refresh } from '@/lib/api/queries'
import { confirm, type Question } from '@/lib/confirm'
import { useIsOffline } from '@/lib/connection'
import { toast } from '@/lib/toasts'
import { makeOffer } from './api'

export interface TradeAction {
  send: () => Promise<unknown>
  /** The toast that confirms it. */
  done: string
  /** Asked first, when given. */
  question?: Question
}

interface ActionControl {
  onPress: () => Promise<void>
  isBusy: boolean
  disabled: boolean
}

/** The props of a button that changes a trade. A refusal is toasted, and either way the trade is read again. */
export const useTradeAction = ({ send, done, question }: TradeAction): ActionControl => {
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onSuccess: () => toast.success(done),
    onSettled: () => refresh('trades'),
  })
  const onPress = async (): Promise<void> => {
    if (!question || (await confirm(question))) mutate()
  }
  const isSuspended = useIsSuspended()
  return { onPress, isBusy: isPending, disabled: useIsOffline() || isSuspended }
}

export const sendOffer = (tradeId: string, items: TradeLine[]): Promise<unknown> =>
  makeOffer(tradeId, { items }).then(askToAnnounce)
