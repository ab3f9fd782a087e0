import { problem } from '@dialglow/rules/problems'

import { invalid, notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { spend } from '../limits/index.js'
import { endAttendanceBetween } from '../meetups/index.js'
import { lockPeople, raiseViews } from './people.js'

export async function block(tx, blockerId, blockedId) {
  if (blockerId === blockedId) {
    throw invalid('userId', problem('own_block', 'You cannot block yourself.'))
  }
  const both = [blockerId, blockedId]
  if ((await lockPeople(tx, both)).size < 2) throw notFound()

  const { rowCount } = await tx.query(
    'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    both
  )
  if (rowCount === 0) return
  await endAttendanceBetween(tx, blockerId, blockedId)
  await spend(tx, 'blocks', blockerId)
  await raiseViews(tx, both)
}

export async function unblock(tx, blockerId, blockedId) {
  const both = [blockerId, blockedId]
  await lockPeople(tx, both)
  const { rowCount } = await tx.query(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    both
  )
  if (rowCount > 0) await raiseViews(tx, both)
}

export function listBlocks(db, blockerId, page) {
  const sql = `
    SELECT blocked.id, blocked.handle, blocker_id, blocked_id, blocks.created_at
    FROM blocks JOIN users blocked ON blocked.id = blocked_id AND blocked.status <> 'deleted'
    WHERE blocker_id = $1 AND blocked.handle IS NOT NULL`
  const keys = ['created_at', 'id']
  return readPage(db, { sql, params: [blockerId], keys, descending: true }, page)
}
