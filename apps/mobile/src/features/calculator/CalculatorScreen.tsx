import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import HeaderActions from './components/HeaderActions'
import Workbench from './components/Workbench'

export default function CalculatorScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.tabs.Calculator')} isTab scrolls={false} actions={<HeaderActions />}>
      <Workbench />
    </Screen>
  )
}
