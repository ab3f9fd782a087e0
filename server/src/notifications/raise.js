import { randomUUID } from 'node:crypto'

import { KIND_OF_TYPE } from '@dialglow/rules/notifications'

import { enqueue } from '../jobs/enqueue.js'
import { wakeNotified } from '../realtime/wake.js'

const GROUPED = ['reaction', 'program_posts']
const ALERTED_LATELY = `(told.read_at IS NULL OR told.created_at > now() - interval '15 minutes')`

// Writes a notification for each row of `select`, which gives a user's id and then `columns`.
// One that exists already (`told`) becomes new again where `renewIf` holds.
export async function raise(tx, { type, columns, select, params, renewIf = 'true' }) {
  const deliveryId = randomUUID()
  const [$type, $kind, $delivery] = [1, 2, 3].map(offset => `$${params.length + offset}`)
  const renewed = [...new Set([...columns, 'created_at', 'delivery_id'])]

  const { count, hasDevices } = await tx.row(
    `WITH raised AS (
       INSERT INTO notifications AS told (type, delivery_id, user_id, ${columns})
       SELECT ${$type}::text, ${$delivery}::uuid, due.* FROM (${select}) due (user_id)
       WHERE (SELECT status FROM users WHERE id = due.user_id) <> 'deleted'
         AND NOT EXISTS (
           SELECT FROM silenced_notifications WHERE user_id = due.user_id AND kind = ${$kind})
       ORDER BY due
       ON CONFLICT (subject_id, type, user_id) DO UPDATE
       SET ${renewed.map(column => `${column} = excluded.${column}`)}, read_at = NULL,
           quiet = ${GROUPED.includes(type) ? ALERTED_LATELY : 'false'}
       WHERE ${renewIf}
       RETURNING user_id)
     SELECT count(*), bool_or(EXISTS (SELECT FROM devices WHERE user_id = raised.user_id)) has_devices
     FROM raised`,
    [...params, type, KIND_OF_TYPE[type], deliveryId]
  )
  if (count > 0) await wakeNotified(tx, deliveryId)
  if (hasDevices) await enqueue(tx, 'push_notifications', { deliveryId })
}
