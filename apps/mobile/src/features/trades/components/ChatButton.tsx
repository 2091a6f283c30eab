import type { UserSummary } from '@pet-trade/core/api/users'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'

interface ChatButtonProps extends Pick<ComponentProps<typeof Button>, 'size'> {
  user: UserSummary
  tradeId: string
}

export default function ChatButton({ user, tradeId, size }: ChatButtonProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Button
      variant="soft"
      size={size}
      icon="chatbubble-outline"
      label={t('trades.detail.chat')}
      aria-label={t('trades.detail.chatWith', { name: user.displayName })}
      onPress={() => whenSignedIn(() => goTo('Thread', { userId: user.id, tradeId }))}
      className="grow"
    />
  )
}
