import { startOf } from '@dialglow/rules/episodes'

import { wakeEpisodeRecord } from '../realtime/wake.js'
import { episodeCorrected } from '../timeline/index.js'

export const lockEpisodes = (tx, programId) =>
  tx.rows(
    `SELECT *, start_at > now() AS upcoming FROM episodes
     WHERE program_id = $1 AND NOT withdrawn ORDER BY id FOR NO KEY UPDATE`,
    [programId]
  )

// Saves changes to an episode, works its start out again, and tells its room.
export async function rewriteEpisode(tx, before, changes, timeZone) {
  const after = { withdrawn: false, ...before, ...changes }
  const { id, airDate, title, startTime, durationMinutes, status, withdrawn } = after
  const startAt = startOf(after, timeZone)
  await tx.query(
    `UPDATE episodes SET air_date = $2, title = nullif($3, ''), start_time = $4, start_at = $5,
       duration_minutes = $6, status = $7, withdrawn = $8,
       announced = announced AND ($5 <= now()) IS TRUE
     WHERE id = $1`,
    [id, airDate, title, startTime, startAt, durationMinutes, status, withdrawn]
  )
  const retimed = startAt !== before.startAt || durationMinutes !== before.durationMinutes
  await (retimed ? episodeCorrected(tx, id) : wakeEpisodeRecord(tx, id))
}
