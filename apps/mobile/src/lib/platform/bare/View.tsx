import type { ReactElement } from 'react'
import { View as FullView, type ViewProps } from 'react-native'
import { plainProps } from './plainProps'

export default function View(props: ViewProps): ReactElement {
  const plain = plainProps(props, 'plain-view')
  return plain ? <div {...plain} /> : <FullView {...props} />
}
