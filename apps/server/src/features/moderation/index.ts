export { moderationFeature } from './routes'
