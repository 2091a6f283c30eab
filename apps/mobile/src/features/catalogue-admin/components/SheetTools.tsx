import type { LastImport } from '@pet-trade/core/api/sheets'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { exportSheet, lastImportQuery, refreshAfterEdit, undoImport } from '@/features/catalogue-admin/api'
import { confirm } from '@/lib/confirm'
import { dayAndClockText } from '@/lib/dates'
import { shareCsv } from '@/lib/platform/shareCsv'
import { toast } from '@/lib/toasts'

/** Without this mark Excel does not read a file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'

export default function SheetTools(): ReactElement {
  const { t } = useTranslation()
  const last = useQuery(lastImportQuery).data?.lastImport
  const undo = useMutation({
    mutationFn: async ({ number }: LastImport) => {
      const question = {
        title: t('catalogueAdmin.undoTitle'),
        message: t('catalogueAdmin.undoHint'),
        action: t('catalogueAdmin.undoAction'),
      }
      if (!(await confirm({ ...question, isDestructive: true }))) return
      await undoImport(number).finally(refreshAfterEdit)
      toast.success(t('catalogueAdmin.undone'))
    },
  })
  const save = useMutation({
    mutationFn: async (external: boolean) =>
      shareCsv(BYTE_ORDER_MARK + (await exportSheet(external)), external ? 'external-values.csv' : 'values.csv'),
  })

  return (
    <>
      {last && (
        <Section title={t('catalogueAdmin.lastImport')}>
          <Card className="gap-2">
            <Text>{last.detail}</Text>
            <Text variant="meta">{dayAndClockText(last.importedAt)}</Text>
            <Button
              variant="secondary"
              label={t('catalogueAdmin.undo')}
              isBusy={undo.isPending}
              onPress={() => undo.mutate(last)}
            />
          </Card>
        </Section>
      )}
      <Section title={t('catalogueAdmin.export')}>
        {[false, true].map((external) => (
          <Button
            key={String(external)}
            variant="secondary"
            label={t(external ? 'catalogueAdmin.exportExternal' : 'catalogueAdmin.exportOwn')}
            isBusy={save.isPending && save.variables === external}
            onPress={() => save.mutate(external)}
          />
        ))}
      </Section>
    </>
  )
}
