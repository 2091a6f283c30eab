export { linesOf, type FitLine, type FitTrade } from './balance'
export { fitValues, type Fit } from './fitValues'
export { PAIRS_TO_MOVE, reviseValues, type PlayersTrade } from './reviseValues'
