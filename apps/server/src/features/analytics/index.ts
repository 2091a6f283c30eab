export { analyticsFeature } from './routes'
