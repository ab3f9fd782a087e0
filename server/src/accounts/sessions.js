import { randomBytes } from 'node:crypto'

import { memoize } from 'es-toolkit'

import { batchedReads } from '../db/batchedReads.js'
import { listParameter } from '../db/lists.js'
import { wakeAccount } from '../realtime/wake.js'
import { sha256 } from './hash.js'
import { USER_COLUMNS } from './user.js'

export const sessionExpired = session => `${session}.last_used_at < now() - interval '90 days'`

const SESSION_COLUMNS = `${USER_COLUMNS}, sessions.id AS session_id`
const LIVE_SESSIONS = `sessions JOIN users
  ON users.id = sessions.user_id AND status <> 'deleted' AND NOT ${sessionExpired('sessions')}`

export const newToken = () => randomBytes(32).toString('base64url')

export const isOnboarded = user => Boolean(user.guidelinesAcceptedAt && user.handle)

export async function startSession(tx, userId) {
  const token = newToken()
  await tx.query('INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    sha256(token)
  ])
  return token
}

// The limit has each token looked up by itself, however few sessions there were when it was planned.
const READ_SESSIONS = {
  name: 'read-sessions',
  text: `
    SELECT found.*, place
    FROM unnest(${listParameter(1, 'bytea')}) WITH ORDINALITY AS given (hash, place), LATERAL (
      SELECT ${SESSION_COLUMNS}, last_used_at < now() - interval '1 hour' AS stale
      FROM ${LIVE_SESSIONS} WHERE token_hash = hash LIMIT 1) found`
}

async function readSessions(db, tokens) {
  const rows = await db.rows(READ_SESSIONS, [tokens.map(sha256)])
  // Noting each use would make every read a write, so it is noted once an hour.
  const staleIds = rows.filter(row => row.stale).map(row => row.sessionId)
  if (staleIds.length > 0) {
    await db.query(
      `UPDATE sessions SET last_used_at = now()
       WHERE id IN (SELECT id FROM sessions WHERE id = ANY($1) FOR UPDATE SKIP LOCKED)`,
      [staleIds]
    )
  }
  const users = new Map(rows.map(user => [user.place - 1, user]))
  return tokens.map((_, index) => users.get(index))
}

// Requests that arrive together share one query. Nothing is cached, so a sign-out holds at once.
const readerFor = memoize(db => batchedReads(tokens => readSessions(db, tokens)), {
  cache: new WeakMap()
})

export async function findSession(db, token) {
  return typeof token === 'string' ? readerFor(db)(token) : undefined
}

export async function endSession(tx, { id, sessionId }) {
  await tx.query('DELETE FROM sessions WHERE id = $1', [sessionId])
  await wakeAccount(tx, id)
}
