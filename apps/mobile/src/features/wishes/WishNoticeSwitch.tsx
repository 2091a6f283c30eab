import { DAILY_WISH_NOTICES } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import SwitchRow from '@/components/SwitchRow'
import { changeWishes, useWishList } from './store'

export default function WishNoticeSwitch(): ReactElement {
  const { t } = useTranslation()
  return (
    <SwitchRow
      label={t('wishes.tell')}
      hint={t('wishes.tellHint', { most: DAILY_WISH_NOTICES })}
      isOn={useWishList().isTold}
      onChange={(isTold) => changeWishes({ isTold })}
    />
  )
}
