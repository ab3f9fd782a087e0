import { createSlice, original } from '@reduxjs/toolkit'
import { takeWhile } from 'es-toolkit'
import { z } from 'zod'

import { selectUserId, selectView } from '../session/sessionSlice.js'

// In characters, of three bytes at most. Android can't read back a row of over 2 MB, and a
// browser gives the whole app about five million characters.
export const CACHE_LIMIT = 500_000

const initialState = { owner: null, entries: [] }

export const cacheSchema = z.object({
  owner: z.string().nullable(),
  entries: z.array(z.object({ key: z.string(), json: z.string() }))
})

// Copies of the server's answers, newest first. Each stays JSON text until it is needed, so
// starting the app and storing the cache cost little.
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    copyKept(state, { payload: { owner, key, json } }) {
      const others =
        state.owner === owner ? original(state).entries.filter(entry => entry.key !== key) : []
      let size = 0
      const fits = entry => (size += entry.key.length + entry.json.length) <= CACHE_LIMIT
      return { owner, entries: takeWhile([{ key, json }, ...others], fits) }
    },
    cacheDropped: () => initialState
  }
})

export const { cacheDropped } = cacheSlice.actions

// Copies hold for one account, and only until what it may see changes.
export const selectViewer = state =>
  selectUserId(state) ? `${selectUserId(state)}/${selectView(state)}` : null

const selectJson = (state, key) =>
  state.cache.owner === selectViewer(state)
    ? state.cache.entries.find(entry => entry.key === key)?.json
    : undefined

export const keepCopy = (key, value) => (dispatch, getState) => {
  const owner = selectViewer(getState())
  const json = JSON.stringify(value)
  if (owner && json.length < CACHE_LIMIT / 2 && json !== selectJson(getState(), key)) {
    dispatch(cacheSlice.actions.copyKept({ owner, key, json }))
  }
}

export const readCopy = key => (dispatch, getState) => {
  try {
    return JSON.parse(selectJson(getState(), key) ?? 'null')
  } catch {
    dispatch(cacheDropped())
    return null
  }
}
