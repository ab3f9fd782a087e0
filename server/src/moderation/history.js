import { readPage } from '../http/paging.js'
import { withTargets } from '../reports/targets.js'

const ACTIONS_ON_RECORD = 5

async function readLog(db, condition, params, page) {
  const sql = `
    SELECT entry.id, action, target_type, target_id, reason, restored_at, entry.created_at,
      cardinality(post_ids) AS post_count, operator.handle AS operator_handle,
      EXISTS (SELECT FROM posts WHERE id = ANY(post_ids) AND status = 'removed') AS posts_removed
    FROM moderation_actions entry
    LEFT JOIN users operator ON operator.id = operator_id AND operator.status <> 'deleted'
    WHERE ${condition}`
  const keys = ['created_at', 'id']
  const { items, next } = await readPage(db, { sql, params, keys, descending: true }, page)

  const entries = (await withTargets(db, items)).map(entry => {
    const stillRemoved = entry.postsRemoved || entry.target?.status === 'removed'
    return { ...entry, restorable: entry.action === 'remove' && !entry.restoredAt && stillRemoved }
  })
  return { items: entries, next }
}

export const listLog = (db, page) => readLog(db, 'true', [], page)

// What reviews have found about a person so far. Many reports on one target count once.
export async function readRecord(db, userId) {
  const person = await db.row(
    `SELECT id, handle, status, created_at,
       (SELECT count(DISTINCT (target_id, reviewed_at)) FROM reports
        WHERE author_id = $1 AND status = 'actioned') AS upheld_count,
       (SELECT count(DISTINCT (target_id, reviewed_at)) FROM reports
        WHERE author_id = $1 AND status = 'dismissed') AS dismissed_count,
       (SELECT count(*) FROM moderation_actions
        WHERE author_id = $1 AND action = 'suspend') AS suspension_count
     FROM users WHERE id = $1 AND status <> 'deleted' AND handle IS NOT NULL`,
    [userId]
  )
  if (!person) return null
  const { items } = await readLog(db, 'author_id = $1', [userId], { limit: ACTIONS_ON_RECORD })
  return { ...person, actions: items }
}
