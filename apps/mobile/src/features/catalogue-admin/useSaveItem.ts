import type { EditableItem, ItemEdit } from '@pet-trade/core/api/catalogueAdmin'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useRef } from 'react'
import { valueText } from '@/features/items'
import { ApiError } from '@/lib/api/errors'
import { i18n } from '@/lib/i18n'
import { addItem, editItem, refreshAfterEdit, setItemPicture } from './api'
import { confirmBigChange } from './confirmBigChange'
import { editOf, type CheckedFields, type FieldChange } from './itemForm'

const changeText = ({ set, form, from, to }: FieldChange): string =>
  i18n.t('catalogueAdmin.change', {
    label: i18n.t(`catalogueAdmin.formLabels.${set}`, { form }),
    from: valueText(from ?? undefined),
    to: valueText(to ?? undefined),
  })

/** The server may find a big change where the form saw none, when someone else has moved the value meanwhile. */
const sendEdit = async (itemId: string, edit: ItemEdit, question: string): Promise<EditableItem | null> => {
  if (question && !(await confirmBigChange(question))) return null
  return editItem(itemId, { ...edit, confirmBigChanges: Boolean(question) }).catch((error: unknown) => {
    if (!question && error instanceof ApiError && error.code === 'big_change') return sendEdit(itemId, edit, error.message)
    throw error
  })
}

/** Saves the form and then its picture. Gives null when the moderator does not confirm a big change. */
export const useSaveItem = (item?: EditableItem): UseMutationResult<EditableItem | null, Error, CheckedFields> => {
  // If only the picture fails, the next try starts from what was saved and adds no second item.
  const stored = useRef(item)
  return useMutation({
    meta: { showsOwnError: true },
    onSettled: refreshAfterEdit,
    mutationFn: async (fields) => {
      const { name, category, rarity, pictureUri } = fields
      const { edit, bigChanges } = editOf(fields, stored.current)
      const saved = stored.current
        ? await sendEdit(stored.current.id, edit, bigChanges.map(changeText).join('\n'))
        : await addItem({ ...edit, name, category, rarity })
      if (!saved) return null
      stored.current = saved
      return pictureUri === undefined ? saved : setItemPicture(saved.id, pictureUri)
    },
  })
}
