import Ionicons from '@expo/vector-icons/Ionicons'
import { type ReactElement } from 'react'
import { usePalette, type ColorToken } from '@/styles/palette'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorToken
}

/** Decorative: the control around it carries the name. */
export default function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />
}
