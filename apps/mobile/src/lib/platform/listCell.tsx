import type { ComponentType } from 'react'

/** Phones keep FlashList's own cell. The web needs help: see the .web file. */
export const ListCell: ComponentType | undefined = undefined
