import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import { Gate } from '@/features/players'
import type { Route } from './routes'

interface RouteGateProps extends Pick<Route, 'gate'> {
  isTab?: boolean
  children: ReactElement
}

export default function RouteGate({ gate, isTab, children }: RouteGateProps): ReactElement {
  const { t } = useTranslation()
  if (!gate) return children
  const frame = (refusal: ReactElement): ReactElement => (
    <Screen title={t(gate.title)} isTab={isTab}>
      {refusal}
    </Screen>
  )
  return (
    <Gate access={gate.access} why={gate.why && t(gate.why)} frame={frame}>
      {children}
    </Gate>
  )
}
