export { createCatalogueCache, type CatalogueCache } from './cache'
export { exportSheet } from './exportSheet'
export { importSheet, sheetTextOf } from './importSheet'
export { catalogueFeature } from './routes'
