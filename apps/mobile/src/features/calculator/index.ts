export { NO_SIDES, addToDraft, currentDraft, setDraft } from './draft'
