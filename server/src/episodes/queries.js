import { ApiError, notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { VIEWER_IS_OPERATOR } from '../programs/queries.js'
import { episodeVisible } from '../visibility/index.js'

const COLUMNS = `e.id, e.program_id, p.name AS program_name, p.time_zone, e.air_date, e.title,
  e.start_time, e.start_at, e.duration_minutes, e.post_count, e.created_by, e.created_at,
  CASE p.status WHEN 'visible' THEN e.status ELSE p.status END AS status`
const TABLES = 'episodes e JOIN programs p ON p.id = e.program_id'

const episodesWhere = condition => `SELECT ${COLUMNS},
    ($1 IN (e.created_by, p.creator_id) OR ${VIEWER_IS_OPERATOR}) IS TRUE AS can_edit
  FROM ${TABLES} WHERE ${episodeVisible('$1', 'e')} AND ${condition}`

// As a whole room hears of it: also when it was removed, and with nothing of one viewer's.
export const readEpisode = (db, episodeId) =>
  db.row(`SELECT ${COLUMNS} FROM ${TABLES} WHERE e.id = $1`, [episodeId])

export async function getEpisode(db, viewerId, episodeId) {
  const episode = await db.row(episodesWhere('e.id = $2'), [viewerId, episodeId])
  if (!episode) throw notFound()
  return episode
}

export const listEpisodes = (db, viewerId, programId, page) =>
  readPage(
    db,
    {
      sql: episodesWhere('e.program_id = $2'),
      params: [viewerId, programId],
      keys: ['air_date'],
      descending: true
    },
    page
  )

// Only holds under the program's schedule lock.
export async function refuseTakenDate(tx, viewerId, { id, programId, airDate }) {
  const existing = await tx.row(episodesWhere('e.program_id = $2 AND e.air_date = $3'), [
    viewerId,
    programId,
    airDate
  ])
  if (existing && existing.id !== id) {
    throw new ApiError(409, 'duplicate_episode', 'This air date has an episode.', { existing })
  }
}
