import { notFound } from '../../http/errors.js'
import { wakeEpisodeRecord } from '../../realtime/wake.js'

// The clock is read once the lock is held, so that times rise with the feed's numbers.
const LOCK = {
  name: 'lock-feed',
  text: `
    WITH locked AS MATERIALIZED (
      SELECT id, program_id, start_at, duration_minutes, version
      FROM episodes WHERE id = $1 FOR NO KEY UPDATE)
    SELECT *, clock_timestamp() AS now FROM locked`
}

const ADVANCE = {
  name: 'advance-feed',
  text: 'UPDATE episodes SET version = $2, post_count = post_count + $3 WHERE id = $1'
}

// Every change to an episode's posts goes through here. Its row lock lets one commit through at a
// time, so the feed's numbers become visible in order.
export async function changeFeed(tx, episodeId, change) {
  const locked = await tx.row(LOCK, [episodeId])
  if (!locked) throw notFound()

  const { now, ...episode } = locked
  let { version } = episode
  const feed = {
    episode,
    now,
    postsAdded: 0,
    // Reserves the next `count` numbers, and gives the one before them.
    reserve: count => (version += count) - count
  }
  const outcome = await change(feed)

  if (version > episode.version) {
    await tx.query(ADVANCE, [episodeId, version, feed.postsAdded])
    await wakeEpisodeRecord(tx, episodeId)
  }
  return outcome
}

// Each post gets a number of its own, so that a reader of the feed can stop after any of them.
export async function restamp(tx, feed, part, postIds) {
  if (postIds.length === 0) return
  await tx.query(
    `UPDATE posts SET version = $2 + place, ${part}_version = $2 + place
     FROM unnest($1::uuid[]) WITH ORDINALITY AS changed (id, place) WHERE posts.id = changed.id`,
    [postIds, feed.reserve(postIds.length)]
  )
}
