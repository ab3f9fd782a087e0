import { notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { programVisible } from '../visibility/index.js'

// In all of these, $1 is the viewer's id.
export const VIEWER_IS_OPERATOR = `EXISTS (SELECT FROM users WHERE id = $1 AND role = 'operator')`

export const PROGRAM_COLUMNS = `p.id, p.name, p.name_normalized, p.genre, p.day_note,
  p.time_zone, p.slot, p.artwork_url, p.creator_id, p.status, p.follower_count, p.score7d,
  p.last_post_at, p.created_at,
  EXISTS (SELECT FROM follows WHERE user_id = $1 AND program_id = p.id) AS following,
  (p.creator_id = $1 OR ${VIEWER_IS_OPERATOR}) IS TRUE AS can_edit`

export const VISIBLE = programVisible('$1', 'p')

export const programsWhere = condition =>
  `SELECT ${PROGRAM_COLUMNS} FROM programs p WHERE ${VISIBLE} AND ${condition}`

export async function getProgram(db, viewerId, programId) {
  const program = await db.row(programsWhere('p.id = $2'), [viewerId, programId])
  if (!program) throw notFound()
  return program
}

// With no viewer, nothing is hidden but what was removed.
export const findProgramByName = (db, viewerId, nameNormalized) =>
  db.row(programsWhere('p.name_normalized = $2'), [viewerId, nameNormalized])

export const listFollowed = (db, viewerId, page) =>
  readPage(
    db,
    {
      sql: `SELECT ${PROGRAM_COLUMNS}, mine.created_at AS followed_at, mine.program_id
            FROM follows mine JOIN programs p ON p.id = mine.program_id
            WHERE mine.user_id = $1 AND ${VISIBLE}`,
      params: [viewerId],
      keys: ['followed_at', 'program_id'],
      descending: true
    },
    page
  )
