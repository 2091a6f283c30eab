import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Button from '@/components/Button'
import { setReminder, snoozePet } from '@/features/tracker/editPets'

function DueRow({ id, canEdit }: { id: string; canEdit: boolean }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="bg-warn-soft min-h-8 flex-row flex-wrap items-center justify-end rounded-lg">
      <Badge tone="warn" icon="alarm-outline" label={t('tracker.reminder.due')} className="grow" />
      {canEdit && <Button size="sm" variant="ghost" label={t('tracker.reminder.snooze')} onPress={() => snoozePet(id)} />}
      {canEdit && <Button size="sm" variant="ghost" label={t('common.done')} onPress={() => setReminder(id, null)} />}
    </View>
  )
}

export default memo(DueRow)
