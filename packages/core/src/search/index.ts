export { byValue, searchOf } from './catalogueSearch'
export { createSearch, type Search, type SearchResult } from './createSearch'
export { formOfMarks, formWordAt } from './formWords'
export { isNear } from './spelling'
