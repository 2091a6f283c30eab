export { requireOldEnough, requireSafeText } from './texts'
