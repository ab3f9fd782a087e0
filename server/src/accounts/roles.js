import { handleKey } from '@dialglow/rules/accounts'

import { wakeAccount } from '../realtime/wake.js'

// Gives the handle as its owner spells it, or undefined when nobody has it.
export async function setRole(tx, handle, role) {
  const user = await tx.row(
    `UPDATE users SET role = $2 WHERE handle_key = $1 AND status <> 'deleted' RETURNING id, handle`,
    [handleKey(handle), role]
  )
  if (user) await wakeAccount(tx, user.id)
  return user?.handle
}
