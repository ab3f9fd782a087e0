import { forgetLimits } from '../limits/index.js'
import { addressSubject } from './codeLimits.js'
import { holdHandle } from './handles.js'

export { lockWriter } from './writers.js'

// The last step of a deletion. Sessions go with the row, and earlier holds lose their owner.
export async function eraseAccount(tx, userId) {
  const user = await tx.row('DELETE FROM users WHERE id = $1 RETURNING email, phone, handle_key', [
    userId
  ])
  if (!user) return
  if (user.handleKey) await holdHandle(tx, user.handleKey, null)
  await forgetLimits(tx, userId)
  await forgetLimits(tx, addressSubject(user))
  await tx.query('DELETE FROM sign_in_codes WHERE email = $1 OR phone = $2', [
    user.email,
    user.phone
  ])
}
