import { zodResolver } from '@hookform/resolvers/zod'
import { PEN_MODES, RARITIES, STAGES, sumOf, type Rarity } from '@pet-trade/core'
import { stageTasksSchema } from '@pet-trade/core/api/pets'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch, type Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { saveFigures, type GrowthFigures } from '@/features/tracker/api'
import { tasksText } from '@/features/tracker/petText'
import { currentFigures, useGrowthFigures } from '@/features/tracker/store'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { toast } from '@/lib/toasts'

const typedTasks = z.string().transform(Number).pipe(stageTasksSchema)
const schema = z.object({ table: z.record(z.enum(RARITIES), z.array(typedTasks)), pen: z.record(z.enum(PEN_MODES), typedTasks) })
type Typed = z.input<typeof schema>

const asText = ({ table, pen }: GrowthFigures): Typed => ({
  table: Object.fromEntries(RARITIES.map((rarity) => [rarity, table[rarity].map(String)])) as Record<Rarity, string[]>,
  pen: { online: String(pen.online), offline: String(pen.offline) },
})

export default function GrowthTableForm(): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: asText(useState(currentFigures)[0]),
    resolver: zodResolver(schema),
  })
  const typed = useWatch({ control })
  const { isDirty, defaultValues } = formState
  useDiscardGuard(isDirty)

  const save = useMutation({
    mutationFn: saveFigures,
    onSuccess: (figures) => {
      useGrowthFigures.setState(figures)
      reset(asText(figures))
      toast.success(t('tracker.table.saved'))
    },
  })
  // Rarities that were left alone are not sent, so another moderator's change to them stands.
  const submit = handleSubmit(({ table, pen }) => {
    const changed = RARITIES.filter((rarity) => String(table[rarity]) !== String(defaultValues?.table?.[rarity]))
    save.mutate({ table: Object.fromEntries(changed.map((rarity) => [rarity, table[rarity]])), pen })
  })

  const field = (name: Path<Typed>, group: string, label: string): ReactElement => (
    <View key={name} className="grow basis-24">
      <FormField control={control} name={name} label={label} aria-label={`${group} ${label}`} inputMode="numeric" />
    </View>
  )

  return (
    <Screen
      title={t('tracker.table.title')}
      footer={<Button label={t('common.save')} disabled={!isDirty} isBusy={save.isPending} onPress={() => submit()} />}
    >
      <Text variant="meta">{t('tracker.table.hint')}</Text>
      {RARITIES.map((rarity) => {
        const name = t(`item.rarities.${rarity}`)
        const total = sumOf((typed.table?.[rarity] ?? []).map((text) => Number(text) || 0))
        return (
          <Section
            key={rarity}
            title={name}
            aside={<Text variant="meta">{t('tracker.table.total', { tasks: tasksText(total) })}</Text>}
          >
            <View className="flex-row flex-wrap gap-2">
              {STAGES.slice(0, -1).map((stage, index) =>
                field(`table.${rarity}.${index}`, name, t(`tracker.stages.normal.${stage}`))
              )}
            </View>
          </Section>
        )
      })}
      <Section title={t('tracker.table.pen')}>
        <View className="flex-row flex-wrap gap-2">
          {PEN_MODES.map((mode) => field(`pen.${mode}`, t('tracker.pen.title'), t(`tracker.pen.modes.${mode}`)))}
        </View>
      </Section>
    </Screen>
  )
}
