export { default as FormTable } from './FormTable'
export { default as ItemPicker } from './ItemPicker'
export { setTrackedItems, useOwnedItems } from './ownedItems'
