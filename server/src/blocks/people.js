import { wakeAccount } from '../realtime/wake.js'
import { userVisible } from '../visibility/index.js'

// Locks in id order, so that two people who block or report each other at once never deadlock.
// Gives the accounts that still exist, by id; none of them can be deleted before the commit.
export async function lockPeople(tx, userIds) {
  const people = await tx.rows(
    `SELECT id, status FROM users
     WHERE id = ANY($1) AND status <> 'deleted'
     ORDER BY id FOR NO KEY UPDATE`,
    [userIds]
  )
  return new Map(people.map(person => [person.id, person]))
}

// Tells every device of these people that what they may see has changed.
export async function raiseViews(tx, userIds) {
  await tx.query('UPDATE users SET view = view + 1 WHERE id = ANY($1)', [userIds])
  for (const userId of userIds) await wakeAccount(tx, userId)
}

export const readProfile = (db, viewerId, userId) =>
  db.row(
    `SELECT id, handle, created_at FROM users
     WHERE id = $2 AND handle IS NOT NULL AND ${userVisible('$1', 'users.id')}`,
    [viewerId, userId]
  )
