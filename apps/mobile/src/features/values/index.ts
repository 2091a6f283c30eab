export { migrateSavedCharts } from './savedCharts'
