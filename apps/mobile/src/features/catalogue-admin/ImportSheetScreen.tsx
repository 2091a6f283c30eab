import { useMutation } from '@tanstack/react-query'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import { ApiError } from '@/lib/api/errors'
import ImportPreview from './components/ImportPreview'
import SheetQuestions from './components/SheetQuestions'
import SheetTools from './components/SheetTools'
import { useSheetImport } from './useSheetImport'

export default function ImportSheetScreen(): ReactElement {
  const { t } = useTranslation()
  const [file, setFile] = useState<DocumentPickerAsset>()
  const [external, setExternal] = useState(false)
  const [replace, setReplace] = useState(false)
  const [answers, setAnswers] = useState<Record<string, string>>({})
  const { questions, preview, apply } = useSheetImport(file, { external, replace, answers })
  // Phones disagree on the type of a CSV file, so any file can be chosen and the server judges it.
  const choose = useMutation({
    mutationFn: () => getDocumentAsync({ base64: false }),
    onSuccess: ({ assets }) => {
      if (!assets) return
      setFile(assets[0])
      setAnswers({})
    },
  })

  const summary = preview.error || questions.some(({ answer }) => answer === null) ? undefined : preview.data
  const refusal = preview.error instanceof ApiError && !preview.error.isPassing ? preview.error.message : null
  const footer = summary?.changesAnything && (
    <Button label={t('catalogueAdmin.apply')} isBusy={apply.isPending} onPress={() => apply.mutate(summary)} />
  )

  return (
    <Screen title={t('catalogueAdmin.importTitle')} footer={footer}>
      <OfflineNotice message={t('catalogueAdmin.offline')} />
      {file ? (
        <Card className="gap-2">
          <Text variant="heading">{file.name}</Text>
          <Button variant="soft" size="sm" label={t('catalogueAdmin.otherFile')} onPress={() => choose.mutate()} />
        </Card>
      ) : (
        <EmptyState icon="document-text-outline" title={t('catalogueAdmin.emptyTitle')} hint={t('catalogueAdmin.emptyHint')}>
          <Button label={t('catalogueAdmin.chooseFile')} onPress={() => choose.mutate()} />
        </EmptyState>
      )}
      {file && (
        <>
          <SwitchRow
            label={t('catalogueAdmin.external')}
            hint={t('catalogueAdmin.externalHint')}
            isOn={external}
            onChange={setExternal}
          />
          <SwitchRow
            label={t('catalogueAdmin.replace')}
            hint={t('catalogueAdmin.replaceHint')}
            isOn={replace}
            onChange={setReplace}
          />
        </>
      )}
      {questions.length > 0 && (
        <SheetQuestions
          questions={questions}
          answers={answers}
          onAnswer={(id, value) => setAnswers({ ...answers, [id]: value })}
        />
      )}
      {summary && <ImportPreview summary={summary} />}
      {refusal && <Notice tone="lose" icon="alert-circle-outline" message={refusal} />}
      {file && !preview.isSuccess && !refusal && <QueryState query={preview} rows={2} />}
      {!file && <SheetTools />}
    </Screen>
  )
}
