export { default as Avatar } from './Avatar'
export { default as Gate, type Access } from './Gate'
export { default as ProBadge } from './ProBadge'
export { default as UserLine } from './UserLine'
