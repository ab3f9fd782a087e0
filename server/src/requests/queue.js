import { limitTo, lookUp } from '../db/planning.js'
import { ApiError, notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { logAction } from '../moderation/log.js'
import { createProgram, lockName } from '../programs/index.js'
import { closeRequest } from './closeRequest.js'

const NOTES_SHOWN = 3

const notesOf = requestId => `
  SELECT user_id AS id, handle, note AS text, vote.created_at
  FROM request_votes vote,
    ${lookUp(`SELECT handle FROM users WHERE id = user_id AND status <> 'deleted'`)} writer
  WHERE request_id = ${requestId} AND note IS NOT NULL`

const REQUESTS = `
  SELECT request.*, -vote_count AS place, to_json(ARRAY(
    SELECT note FROM (${notesOf('request.id')}) note
    ORDER BY note.created_at, note.id ${limitTo(NOTES_SHOWN + 1)})) AS notes
  FROM program_requests request`

const withFirstNotes = ({ notes, ...request }) => ({
  ...request,
  note: notes[0]?.text ?? null,
  notes: notes.slice(0, NOTES_SHOWN),
  moreNotes: notes.length > NOTES_SHOWN
})

export async function listQueue(db, page) {
  const { items, next } = await readPage(
    db,
    { sql: `${REQUESTS} WHERE status = 'open'`, keys: ['place', 'created_at', 'id'] },
    page
  )
  return { items: items.map(withFirstNotes), next }
}

export async function getRequest(db, id) {
  const request = await db.row(`${REQUESTS} WHERE id = $1`, [id])
  if (!request) throw notFound()
  return withFirstNotes(request)
}

export async function listNotes(db, id, page) {
  await getRequest(db, id)
  return readPage(db, { sql: notesOf('$1'), params: [id], keys: ['created_at', 'id'] }, page)
}

// Everything that settles a request holds its name's lock, so it is settled once.
async function decide(tx, { id, operatorId, action }, settle) {
  await lockName(tx, (await getRequest(tx, id)).nameNormalized)
  const request = await getRequest(tx, id)
  if (request.status !== 'open') {
    throw new ApiError(409, 'request_settled', `This request was already ${request.status}.`)
  }
  await settle(request)
  await logAction(tx, { operatorId, action, targetType: 'request', targetId: id })
  return getRequest(tx, id)
}

export const approveRequest = (tx, id, operatorId, fields) =>
  decide(tx, { id, operatorId, action: 'approve' }, ({ name }) =>
    createProgram(tx, { ...fields, name, useArtwork: true }, operatorId)
  )

export const rejectRequest = (tx, id, operatorId, { reason }) =>
  decide(tx, { id, operatorId, action: 'reject' }, () =>
    closeRequest(tx, id, { status: 'rejected', reason, actorId: operatorId })
  )
