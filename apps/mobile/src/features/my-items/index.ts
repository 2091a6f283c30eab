export { default as MyItemsService } from './MyItemsService'
export { changeMyItems, takeFromMyItems } from './store'
