import { findScamLine } from '@pet-trade/core'
import { type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '@/components/Notice'
import { useIsPro } from '@/lib/session'

/** For Pro viewers: a warning when another player's text holds a well-known scam line. */
export default function ScamLineWarning({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const kind = isPro ? findScamLine(text) : null
  if (!kind) return null
  const scam = { name: t(`scams.kinds.${kind}.name`), advice: t(`scams.kinds.${kind}.advice`) }
  return <Notice tone="warn" icon="warning-outline" message={t('scams.warnings.line', scam)} />
}
