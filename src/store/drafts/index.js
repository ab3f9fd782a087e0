export { discardDraft, queueDraft, retryDraft } from './draftActions.js'
export { readDrafts } from './draftRows.js'
export { typingChanged } from './draftsSlice.js'
export {
  selectDraft,
  selectDraftCount,
  selectDraftHold,
  selectDraftIds,
  selectDrafts,
  selectTyping
} from './selectors.js'
