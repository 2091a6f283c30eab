export { refetchModerated, settleCase } from './api'
export { default as ReportSheet } from './ReportSheet'
