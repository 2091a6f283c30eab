export { boostsFeature } from './routes'
