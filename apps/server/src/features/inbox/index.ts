export { notify, reviseNotice, takeBackNotice, type Notice } from './notify'
export { inboxFeature } from './routes'
