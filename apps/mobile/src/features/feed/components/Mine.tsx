import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import PillGroup from '@/components/commons/PillGroup'
import MyOffersList from '@/components/trade/MyOffersList'
import SignInFirst from '@/components/user/SignInFirst'
import OwnTrades from './OwnTrades'

const LISTS = ['trades', 'offers'] as const

export default function Mine(): ReactElement {
  const { t } = useTranslation()
  const [list, setList] = useState<(typeof LISTS)[number]>('trades')
  return (
    <SignInFirst hint={t('feed.signInHint')}>
      <PillGroup
        fills
        label={t('feed.mine.label')}
        options={LISTS}
        value={list}
        labelOf={(option) => t(`feed.mine.${option}`)}
        onChange={setList}
        className="px-4"
      />
      {list === 'trades' ? <OwnTrades /> : <MyOffersList />}
    </SignInFirst>
  )
}
