import type { CSSProperties, HTMLAttributes } from 'react'
import { StyleSheet, type StyleProp } from 'react-native'

/** What means the same on a DOM element as on a React Native view, besides the `aria-` props. */
const PLAIN_PROPS = new Set(['children', 'inert', 'ref', 'role', 'tabIndex'])
const PHONE_ONLY_PROPS = new Set([
  'accessibilityHint',
  'allowFontScaling',
  'collapsable',
  'maxFontSizeMultiplier',
  'onAccessibilityEscape',
])
const PLAIN_STYLE =
  /^(width|height|position|top|left|alignItems|transform|transition\w+|color|backgroundColor|flex(Basis)?|fontFamily|fontSize|boxShadow|(margin|padding)(Top|Right|Bottom|Left)?|border(Top|Right|Bottom|Left)?(Width|Color))$/

/** The props for a bare DOM element, or null when only React Native for Web can draw this. `base` is a class in index.html. */
export const plainProps = (props: object, base: string): HTMLAttributes<HTMLElement> | null => {
  const plain: Record<string, unknown> = { className: base }
  for (const name in props) {
    const value: unknown = props[name as keyof typeof props]
    if (value === undefined || PHONE_ONLY_PROPS.has(name)) continue
    if (name === 'className') plain.className = `${base} ${value}`
    else if (name === 'style') plain.style = StyleSheet.flatten((value || undefined) as StyleProp<CSSProperties>)
    else if (name === 'testID') plain['data-testid'] = value
    else if (PLAIN_PROPS.has(name) || name.startsWith('aria-')) plain[name] = value
    else return null
  }
  if (plain.role === 'heading') plain['aria-level'] ??= 1
  const style = plain.style as Record<string, unknown>
  for (const name in style) if (!PLAIN_STYLE.test(name) || typeof style[name] === 'object') return null
  return plain
}
