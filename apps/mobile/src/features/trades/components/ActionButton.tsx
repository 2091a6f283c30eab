import type { ComponentProps, ReactElement } from 'react'
import Button from '@/components/Button'
import { useTradeAction, type TradeAction } from '@/features/trades/useTradeAction'
import { whenSignedIn } from '@/lib/gates'

interface ActionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'>, TradeAction {}

export default function ActionButton({ send, done, question, disabled, ...button }: ActionButtonProps): ReactElement {
  const action = useTradeAction({ send, done, question })
  return (
    <Button
      {...button}
      isBusy={action.isBusy}
      disabled={disabled || action.disabled}
      onPress={() => whenSignedIn(action.onPress)}
    />
  )
}
