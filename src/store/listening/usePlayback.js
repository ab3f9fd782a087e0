import { useEffect, useReducer } from 'react'
import { useSelector, useStore } from 'react-redux'

import { msToNextSecond, playbackOf } from './playback.js'
import { selectClocks, selectPlace } from './selectors.js'

// `{ moment, playing, speed, duration, aired }`, redrawn for each second of the show.
export function usePlayback(episodeId) {
  const store = useStore()
  const place = useSelector(state => selectPlace(state, episodeId))
  const [ticks, tick] = useReducer(count => count + 1, 0)
  const playback = place && playbackOf(place, selectClocks(store.getState()))
  const moves = playback && (playback.playing || playback.aired < playback.duration)

  useEffect(() => {
    if (!moves) return
    const timer = setTimeout(tick, msToNextSecond(place, selectClocks(store.getState())))
    return () => clearTimeout(timer)
  }, [moves, place, store, ticks])

  return playback
}
