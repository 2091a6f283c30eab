import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { withUniwind } from 'uniwind'

export { KeyboardProvider } from 'react-native-keyboard-controller'

const Avoiding = withUniwind(KeyboardAvoidingView)

/** Keeps its content above the keyboard. Unlike React Native's own view, it knows of a keyboard that was up before it. */
export function KeyboardSpace(props: ViewProps): ReactElement {
  return <Avoiding behavior="padding" {...props} />
}
