import { notify } from '../notifications/index.js'

export async function closeRequest(tx, requestId, { status, programId, reason, actorId }) {
  await tx.query(
    'UPDATE program_requests SET status = $2, program_id = $3, reason = $4 WHERE id = $1',
    [requestId, status, programId, reason || null]
  )
  const voters = await tx.rows('SELECT user_id FROM request_votes WHERE request_id = $1', [
    requestId
  ])
  const userIds = voters.map(voter => voter.userId)
  await notify(tx, { userIds, type: `request_${status}`, requestId, programId, actorId })
}
