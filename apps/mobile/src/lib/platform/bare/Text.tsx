import type { ReactElement } from 'react'
import { Text as FullText, type TextProps } from 'react-native'
import { plainProps } from './plainProps'

export default function Text(props: TextProps): ReactElement {
  const plain =
    props.numberOfLines === 1
      ? plainProps({ ...props, numberOfLines: undefined }, 'plain-text plain-line')
      : plainProps(props, 'plain-text')
  return plain ? <span {...plain} /> : <FullText {...props} />
}
