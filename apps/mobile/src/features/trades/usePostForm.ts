import { zodResolver } from '@hookform/resolvers/zod'
import { encodeTrade } from '@pet-trade/core'
import { newTradeSchema, type NewTrade } from '@pet-trade/core/api/trades'
import { useEffect, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { currentDraft, NO_SIDES } from '@/features/calculator'
import { createSavedStore } from '@/lib/storage/savedStore'

interface Unposted {
  /** The code of the trade that the form started from. */
  origin: string
  values: NewTrade
}

const useUnposted = createSavedStore<{ unposted: Unposted | null }>('unposted-trade', { unposted: null })

const startOf = (isFromCalculator: boolean): Unposted => {
  const sides = isFromCalculator ? currentDraft() : NO_SIDES
  const origin = encodeTrade(sides)
  const { unposted } = useUnposted.getState()
  return unposted?.origin === origin ? unposted : { origin, values: { ...sides, note: '' } }
}

/** The form of a new trade. It is on the device while its screen is open, so that closing the app loses nothing. */
export const usePostForm = (isFromCalculator: boolean): { form: UseFormReturn<NewTrade>; origin: string } => {
  const [{ origin, values }] = useState(() => startOf(isFromCalculator))
  const form = useForm<NewTrade>({ resolver: zodResolver(newTradeSchema), defaultValues: values, mode: 'onTouched' })

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => useUnposted.setState({ unposted: { origin, values } }),
    })
    return () => {
      unsubscribe()
      useUnposted.setState({ unposted: null })
    }
  }, [form, origin])

  return { form, origin }
}
