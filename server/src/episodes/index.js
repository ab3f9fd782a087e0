export { getEpisode, readEpisode } from './queries.js'
export { setEpisodeStatus } from './status.js'
