export { findSurelyUnsafeText, findUnsafeText } from './findUnsafeText'
export type { UnsafeKind, UnsafeText } from './kinds'
export { findUnsafeName } from './names'
