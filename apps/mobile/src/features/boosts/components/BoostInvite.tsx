import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { useBoostAllowance } from '@/features/boosts/useBoostAllowance'
import Highlight from './Highlight'

interface BoostInviteProps {
  isProminent?: boolean
  isRepeat: boolean
  onPress: () => void
}

export default function BoostInvite({ isProminent, isRepeat, onPress }: BoostInviteProps): ReactElement {
  const { t } = useTranslation()
  const obstacle = useBoostAllowance()?.obstacle
  if (obstacle) return <Highlight icon="time-outline" {...obstacle} />
  return (
    <Highlight title={t('boosts.invite')} hint={t('boosts.pitch')}>
      <Button
        variant={isProminent ? 'primary' : 'secondary'}
        size="sm"
        label={t(isRepeat ? 'boosts.boostAgain' : 'boosts.boostTrade')}
        onPress={onPress}
      />
    </Highlight>
  )
}
