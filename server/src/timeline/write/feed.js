import { columnsOf } from '../../db/lists.js'
import { notFound } from '../../http/errors.js'
import { wakingEpisode } from '../../realtime/wake.js'

// The clock is read once the lock is held, so that times rise with the feed's numbers.
const lockFeeds = (name, waitPolicy = '') => ({
  name,
  text: `
    WITH locked AS MATERIALIZED (
      SELECT id, program_id, start_at, duration_minutes, version
      FROM episodes WHERE id = ANY($1) FOR NO KEY UPDATE ${waitPolicy})
    SELECT *, clock_timestamp() AS now FROM locked`
})
const LOCK_ONE = lockFeeds('lock-feed')
const LOCK_FREE = lockFeeds('lock-free-feeds', 'SKIP LOCKED')

const ADVANCE = {
  name: 'advance-feeds',
  text: `
    UPDATE episodes SET version = ($2::integer[])[array_position($1::uuid[], id)],
      post_count = post_count + ($3::integer[])[array_position($1::uuid[], id)]
    WHERE id = ANY($1) RETURNING ${wakingEpisode('id')}`
}

function openFeed({ now, ...episode }) {
  const feed = {
    // As it was before the change.
    episode,
    now,
    version: episode.version,
    postsAdded: 0,
    // Reserves the next `count` numbers, and gives the one before them.
    reserve: count => (feed.version += count) - count
  }
  return feed
}

// Every change to an episode's posts goes through here. Its row lock lets one commit through at a
// time, so the feed's numbers become visible in order. One episode is waited for. Of several,
// `change` gets the feeds that are free, so that a long change in one room holds up no other.
export async function changeFeeds(tx, episodeIds, change) {
  const locked = await tx.rows(episodeIds.length > 1 ? LOCK_FREE : LOCK_ONE, [episodeIds])
  const feeds = locked.map(openFeed)
  const outcome = await change(feeds)

  const moved = feeds.filter(feed => feed.version > feed.episode.version)
  if (moved.length > 0) {
    const ids = moved.map(feed => feed.episode.id)
    await tx.query(ADVANCE, [ids, ...columnsOf(moved, ['version', 'postsAdded'])])
  }
  return outcome
}

export const changeFeed = (tx, episodeId, change) =>
  changeFeeds(tx, [episodeId], ([feed]) => {
    if (!feed) throw notFound()
    return change(feed)
  })

// Each post gets a number of its own, so that a reader of the feed can stop after any of them.
export async function restamp(tx, feed, part, postIds) {
  if (postIds.length === 0) return
  await tx.query(
    `UPDATE posts SET version = $2 + place, ${part}_version = $2 + place
     FROM unnest($1::uuid[]) WITH ORDINALITY AS changed (id, place) WHERE posts.id = changed.id`,
    [postIds, feed.reserve(postIds.length)]
  )
}
