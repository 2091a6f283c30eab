export const MAX_SHEET_MEGABYTES = 20
export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 1024 * 1024
export const MAX_ITEM_NAME_LENGTH = 80
export const ITEM_PICTURE_SIDE = 320
export const BIG_CHANGE_PERCENT = 50

/** What a moderator can set of an item, besides its values and picture. */
export const ITEM_DETAILS = ['name', 'category', 'kind', 'rarity', 'demand', 'isRetired'] as const

/** Whether a change is so large that it may be a slip. Null is "Not listed", so taking a value away is one. */
export const isBigChange = (from: number | null, to: number | null): boolean =>
  from !== null && (to === null || Math.abs(to - from) * 100 > from * BIG_CHANGE_PERCENT)
