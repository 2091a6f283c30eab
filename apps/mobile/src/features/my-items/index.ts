export { default as MyItemsService } from './MyItemsService'
