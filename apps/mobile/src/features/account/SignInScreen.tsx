import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { resumeAfterSignIn } from '@/lib/gates'
import { goBack } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { signInMethodsQuery } from './api'
import CodeStep, { type SentCode } from './components/CodeStep'
import MethodsStep from './components/MethodsStep'
import NamesStep from './components/NamesStep'

// In a browser, Google sends its window back to this screen. This hands the answer to the first window.
maybeCompleteAuthSession()

function Steps(): ReactElement {
  const methods = useQuery(signInMethodsQuery)
  const [sent, setSent] = useState<SentCode>()
  const [isEnteringCode, setIsEnteringCode] = useState(false)
  const takeSent = (code: SentCode): void => {
    setSent(code)
    setIsEnteringCode(true)
  }

  if (!methods.data) return <QueryState query={methods} rows={2} />
  if (!sent || !isEnteringCode) return <MethodsStep methods={methods.data} email={sent?.email} onSent={takeSent} />
  return (
    <CodeStep sent={sent} isMailed={methods.data.email === 'mail'} onSent={takeSent} onBack={() => setIsEnteringCode(false)} />
  )
}

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const isFinished = me?.hasProfile && me.hasAge
  const name = useIsFocused() && isFinished && me.displayName

  useEffect(() => {
    if (!name) return
    toast.success(t('account.signIn.signedIn', { name }))
    goBack()
    resumeAfterSignIn()
  }, [name, t])

  return <Screen title={t('common.signIn')}>{me ? !isFinished && <NamesStep me={me} /> : <Steps />}</Screen>
}
