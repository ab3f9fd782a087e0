// The dial and the highlights are running totals of the reactions to visible posts. They change
// in the transaction that changes what they count, so they are always exact.
import { BUCKET_SECONDS } from '@dialglow/rules/buckets'

export const dialStart = episode => `coalesce(${episode}.start_at, (
  SELECT min(created_at) FROM posts WHERE episode_id = ${episode}.id AND status = 'visible'))`

// WITH clauses that add `changed (post_id, emoji_key, created_at, delta)` to the totals of the
// episode $1. $2 is the number before those reserved for the change.
export const TALLY = `
  counted AS (
    SELECT changed.*, post.moment FROM changed JOIN posts post ON post.id = changed.post_id
    WHERE post.status = 'visible'),
  dial AS (
    INSERT INTO dial_buckets AS bucket (episode_id, index, emoji_key, count, version)
    SELECT $1::uuid,
      floor(extract(epoch FROM created_at - (
        SELECT ${dialStart('episodes')} FROM episodes WHERE id = $1)) / ${BUCKET_SECONDS}),
      emoji_key, sum(delta), $2::integer + 1
    FROM counted GROUP BY 2, 3
    ON CONFLICT (episode_id, index, emoji_key)
    DO UPDATE SET count = bucket.count + excluded.count, version = excluded.version),
  stretches AS (
    INSERT INTO show_stretches AS stretch (episode_id, index, count)
    SELECT $1, moment / ${BUCKET_SECONDS}, sum(delta) FROM counted
    WHERE moment IS NOT NULL GROUP BY 2
    ON CONFLICT (episode_id, index) DO UPDATE SET count = stretch.count + excluded.count)`

const tallyWhere = (tx, feed, condition, params) =>
  tx.query(
    `WITH changed AS (
       SELECT post_id, emoji_key, created_at, $3::integer AS delta FROM reactions WHERE ${condition}),
     ${TALLY} SELECT`,
    [feed.episode.id, feed.reserve(1), ...params]
  )

// `delta` is -1 before posts stop being visible, and 1 after they have come back.
export const tallyPosts = (tx, feed, postIds, delta) =>
  tallyWhere(tx, feed, 'post_id = ANY($4)', [delta, postIds])

// Emptied buckets stay, at zero, so that rooms hear of them.
export async function retally(tx, feed) {
  await tx.query(
    `WITH stretches AS (DELETE FROM show_stretches WHERE episode_id = $1)
     UPDATE dial_buckets SET count = 0, version = $2::integer + 1 WHERE episode_id = $1`,
    [feed.episode.id, feed.reserve(1)]
  )
  await tallyWhere(tx, feed, 'post_id IN (SELECT id FROM posts WHERE episode_id = $1)', [1])
}

// With no start time the dial begins at the first post, which `change` may take away or bring back.
export async function keepingDialAligned(tx, feed, change) {
  const readStart = () =>
    tx.row(`SELECT ${dialStart('episodes')} AS at FROM episodes WHERE id = $1`, [feed.episode.id])
  const before = await readStart()
  await change()
  const after = await readStart()
  if (after.at !== before.at) await retally(tx, feed)
}
