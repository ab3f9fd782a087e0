import { createSelector } from '@reduxjs/toolkit'
import { sortBy } from 'es-toolkit'

import { OFFLINE } from '../api/index.js'
import { selectOnline } from '../runtime/index.js'
import { selectUserId } from '../session/index.js'
import { KEEPING_EQUAL_RESULTS, selectRoom } from '../timeline/selectors.js'

// Oldest first.
export const selectDrafts = createSelector([state => state.drafts.byId], byId =>
  sortBy(Object.values(byId), ['queuedAt', 'id'])
)

export const selectDraft = (state, id) => state.drafts.byId[id]

export const selectDraftCount = state => selectDrafts(state).length

export const selectIsSaved = (state, id) => !state.drafts.unsaved[id]

// The oldest draft that wasn't refused, once it is safely on the device.
export function selectNextDraft(state) {
  const draft = selectDrafts(state).find(({ error }) => !error)
  return draft && selectIsSaved(state, draft.id) ? draft : undefined
}

export const selectDraftHold = state => (selectOnline(state) ? state.drafts.hold : OFFLINE)

// A draft gives way to its post at once, even if the post came by the link before the answer.
export const selectDraftIds = createSelector(
  [
    selectDrafts,
    selectUserId,
    (state, episodeId) => selectRoom(state, episodeId).list,
    (state, episodeId) => episodeId
  ],
  (drafts, userId, posts, episodeId) =>
    drafts
      .filter(draft => draft.episodeId === episodeId)
      .map(draft => draft.id)
      .filter(id => !posts.some(post => post.clientId === id && post.authorId === userId)),
  KEEPING_EQUAL_RESULTS
)

export const selectTyping = (state, episodeId) => state.drafts.typing[episodeId]
