import { SECOND_MS } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Text from '@/components/Text'
import { countdownText } from '@/features/boosts/lengthText'
import { useNow } from '@/lib/hooks/useNow'

export default function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation()
  const time = countdownText(Date.parse(endsAt) - useNow(SECOND_MS))
  return (
    <Text role="timer" variant="figure" className="text-boost text-sm">
      {t('boosts.results.timeLeft', { time })}
    </Text>
  )
}
