import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: account
export default function SignInScreen(): ReactElement {
  return <Screen title="SignIn">{null}</Screen>
}
