import type { Form } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { Text, View } from 'react-native'

const GROUNDS: Record<string, string> = { N: 'bg-neon-fill', M: 'bg-mega-fill', F: 'bg-fly-fill', R: 'bg-ride-fill' }

/** The letters of a form, on the lower edge of a tile. */
function FormMarks({ form }: { form: Exclude<Form, 'NP'> }): ReactElement {
  return (
    <View className="absolute -bottom-1 flex-row overflow-hidden rounded-full">
      {[...form].map((letter) => (
        <Text
          key={letter}
          allowFontScaling={false}
          className={`text-on-mark font-strong w-3.5 text-center text-[10px] leading-[14px] ${GROUNDS[letter]}`}
        >
          {letter}
        </Text>
      ))}
    </View>
  )
}

export default memo(FormMarks)
