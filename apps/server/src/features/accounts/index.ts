export { removeFromProfile } from './removals'
export { accountsFeature } from './routes'
