export { refetchModerated, settleCase } from './api'
export { default as ReportSheet } from './ReportSheet'
export { default as SafetyMenu } from './SafetyMenu'
export { useBlocking } from './useBlocking'
