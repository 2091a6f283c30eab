import type { CSSProperties, ReactNode } from 'react'
import { StyleSheet, type StyleProp } from 'react-native'

/** The props, and the styles, that mean the same on a DOM element as on a React Native view. */
const PLAIN_PROPS = new Set([
  'children',
  'className',
  'style',
  'testID',
  'aria-hidden',
  'allowFontScaling',
  'maxFontSizeMultiplier',
])
const PLAIN_STYLE =
  /^(width|height|top|left|color|backgroundColor|flexBasis|fontFamily|fontSize|boxShadow|border(Top|Right|Bottom|Left)?(Width|Color))$/

interface Props {
  children?: ReactNode
  className?: string
  style?: StyleProp<object>
  testID?: string
  'aria-hidden'?: boolean
}

interface ElementProps extends Omit<Props, 'style' | 'testID'> {
  style?: CSSProperties
  'data-testid'?: string
}

/** The props for a bare DOM element, or null when only React Native for Web can draw this. `base` is a class in index.html. */
export const plainProps = (props: Props, base: string): ElementProps | null => {
  for (const name in props) if (!PLAIN_PROPS.has(name)) return null
  const style = StyleSheet.flatten(props.style || undefined) as CSSProperties
  for (const name in style) if (!PLAIN_STYLE.test(name)) return null
  const { children, className = '', testID } = props
  return { children, className: `${base} ${className}`, style, 'data-testid': testID, 'aria-hidden': props['aria-hidden'] }
}
