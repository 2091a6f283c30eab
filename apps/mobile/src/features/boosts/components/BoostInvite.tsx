import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useBoostAllowance } from '@/features/boosts/useBoostAllowance'
import { dayAndClockText } from '@/lib/dates'
import { useIsPro } from '@/lib/session'

interface BoostInviteProps {
  isProminent?: boolean
  isRepeat: boolean
  onPress: () => void
}

export default function BoostInvite({ isProminent, isRepeat, onPress }: BoostInviteProps): ReactElement {
  const { t } = useTranslation()
  const allowance = useBoostAllowance()
  const isUsed = useIsPro() && allowance?.left === 0
  const isUrged = isProminent && !isUsed

  return (
    <Card className="border-boost-line bg-boost-soft gap-3">
      <View className="gap-0.5">
        {isUrged && (
          <Text variant="heading" className="text-boost">
            {t('boosts.justPosted')}
          </Text>
        )}
        <Text variant="meta">
          {isUsed ? t('boosts.nextReady', { time: dayAndClockText(allowance.resetsAt) }) : t('boosts.pitch')}
        </Text>
      </View>
      <Button
        variant={isUrged ? 'primary' : 'secondary'}
        size={isUrged ? 'md' : 'sm'}
        icon="rocket-outline"
        label={t(isRepeat ? 'boosts.boostAgain' : 'boosts.boostTrade')}
        onPress={onPress}
      />
    </Card>
  )
}
