import { clamp, pick } from 'es-toolkit'

import { placeKept } from './listeningSlice.js'
import { SPEEDS, airedOf, durationOf, positionOf } from './playback.js'
import { selectClocks, selectPlace } from './selectors.js'

// Enough to offer the episode on Home with no network.
const EPISODE_FIELDS =
  'id programId programName title airDate startTime startAt durationMinutes timeZone'.split(' ')

// Changes a place as it stands at this instant. `change` may give `position`, `playing`, `speed`.
const adjust = (episodeId, change) => (dispatch, getState) => {
  const place = selectPlace(getState(), episodeId)
  if (!place) return
  const clocks = selectClocks(getState())
  const standing = { ...place, position: positionOf(place, clocks), playing: place.since !== null }
  const { playing, position, ...rest } = { ...standing, ...change(standing) }
  dispatch(
    placeKept({
      ...rest,
      position: clamp(position, 0, airedOf(place.episode, clocks)),
      since: playing ? clocks.now : null
    })
  )
}

export const seekTo = (episodeId, seconds) =>
  adjust(episodeId, () => (Number.isFinite(seconds) ? { position: seconds } : {}))

export const seekBy = (episodeId, seconds) =>
  adjust(episodeId, ({ position }) => ({ position: position + seconds }))

export const play = episodeId =>
  adjust(episodeId, ({ position, episode }) => ({
    playing: true,
    position: position < durationOf(episode) ? position : 0
  }))

export const pause = episodeId => adjust(episodeId, () => ({ playing: false }))

export const changeSpeed = (episodeId, speed) =>
  adjust(episodeId, () => ({ speed: clamp(speed, SPEEDS[0], SPEEDS.at(-1)) }))

export const tuneIn = (episode, moment) => (dispatch, getState) => {
  const place = selectPlace(getState(), episode.id) ?? { position: 0, since: null, speed: 1 }
  dispatch(placeKept({ ...place, episodeId: episode.id, episode: pick(episode, EPISODE_FIELDS) }))
  dispatch(seekTo(episode.id, moment))
}
