import { MAX_DURATION_MINUTES } from '@dialglow/rules/episodes'

export const endOfEpisode = episode =>
  `minutes_after(${episode}.start_at, ${episode}.duration_minutes)`

// The bound on start_at is implied by the rest, and lets the index skip all older episodes.
export const episodeOnAir = episode => `(${episode}.status = 'visible'
  AND ${episode}.start_at BETWEEN now() - interval '${MAX_DURATION_MINUTES} minutes' AND now()
  AND now() < ${endOfEpisode(episode)})`
