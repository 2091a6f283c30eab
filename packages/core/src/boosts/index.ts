export * from './busyHours'
export * from './results'
export * from './rules'
