import { memo, type ReactElement } from 'react'
import { usePalette, type ColorToken } from '@/styles/palette'
import Glyph from './Glyph'

export type IconName = keyof typeof Glyph.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorToken
}

/** Decorative: the control around it carries the name. */
function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={usePalette()[color]} aria-hidden />
}

export default memo(Icon)
