export { default as AdSlot } from './AdSlot'
