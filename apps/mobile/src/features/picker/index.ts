export { default as FormTable } from './FormTable'
export { default as ItemPicker } from './ItemPicker'
export { setListedItems, setTrackedItems, useHoldings, useOwnedItems, type OwnedItem } from './ownedItems'
