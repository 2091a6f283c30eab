export { notify } from './notify'
export { inboxFeature } from './routes'
