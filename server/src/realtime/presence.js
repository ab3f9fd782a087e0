import { randomUUID } from 'node:crypto'

import { every, paced } from './paced.js'

const COUNT_EVERY_MS = 2000
const AT_MOST_EVERY_MS = 500

// Rewrites this process's counts, clears those of processes that died, and gives each room's total.
const COUNT = {
  name: 'count-listeners',
  text: `
    WITH here AS (
      SELECT * FROM unnest($2::uuid[], $3::integer[]) AS here (episode_id, listeners)),
    cleared AS (
      DELETE FROM room_counts WHERE (episode_id, process_id) IN (
        SELECT episode_id, process_id FROM room_counts
        WHERE CASE process_id WHEN $1 THEN episode_id <> ALL($2) ELSE expires_at < now() END
        FOR UPDATE SKIP LOCKED)),
    written AS (
      INSERT INTO room_counts (episode_id, process_id, listeners)
      SELECT episode_id, $1, listeners FROM here
      ON CONFLICT (episode_id, process_id)
      DO UPDATE SET listeners = excluded.listeners, expires_at = excluded.expires_at)
    SELECT episode_id, listeners + (
      SELECT coalesce(sum(listeners), 0) FROM room_counts
      WHERE episode_id = here.episode_id AND process_id <> $1 AND expires_at > now()) AS listeners
    FROM here`
}

// Gives the function to call when someone has come or gone.
export function countListeners(hub, rooms) {
  const processId = randomUUID()
  let hasRows = false

  const count = paced(
    hub,
    () => AT_MOST_EVERY_MS,
    async () => {
      if (rooms.size === 0 && !hasRows) return
      const people = [...rooms.values()].map(room => room.countPeople())
      const totals = await hub.db.rows(COUNT, [processId, [...rooms.keys()], people])
      hasRows = totals.length > 0
      for (const { episodeId, listeners } of totals) rooms.get(episodeId)?.setListeners(listeners)
    }
  )
  every(hub, COUNT_EVERY_MS, count)
  return count
}
