import { isEmptyTrade } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/IconButton'
import { rememberCheck } from '@/features/calculator/checks'
import { currentDraft, useDraft } from '@/features/calculator/draft'
import ChecksSheet from './ChecksSheet'
import HelpSheet from './HelpSheet'
import ShareSheet from './share/ShareSheet'

/** The header's buttons, and the sheets that they open. */
export default function HeaderActions(): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft(({ sides }) => isEmptyTrade(sides))
  const [open, setOpen] = useState<'help' | 'checks' | 'share' | null>(null)
  const close = (): void => setOpen(null)

  const openChecks = (): void => {
    rememberCheck(currentDraft())
    setOpen('checks')
  }

  return (
    <>
      <IconButton icon="help-circle-outline" label={t('calculator.help.title')} onPress={() => setOpen('help')} />
      <IconButton icon="time-outline" label={t('calculator.checks.title')} onPress={openChecks} />
      <IconButton icon="share-outline" label={t('common.share')} disabled={isEmpty} onPress={() => setOpen('share')} />
      {open === 'help' && <HelpSheet onClose={close} />}
      {open === 'checks' && <ChecksSheet onClose={close} />}
      {open === 'share' && <ShareSheet sides={currentDraft()} onClose={close} />}
    </>
  )
}
