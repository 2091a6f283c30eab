import { formOf, stacksOf, type TradeLine } from '@pet-trade/core'
import { createContext, useContext, type ReactElement } from 'react'
import { Text } from 'react-native'
import type { Choice } from './pickerMemory'

/** The side that is being filled. As a context, an add redraws the counts and not the rows. */
export const AddedLines = createContext<TradeLine[] | undefined>(undefined)

/** How many of a choice the side holds, on the corner of its tile. */
export default function AddedCount({ itemId, form }: Choice): ReactElement | null {
  const qty = stacksOf(useContext(AddedLines) ?? []).find((line) => line.itemId === itemId && formOf(line) === form)?.qty
  if (!qty) return null
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className="bg-fill text-on-fill font-strong absolute -top-1 -right-1.5 w-5 overflow-hidden rounded-full text-center text-[12px] leading-[20px]"
    >
      {qty}
    </Text>
  )
}
