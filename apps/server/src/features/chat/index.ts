export { chatFeature } from './routes'
