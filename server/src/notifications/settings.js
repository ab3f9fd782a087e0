import { NOTIFICATION_KINDS } from '@dialglow/rules/notifications'
import { partition } from 'es-toolkit'

export async function readNotificationSettings(db, userId) {
  const { silenced } = await db.row(
    'SELECT ARRAY(SELECT kind FROM silenced_notifications WHERE user_id = $1) silenced',
    [userId]
  )
  return Object.fromEntries(NOTIFICATION_KINDS.map(kind => [kind, !silenced.includes(kind)]))
}

export function changeNotificationSettings(db, userId, changes) {
  const [on, off] = partition(Object.keys(changes), kind => changes[kind])
  return db.query(
    `WITH switched_on AS (DELETE FROM silenced_notifications WHERE user_id = $1 AND kind = ANY($2))
     INSERT INTO silenced_notifications SELECT $1, unnest($3::text[]) ON CONFLICT DO NOTHING`,
    [userId, on, off]
  )
}
