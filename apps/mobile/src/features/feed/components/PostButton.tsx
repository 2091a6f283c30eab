import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import FloatingButton from '@/components/FloatingButton'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'

export default function PostButton(): ReactElement {
  const { t } = useTranslation()
  return (
    <FloatingButton
      icon="add"
      label={t('feed.post')}
      disabled={useIsOffline()}
      onPress={() => whenSignedIn(() => goTo('CreateTrade'))}
    />
  )
}
