export { systemFeature } from './routes'
