export { wishesFeature } from './routes'
export { isWisher, wishedItemIds } from './wishLists'
