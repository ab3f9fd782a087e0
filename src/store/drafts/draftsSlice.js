import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { signedIn, signedOut } from '../session/sessionSlice.js'

// `hold` is the passing error that keeps the whole queue waiting. `unsaved` are the drafts whose
// row on the device is yet to be written. `typing` is half-typed text, by episode.
const initialState = { byId: {}, unsaved: {}, hold: null, typing: {} }

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: draft }) {
      state.byId[draft.id] = draft
      state.unsaved[draft.id] = true
    },
    draftSaved(state, { payload: id }) {
      delete state.unsaved[id]
    },
    draftSent(state, { payload: { id } }) {
      delete state.byId[id]
      state.hold = null
    },
    draftDropped(state, { payload: id }) {
      delete state.byId[id]
      delete state.unsaved[id]
    },
    draftsFound(state, { payload: { added, goneIds } }) {
      for (const draft of added) state.byId[draft.id] ??= draft
      for (const id of goneIds) delete state.byId[id]
    },
    queueHeld(state, { payload: error }) {
      state.hold = error
    },
    typingChanged(state, { payload: { episodeId, typing } }) {
      if (typing) state.typing[episodeId] = typing
      else delete state.typing[episodeId]
    },
    typingFound(state, { payload: rows }) {
      for (const { id, typing } of rows) state.typing[id] ??= typing
    }
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState)
})

export const {
  draftChanged,
  draftSaved,
  draftSent,
  draftDropped,
  draftsFound,
  queueHeld,
  typingChanged,
  typingFound
} = draftsSlice.actions
