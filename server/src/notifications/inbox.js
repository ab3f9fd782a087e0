import { readPage } from '../http/paging.js'
import { describeNotifications } from './read.js'

const POST_CAP = 20
const KEPT_DAYS = 90
const SWEPT_AT_ONCE = 10_000

export async function listNotifications(db, userId, { unread, cursor, limit }) {
  const list = {
    sql: `SELECT id, created_at FROM notifications
          WHERE user_id = $1 ${unread ? 'AND read_at IS NULL' : ''}`,
    params: [userId],
    keys: ['created_at', 'id'],
    descending: true
  }
  // What is hidden makes a page shorter, but only the last page is ever empty.
  const { items: rows, next } = await readPage(db, list, { cursor, limit })
  const items = await describeNotifications(db, userId, rows, POST_CAP)
  return items.length === 0 && next
    ? listNotifications(db, userId, { unread, cursor: next, limit })
    : { items, next }
}

// A locked row is being made new again, and so stays unread.
export const markRead = (db, userId, ids) =>
  db.query(
    `UPDATE notifications SET read_at = now() WHERE id IN (
       SELECT id FROM notifications
       WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid[] IS NULL OR id = ANY($2))
       FOR UPDATE SKIP LOCKED)`,
    [userId, ids]
  )

export async function sweepNotifications(db) {
  const { rowCount } = await db.query(
    `DELETE FROM notifications WHERE id = ANY(ARRAY(
       SELECT id FROM notifications WHERE created_at < now() - make_interval(days => $1)
       LIMIT $2 FOR UPDATE SKIP LOCKED))`,
    [KEPT_DAYS, SWEPT_AT_ONCE]
  )
  if (rowCount === SWEPT_AT_ONCE) await sweepNotifications(db)
}
