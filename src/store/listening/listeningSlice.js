import { createSlice } from '@reduxjs/toolkit'

import { signedIn, signedOut } from '../session/sessionSlice.js'
import { timelineGone } from '../timeline/actions.js'

const MOST_PLACES = 100

const without = (places, episodeId) => places.filter(place => place.episodeId !== episodeId)

// The listener's place in each episode, the latest first.
export const listeningSlice = createSlice({
  name: 'listening',
  initialState: { userId: null, places: [] },
  reducers: {
    placeKept(state, { payload: place }) {
      state.places = [place, ...without(state.places, place.episodeId)].slice(0, MOST_PLACES)
    },
    forgetPlace(state, { payload: episodeId }) {
      state.places = without(state.places, episodeId)
    }
  },
  extraReducers: builder =>
    builder
      // A session that merely expired leaves its places for when that account is back.
      .addCase(signedOut, (state, { payload }) =>
        payload?.expired ? state : { userId: null, places: [] }
      )
      .addCase(signedIn, (state, { payload: { user } }) =>
        user.id === state.userId ? state : { userId: user.id, places: [] }
      )
      .addCase(timelineGone, (state, { payload: { episodeId } }) => {
        state.places = without(state.places, episodeId)
      })
})

export const { placeKept, forgetPlace } = listeningSlice.actions
