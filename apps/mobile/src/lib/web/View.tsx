import type { ReactElement } from 'react'
import { View as FullView, type ViewProps } from 'react-native'
import { plainProps } from './plainProps'

/** What the app's code gets for `View` in a browser (see metro.config.js): a bare element where that is all it needs. */
export default function View(props: ViewProps): ReactElement {
  const plain = plainProps(props, 'plain-view')
  return plain ? <div {...plain} /> : <FullView {...props} />
}
