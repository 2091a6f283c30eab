export { billingFeature } from './routes'
