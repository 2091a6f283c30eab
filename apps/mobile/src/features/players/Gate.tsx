import type { Me } from '@pet-trade/core/api/users'
import { Activity, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Padded from '@/components/Padded'
import { openSignIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

const GATES = {
  player: {
    admits: (me: Me) => me.hasProfile,
    icon: 'person-outline',
    title: 'common.signInTitle',
    wayIn: { label: 'common.signIn', open: () => openSignIn() },
  },
  pro: {
    admits: (me: Me) => me.isPro,
    icon: 'diamond-outline',
    title: 'common.proTitle',
    wayIn: { label: 'common.seePro', open: (): void => goTo('Paywall') },
  },
  moderator: {
    admits: (me: Me) => me.role === 'moderator',
    icon: 'lock-closed-outline',
    title: 'common.moderatorsOnly',
    wayIn: null,
  },
} as const

export type Access = keyof typeof GATES

interface GateProps {
  access: Access
  /** What getting in would bring. */
  why?: string
  /** Lays out what is shown to anyone who is turned away. */
  frame?: (refusal: ReactElement) => ReactElement
  children: ReactNode
}

const padded = (refusal: ReactElement): ReactElement => <Padded>{refusal}</Padded>

/** Shows its children to those with the access. If that lapses, they are hidden and keep what was typed until it is back. */
export default function Gate({ access, why, frame = padded, children }: GateProps): ReactElement {
  const { t } = useTranslation()
  const { admits, icon, title, wayIn } = GATES[access]
  const me = useMe()
  const isAdmitted = me !== null && admits(me)
  const [wasAdmitted, setWasAdmitted] = useState(isAdmitted)
  if (isAdmitted && !wasAdmitted) setWasAdmitted(true)

  return (
    <>
      {wasAdmitted && <Activity mode={isAdmitted ? 'visible' : 'hidden'}>{children}</Activity>}
      {!isAdmitted &&
        frame(
          <EmptyState icon={icon} title={t(title)} hint={why}>
            {wayIn && <Button label={t(wayIn.label)} onPress={wayIn.open} />}
          </EmptyState>
        )}
    </>
  )
}
