import { BIG_CHANGE_PERCENT, MAX_SHEET_BYTES, MAX_SHEET_MEGABYTES } from '@pet-trade/core'
import type { ImportOptions, ImportSummary, SheetQuestion } from '@pet-trade/core/api/sheets'
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query'
import type { DocumentPickerAsset } from 'expo-document-picker'
import { useState } from 'react'
import { ApiError } from '@/lib/api/errors'
import { keyOf } from '@/lib/api/queries'
import { i18n } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import { importSheet, refreshAfterEdit } from './api'
import { confirmBigChange } from './confirmBigChange'

interface SheetImport {
  /** The latest that were asked of this file. They outlast an answer that has it refused, so that it can be changed. */
  questions: SheetQuestion[]
  preview: UseQueryResult<ImportSummary>
  apply: UseMutationResult<void, Error, ImportSummary>
}

export const useSheetImport = (file: DocumentPickerAsset | undefined, options: ImportOptions): SheetImport => {
  const send = async (more: ImportOptions): Promise<ImportSummary> => {
    if ((file!.size ?? 0) <= MAX_SHEET_BYTES) return importSheet(file!.uri, { ...options, ...more })
    throw new ApiError(413, 'too_large', i18n.t('catalogueAdmin.tooLarge', { megabytes: MAX_SHEET_MEGABYTES }))
  }

  const preview = useQuery({
    queryKey: keyOf('quiet', '/moderation/sheets', { uri: file?.uri, ...options }),
    queryFn: () => send({ dryRun: true }),
    enabled: file !== undefined,
    // Each preview uploads the file, so it is made once for each choice of file, switches and answers.
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    gcTime: 0,
  })

  const [asked, setAsked] = useState<{ file: typeof file; questions: SheetQuestion[] }>()
  if (preview.data && preview.data.questions !== asked?.questions) setAsked({ file, questions: preview.data.questions })

  const apply = useMutation({
    mutationFn: async ({ bigChanges: count }: ImportSummary) => {
      if (count > 0 && !(await confirmBigChange(i18n.t('catalogueAdmin.bigChanges', { count, percent: BIG_CHANGE_PERCENT }))))
        return
      await send({ confirmBigChanges: count > 0 })
      refreshAfterEdit()
      toast.success(i18n.t('catalogueAdmin.imported'))
      goBack()
    },
    onError: () => void preview.refetch(),
  })
  return { questions: asked && asked.file === file ? asked.questions : [], preview, apply }
}
