import { createSlice } from '@reduxjs/toolkit'

import { selectUserId } from '../session/sessionSlice.js'

const NO_WORDS = []

// Muted words are by account, since they say something of a person. The rest is the device's.
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    theme: 'system',
    language: 'system',
    textSize: 'normal',
    mutedWords: {},
    keepAwake: false
  },
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload)
    },
    wordsMuted(state, { payload: { userId, words } }) {
      if (words.length > 0) state.mutedWords[userId] = words
      else delete state.mutedWords[userId]
    }
  },
  selectors: { selectSettings: state => state }
})

export const { settingsChanged } = settingsSlice.actions
export const { selectSettings } = settingsSlice.selectors

export const selectMutedWords = state => state.settings.mutedWords[selectUserId(state)] ?? NO_WORDS

export const setMutedWords = words => (dispatch, getState) =>
  dispatch(settingsSlice.actions.wordsMuted({ userId: selectUserId(getState()), words }))
