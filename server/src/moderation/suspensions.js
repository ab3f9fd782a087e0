import { ApiError, forbidden, notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { cancelMeetupsHostedBy } from '../meetups/index.js'
import { wakeAccount } from '../realtime/wake.js'
import { logAction } from './log.js'

const about = userId => ({ targetType: 'user', targetId: userId, authorId: userId })

// The caller holds the user's lock, and passes no id for an account that is gone.
export async function suspend(tx, operatorId, userId, reason) {
  if (!userId) throw new ApiError(409, 'no_author', 'The account behind this is gone.')
  if (userId === operatorId) throw forbidden('You cannot suspend yourself.')

  await tx.query(
    `UPDATE users SET status = 'suspended', suspension_reason = $2, status_changed_at = now()
     WHERE id = $1`,
    [userId, reason]
  )
  await cancelMeetupsHostedBy(tx, userId)
  await wakeAccount(tx, userId)
  await logAction(tx, { operatorId, action: 'suspend', reason, ...about(userId) })
}

export async function lift(tx, operatorId, userId) {
  const { rowCount } = await tx.query(
    `UPDATE users SET status = 'active', suspension_reason = NULL, status_changed_at = now()
     WHERE id = $1 AND status = 'suspended'`,
    [userId]
  )
  if (rowCount === 0) throw notFound()
  await wakeAccount(tx, userId)
  await logAction(tx, { operatorId, action: 'lift', ...about(userId) })
}

export function listSuspensions(db, page) {
  const sql = `
    SELECT id, handle, suspension_reason AS reason, status_changed_at AS suspended_at
    FROM users WHERE status = 'suspended' AND handle IS NOT NULL`
  return readPage(db, { sql, keys: ['suspended_at', 'id'], descending: true }, page)
}
