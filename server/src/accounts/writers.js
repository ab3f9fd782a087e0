import { suspended, unauthorized } from '../http/errors.js'

// Holds off a suspension or deletion until `tx` ends, and refuses if one came first.
export async function lockWriter(tx, userId, strength = 'SHARE') {
  const user = await tx.row(
    `SELECT status, suspension_reason, handle_key FROM users WHERE id = $1 FOR ${strength}`,
    [userId]
  )
  if (user?.status === 'suspended') throw suspended(user.suspensionReason)
  if (user?.status !== 'active') throw unauthorized()
  return user
}
