export { trackerFeature } from './routes'
