export { feedFeature } from './routes'
