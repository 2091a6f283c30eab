import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ChipGroup from '@/components/ChipGroup'
import { Gate } from '@/features/players'
import { MyOffersList } from '@/features/trades'
import OwnTrades from './OwnTrades'

const LISTS = ['trades', 'offers'] as const

export default function Mine(): ReactElement {
  const { t } = useTranslation()
  const [list, setList] = useState<(typeof LISTS)[number]>('trades')
  return (
    <Gate access="player" why={t('feed.signInHint')}>
      <ChipGroup
        label={t('feed.mine.label')}
        options={LISTS}
        value={list}
        labelOf={(option) => t(`feed.mine.${option}`)}
        onChange={setList}
        className="px-4 pt-1"
      />
      {list === 'trades' ? <OwnTrades /> : <MyOffersList />}
    </Gate>
  )
}
