export { notify, type Notice } from './notify'
export { inboxFeature } from './routes'
