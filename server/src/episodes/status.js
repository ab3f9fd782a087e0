import { lockSchedule } from '../programs/locks.js'
import { wakeEpisodeRecord } from '../realtime/wake.js'
import { refreshLastPostAt } from '../timeline/index.js'
import { readEpisode, refuseTakenDate } from './queries.js'

// Removes or restores an episode, and says whether that changed anything.
export async function setEpisodeStatus(tx, id, status) {
  const episode = await readEpisode(tx, id)
  if (!episode) return false
  await lockSchedule(tx, episode.programId)
  if (status === 'visible') await refuseTakenDate(tx, null, episode)

  const { rowCount } = await tx.query(
    'UPDATE episodes SET status = $2 WHERE id = $1 AND status <> $2 AND NOT withdrawn',
    [id, status]
  )
  if (rowCount === 0) return false
  await refreshLastPostAt(tx, episode.programId)
  await wakeEpisodeRecord(tx, id)
  return true
}
