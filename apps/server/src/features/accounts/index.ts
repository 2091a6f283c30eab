export { replaceAvatar } from './profiles'
export { accountsFeature } from './routes'
