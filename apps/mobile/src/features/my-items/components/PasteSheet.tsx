import {
  countOf,
  formOf,
  isQuestion,
  MAX_OWNED_QUANTITY,
  readTypedList,
  typedLinesOf,
  withAnswer,
  type TradeLine,
  type TypedEntry,
} from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { PlainReading, TypedEntries, TypedForm, TypedQuestion } from '@/features/calculator'
import { useCatalogue } from '@/features/items'
import { changeMyItems } from '@/features/my-items/store'
import { useDepartures } from '@/lib/session'
import { toast } from '@/lib/toasts'
import Worth from './Worth'

const PREVIEWED = 50

/** Outside the sheet, so that closing it loses no words. */
const usePasted = create(() => ({ text: '' }))
useDepartures.subscribe(() => usePasted.setState({ text: '' }))

function PasteForm({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { text } = usePasted()
  const [answered, setAnswered] = useState<TypedEntry[] | null>(null)
  const read = text.trim() ? readTypedList(text, catalogue) : []
  const entries = answered ?? (typeof read === 'string' ? [] : read)
  const asked = entries.find(isQuestion)
  const lines = typedLinesOf(entries)
  const answer = (index: number, line: TradeLine | null): void => setAnswered(withAnswer(entries, index, line))

  const type = (changed: string): void => {
    usePasted.setState({ text: changed })
    setAnswered(null)
  }

  const add = (): void => {
    const changes = lines.map((line) => ({ itemId: line.itemId, form: formOf(line), by: Math.min(line.qty, MAX_OWNED_QUANTITY) }))
    if (!changeMyItems(changes)) return
    const undo = { label: t('common.undo'), run: () => changeMyItems(changes.map((change) => ({ ...change, by: -change.by }))) }
    toast.success(t('myItems.paste.added', { count: countOf(lines) }), undo)
    type('')
    onClose()
  }

  return (
    <TypedForm
      label={t('myItems.paste.field')}
      placeholder={t('myItems.paste.placeholder')}
      hint={t('myItems.paste.hint')}
      error={typeof read === 'string' ? t(`myItems.paste.${read}`) : undefined}
      text={text}
      onType={type}
      question={asked && <TypedQuestion entry={asked} onAnswer={(line) => answer(entries.indexOf(asked), line)} />}
      confirm={{ label: t('myItems.paste.confirm'), run: lines.length > 0 ? add : undefined }}
    >
      {lines.length > 0 && <Worth lines={lines} />}
      <TypedEntries entries={entries.slice(0, PREVIEWED)} onChange={answer} />
      {entries.length > PREVIEWED && <Text variant="meta">{t('myItems.paste.more', { more: entries.length - PREVIEWED })}</Text>}
    </TypedForm>
  )
}

export default function PasteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t('myItems.paste.open')} onClose={onClose} scrolls={false}>
      <PlainReading value>
        <PasteForm onClose={onClose} />
      </PlainReading>
    </Sheet>
  )
}
