export { accountsFeature } from './routes'
