import { nameKey } from '@dialglow/rules/names'

import { lockWriter } from '../accounts/index.js'
import { readPage } from '../http/paging.js'
import { spend } from '../limits/index.js'
import { claimName } from '../programs/index.js'
import { programVisible } from '../visibility/index.js'

const OWN_REQUESTS = `
  SELECT request_id, id, name, name_normalized, note, vote_count, status, reason, vote.created_at,
    (SELECT p.id FROM programs p WHERE p.id = program_id AND ${programVisible('$1', 'p')}) program_id
  FROM request_votes vote JOIN program_requests ON id = request_id
  WHERE user_id = $1`

export const listOwnRequests = (db, userId, page) =>
  readPage(
    db,
    { sql: OWN_REQUESTS, params: [userId], keys: ['created_at', 'request_id'], descending: true },
    page
  )

// Opens a request for the name, or joins the open one. Asking again only replaces the note.
export async function voteForName(tx, userId, { name, note }) {
  await lockWriter(tx, userId)
  await claimName(tx, userId, name)
  // The update changes nothing: it locks the open request and returns it.
  const { id, voteCount } = await tx.row(
    `INSERT INTO program_requests (name, name_normalized) VALUES ($1, $2)
     ON CONFLICT (name_normalized) WHERE status = 'open' DO UPDATE SET status = 'open'
     RETURNING id, vote_count`,
    [name, nameKey(name)]
  )
  const vote = [id, userId, note || null]
  const added = await tx.query(
    'INSERT INTO request_votes (request_id, user_id, note) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    vote
  )
  if (added.rowCount > 0) {
    await spend(tx, 'requests', userId)
    await tx.query('UPDATE program_requests SET vote_count = vote_count + 1 WHERE id = $1', [id])
  } else if (note) {
    await tx.query(
      'UPDATE request_votes SET note = $3 WHERE request_id = $1 AND user_id = $2',
      vote
    )
  }
  const request = await tx.row(`${OWN_REQUESTS} AND request_id = $2`, [userId, id])
  return { request, opened: voteCount === 0 }
}
