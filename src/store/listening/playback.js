import { clamp } from 'es-toolkit'

export const SPEEDS = [1, 1.25, 1.5, 1.75, 2]

// A place is a `position` in seconds and, while it plays, the device's time `since` which it has.
// Nothing counts ticks, so the clock runs on while the phone is locked or the app is closed.
// `clocks` is `{ now, serverNow }`.

export const durationOf = episode => episode.durationMinutes * 60

// How far one can listen: the whole show, or what has gone out of one that is on air.
export function airedOf(episode, { serverNow }) {
  if (!episode.startAt) return durationOf(episode)
  return clamp((serverNow - Date.parse(episode.startAt)) / 1000, 0, durationOf(episode))
}

const runOf = ({ position, since, speed }, { now }) =>
  position + (since === null ? 0 : (Math.max(0, now - since) / 1000) * speed)

export const positionOf = (place, clocks) =>
  clamp(runOf(place, clocks), 0, airedOf(place.episode, clocks))

export function msToNextSecond(place, clocks) {
  const position = positionOf(place, clocks)
  if (place.since === null || position < runOf(place, clocks)) return 1000
  return Math.ceil(((1 - (position % 1)) * 1000) / place.speed)
}

export function playbackOf(place, clocks) {
  const moment = Math.floor(positionOf(place, clocks))
  const duration = durationOf(place.episode)
  return {
    moment,
    playing: place.since !== null && moment < duration,
    speed: place.speed,
    duration,
    aired: Math.floor(airedOf(place.episode, clocks))
  }
}
