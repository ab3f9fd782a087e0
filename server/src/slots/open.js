import { broadcastAfter, currentBroadcast } from '@dialglow/rules/slots'

import { lockSchedule } from '../programs/locks.js'

const HORIZON = `now() + interval '1 day'`
const RESTING = `(follower_count = 0
  AND greatest(wanted_at, last_post_at) < now() - interval '4 weeks')`

// A broadcast is done if it ever had an episode: one moved since, one removed, or one added by
// hand, perhaps as Sunday 01:00 for Saturday 25:00.
const openEpisode = (tx, programId, { airDate, startTime, startAt, durationMinutes }) =>
  tx.query(
    `INSERT INTO episodes (program_id, air_date, slot_date, start_time, start_at, duration_minutes)
     SELECT $1, $2, $2, $3, $4, $5 WHERE NOT EXISTS (
       SELECT FROM episodes
       WHERE program_id = $1 AND NOT withdrawn AND ($2 IN (air_date, slot_date) OR start_at = $4))`,
    [programId, airDate, startTime, startAt, durationMinutes]
  )

async function openBroadcasts(tx, programId, { nextAtOnce = false } = {}) {
  await lockSchedule(tx, programId)
  const program = await tx.row(
    `SELECT slot, time_zone, slot_next_at, now(), ${HORIZON} AS horizon, ${RESTING} AS resting
     FROM programs WHERE id = $1 AND slot IS NOT NULL AND status = 'visible'`,
    [programId]
  )
  if (!program) return
  const { slot, timeZone, slotNextAt, now, horizon, resting } = program

  // What was missed while no server ran is made up. What passed during a rest is not.
  const first = currentBroadcast(slot, timeZone, resting ? now : (slotNextAt ?? now))
  const isDue = broadcast => broadcast.startAt <= horizon || (nextAtOnce && broadcast === first)
  let next = first
  while (!resting && isDue(next)) {
    await openEpisode(tx, programId, next)
    next = broadcastAfter(slot, timeZone, next)
  }
  await tx.query('UPDATE programs SET slot_next_at = $2 WHERE id = $1', [programId, next.startAt])
}

// Whoever saves a slot sees its next episode straight away, however far off that is.
export async function startSlot(tx, programId) {
  await tx.query('UPDATE programs SET slot_next_at = NULL, wanted_at = now() WHERE id = $1', [
    programId
  ])
  await openBroadcasts(tx, programId, { nextAtOnce: true })
}

export async function openDueEpisodes(db) {
  const due = await db.rows(
    `SELECT id FROM programs
     WHERE slot IS NOT NULL AND status = 'visible' AND (slot_next_at IS NULL OR (
       slot_next_at <= ${HORIZON} AND (NOT ${RESTING}
         OR slot_next_at + make_interval(mins => (slot ->> 'durationMinutes')::int) <= now())))`
  )
  for (const { id } of due) await db.transaction(tx => openBroadcasts(tx, id))
}
