import type { ReactElement } from 'react'
import { KeyboardAvoidingView, type ViewProps } from 'react-native'

/** Keeps its content above the keyboard. Android draws edge to edge, so it needs the padding as iOS does. */
export default function KeyboardSpace(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />
}
