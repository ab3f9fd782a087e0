export { readEpisode } from './queries.js'
export { setEpisodeStatus } from './status.js'
