export { scamsFeature } from './routes'
export { scamStatusOfUser } from './standing'
