export { byValue, searchOf } from './catalogueSearch'
export { createSearch, type Search, type SearchResult } from './createSearch'
