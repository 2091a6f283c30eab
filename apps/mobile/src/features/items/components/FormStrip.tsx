import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import FormControls from './FormControls'

const OWN_HEIGHT = { flexGrow: 0, flexShrink: 0 }

/** The form controls above a list: one line at any width and text size, to leave the list its room. */
export default function FormStrip(props: ComponentProps<typeof FormControls>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={OWN_HEIGHT}
      contentContainerClassName="grow px-4"
    >
      <View className="grow">
        <FormControls {...props} />
      </View>
    </ScrollView>
  )
}
