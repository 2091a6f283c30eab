import { zodResolver } from '@hookform/resolvers/zod'
import { RARITIES, STAGES, sumOf, type GrowthTable, type Rarity } from '@pet-trade/core'
import { stageTasksSchema } from '@pet-trade/core/api/pets'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { saveGrowthTable } from '@/features/tracker/api'
import { tasksText } from '@/features/tracker/petText'
import { useGrowthTable } from '@/features/tracker/store'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { toast } from '@/lib/toasts'

const schema = z.record(z.enum(RARITIES), z.array(z.string().transform(Number).pipe(stageTasksSchema)))

const asText = (table: GrowthTable): Record<Rarity, string[]> =>
  Object.fromEntries(RARITIES.map((rarity) => [rarity, table[rarity].map(String)])) as Record<Rarity, string[]>

export default function GrowthTableForm(): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: asText(useGrowthTable(({ table }) => table)),
    resolver: zodResolver(schema),
  })
  const typed = useWatch({ control })
  const { isDirty, defaultValues } = formState
  useDiscardGuard(isDirty)

  const save = useMutation({
    mutationFn: saveGrowthTable,
    onSuccess: (table) => {
      useGrowthTable.setState({ table })
      reset(asText(table))
      toast.success(t('tracker.table.saved'))
    },
  })
  // Rarities that were left alone are not sent, so another moderator's change to them stands.
  const submit = handleSubmit((table) => {
    const changed = RARITIES.filter((rarity) => String(table[rarity]) !== String(defaultValues?.[rarity]))
    save.mutate(Object.fromEntries(changed.map((rarity) => [rarity, table[rarity]])))
  })

  return (
    <Screen
      title={t('tracker.table.title')}
      footer={<Button label={t('common.save')} disabled={!isDirty} isBusy={save.isPending} onPress={() => submit()} />}
    >
      <Text variant="meta">{t('tracker.table.hint')}</Text>
      {RARITIES.map((rarity) => {
        const name = t(`item.rarities.${rarity}`)
        const total = sumOf((typed[rarity] ?? []).map((text) => Number(text) || 0))
        return (
          <Section
            key={rarity}
            title={name}
            aside={<Text variant="meta">{t('tracker.table.total', { tasks: tasksText(total) })}</Text>}
          >
            <View className="flex-row flex-wrap gap-2">
              {STAGES.slice(0, -1).map((stage, index) => {
                const label = t(`tracker.stages.normal.${stage}`)
                return (
                  <View key={stage} className="grow basis-24">
                    <FormField
                      control={control}
                      name={`${rarity}.${index}`}
                      label={label}
                      aria-label={t('tracker.table.field', { rarity: name, stage: label })}
                      inputMode="numeric"
                    />
                  </View>
                )
              })}
            </View>
          </Section>
        )
      })}
    </Screen>
  )
}
