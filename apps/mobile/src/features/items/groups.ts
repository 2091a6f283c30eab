import type { Item } from '@pet-trade/core'
import { item } from './wording'

/** The categories, with the kinds taken out of `other`. */
export type Group = keyof typeof item.groups
export const GROUPS = Object.keys(item.groups) as Group[]

export const isInGroup = ({ kind, category }: Item, group: Group): boolean => group === 'all' || (kind ?? category) === group
