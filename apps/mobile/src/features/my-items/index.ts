export { default as MyItemsService } from './MyItemsService'
export { takeFromMyItems } from './store'
