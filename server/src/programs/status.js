import { lockEpisodes } from '../episodes/rewrite.js'
import { wakeEpisodesOf } from '../realtime/wake.js'
import { settleRequest } from '../requests/index.js'
import { lockSchedule } from './locks.js'
import { claimName } from './namesakes.js'

// Removes or restores a program, and says whether that changed anything.
export async function setProgramStatus(tx, id, status) {
  if (status === 'visible') {
    const { name } = await tx.row('SELECT name FROM programs WHERE id = $1', [id])
    await claimName(tx, null, name, id)
    await settleRequest(tx, { id, name })
  }
  await lockSchedule(tx, id)
  await lockEpisodes(tx, id)
  const { rowCount } = await tx.query(
    'UPDATE programs SET status = $2, slot_next_at = NULL WHERE id = $1 AND status <> $2',
    [id, status]
  )
  if (rowCount === 0) return false
  await wakeEpisodesOf(tx, id)
  return true
}
