export { default as TrackerService } from './TrackerService'
