import { createSlice } from '@reduxjs/toolkit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    theme: 'system',
    language: 'system',
    textSize: 'normal',
    mutedWords: [],
    keepAwake: false
  },
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload)
    }
  },
  selectors: {
    selectSettings: state => state,
    selectMutedWords: state => state.mutedWords
  }
})

export const { settingsChanged } = settingsSlice.actions
export const { selectSettings, selectMutedWords } = settingsSlice.selectors
