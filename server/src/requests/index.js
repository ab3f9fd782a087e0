import { nameKey } from '@dialglow/rules/names'

import { closeRequest } from './closeRequest.js'

// A program now has this name, so whoever asked for it is told. The caller holds the name's lock.
export async function settleRequest(tx, program) {
  const request = await tx.row(
    `SELECT id FROM program_requests WHERE name_normalized = $1 AND status = 'open'`,
    [nameKey(program.name)]
  )
  if (!request) return
  await closeRequest(tx, request.id, {
    status: 'approved',
    programId: program.id,
    actorId: program.creatorId
  })
}

export async function eraseFromRequests(tx, userId) {
  const requests = await tx.rows(
    `SELECT id FROM program_requests
     WHERE id IN (SELECT request_id FROM request_votes WHERE user_id = $1)
     ORDER BY id FOR UPDATE`,
    [userId]
  )
  await tx.query(
    `WITH withdrawn AS (DELETE FROM request_votes WHERE user_id = $1 RETURNING request_id)
     UPDATE program_requests SET vote_count = vote_count - 1 FROM withdrawn WHERE id = request_id`,
    [userId]
  )
  await tx.query('DELETE FROM program_requests WHERE id = ANY($1) AND vote_count = 0', [
    requests.map(request => request.id)
  ])
}
