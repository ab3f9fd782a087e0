import { cacheDropped } from '../cache/index.js'
import { storageKey } from '../persisted.js'
import { selectUserId } from '../session/index.js'
import { accountRows } from './accountRows.js'
import { draftChanged, draftSaved, draftsFound } from './draftsSlice.js'
import { selectDraft, selectDrafts, selectIsSaved } from './selectors.js'

const STORAGE_FULL = { status: 0, code: 'storage_full', message: 'The device has no room left.' }

const rowsOf = (state, storage) => accountRows(storage, 'draft', selectUserId(state))

// Shows the draft at once, and lets it be sent only when the device has it.
export const saveDraft =
  draft =>
  async (dispatch, getState, { storage }) => {
    const rows = rowsOf(getState(), storage)
    dispatch(draftChanged(draft))
    try {
      await rows.write(draft).catch(async () => {
        dispatch(cacheDropped())
        await storage.removeItem(storageKey('cache'))
        await rows.write(draft)
      })
      dispatch(draftSaved(draft.id))
      return {}
    } catch {
      const error = draft.error ?? STORAGE_FULL
      if (selectDraft(getState(), draft.id)) dispatch(draftChanged({ ...draft, error }))
      return { error }
    }
  }

export const removeDraftRow =
  id =>
  (dispatch, getState, { storage }) =>
    rowsOf(getState(), storage).remove(id)

// Takes in what the device has, which another tab may have added to, sent or discarded.
export const readDrafts =
  () =>
  async (dispatch, getState, { storage }) => {
    const before = getState()
    const stored = await rowsOf(before, storage).readAll()
    if (selectUserId(getState()) !== selectUserId(before)) return

    const added = stored.records.filter(({ id }) => !selectDraft(before, id))
    const goneIds = selectDrafts(before)
      .map(draft => draft.id)
      .filter(id => selectIsSaved(before, id) && !stored.has(id))
    if (added.length + goneIds.length > 0) dispatch(draftsFound({ added, goneIds }))
  }
