import { createSelector } from '@reduxjs/toolkit'

import { selectServerNow } from '../runtime/index.js'
import { durationOf, playbackOf, positionOf } from './playback.js'

export const selectPlace = (state, episodeId) =>
  state.listening.places.find(place => place.episodeId === episodeId)

// These two differ from call to call: components use `usePlayback`.
export const selectClocks = state => ({ now: Date.now(), serverNow: selectServerNow(state) })

export function selectMoment(state, episodeId) {
  const place = selectPlace(state, episodeId)
  return place ? playbackOf(place, selectClocks(state)).moment : 0
}

// With the room open, or with the clock left running while the app was closed.
export const selectIsListeningAlong = (state, episodeId) =>
  Boolean(
    state.timeline[episodeId]?.stretch.along ||
    selectContinueListening(state).some(
      place => place.episodeId === episodeId && place.since !== null
    )
  )

export const selectContinueListening = createSelector(
  [state => state.listening.places, state => state.runtime.clockOffset],
  (places, offset) =>
    places.filter(place => {
      const position = positionOf(place, { now: Date.now(), serverNow: Date.now() + offset })
      return (position > 0 || place.since !== null) && position < durationOf(place.episode)
    })
)
