export { ownedFeature } from './routes'
