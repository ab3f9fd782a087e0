import { HANDLE_HOLD_DAYS, handleKey } from '@dialglow/rules/accounts'

import { ApiError } from '../http/errors.js'
import { spend } from '../limits/index.js'
import { sha256 } from './hash.js'
import { USER_COLUMNS } from './user.js'
import { lockWriter } from './writers.js'

const handleTaken = () => new ApiError(409, 'handle_taken', 'That handle is taken.')

// Keeps a handle from everyone but `ownerId`, or from everyone if that is null.
export const holdHandle = (tx, key, ownerId) =>
  tx.query(
    `INSERT INTO handle_holds (handle_hash, user_id, expires_at)
     VALUES ($1, $2, now() + interval '${HANDLE_HOLD_DAYS} days')
     ON CONFLICT (handle_hash) DO UPDATE SET user_id = $2, expires_at = excluded.expires_at`,
    [sha256(key), ownerId]
  )

async function demandFree(tx, key, userId) {
  const { taken } = await tx.row(
    `SELECT EXISTS (SELECT FROM users WHERE handle_key = $1 AND id <> $3) OR EXISTS (
       SELECT FROM handle_holds
       WHERE handle_hash = $2 AND expires_at > now() AND user_id IS DISTINCT FROM $3) AS taken`,
    [key, sha256(key), userId]
  )
  if (taken) throw handleTaken()
}

export async function setHandle(tx, userId, handle) {
  const key = handleKey(handle)
  const { handleKey: formerKey } = await lockWriter(tx, userId, 'NO KEY UPDATE')
  await demandFree(tx, key, userId)
  const user = await tx
    .row(`UPDATE users SET handle = $2, handle_key = $3 WHERE id = $1 RETURNING ${USER_COLUMNS}`, [
      userId,
      handle,
      key
    ])
    .catch(error => {
      throw error.constraint === 'users_one_handle' ? handleTaken() : error
    })
  // Between the check and the update, someone may have taken the handle and given it up again.
  await demandFree(tx, key, userId)

  if (formerKey && formerKey !== key) {
    await spend(tx, 'handles', userId)
    await holdHandle(tx, formerKey, userId)
  }
  return user
}
