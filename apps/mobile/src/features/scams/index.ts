export { default as PlayerWarning } from './components/PlayerWarning'
export { default as ScamLineWarning } from './components/ScamLineWarning'
export { default as ScamReportCard } from './components/ScamReportCard'
