// The dial and the highlights are running totals of the reactions to visible posts. They change
// in the transaction that changes what they count, so they are always exact.
import { BUCKET_SECONDS } from '@dialglow/rules/buckets'

export const dialStart = episode => `coalesce(${episode}.start_at, (
  SELECT min(created_at) FROM posts WHERE episode_id = ${episode}.id AND status = 'visible'))`

// WITH clauses that add `changed (post_id, emoji_key, created_at, delta)` to the totals of the
// episodes $1. The caller reserves a number in each one's feed, which the buckets are stamped with.
export const TALLY = `
  dials AS MATERIALIZED (
    SELECT id AS episode_id, version + 1 AS version, ${dialStart('episodes')} AS start_at
    FROM episodes WHERE id = ANY($1)),
  counted AS (
    SELECT changed.*, post.episode_id, post.moment
    FROM changed JOIN posts post ON post.id = changed.post_id WHERE post.status = 'visible'),
  dial AS (
    INSERT INTO dial_buckets AS bucket (episode_id, index, emoji_key, count, version)
    SELECT episode_id, floor(extract(epoch FROM created_at - start_at) / ${BUCKET_SECONDS}),
      emoji_key, sum(delta), version
    FROM counted JOIN dials USING (episode_id) GROUP BY 1, 2, 3, 5
    ON CONFLICT (episode_id, index, emoji_key)
    DO UPDATE SET count = bucket.count + excluded.count, version = excluded.version),
  stretches AS (
    INSERT INTO show_stretches AS stretch (episode_id, index, count)
    SELECT episode_id, moment / ${BUCKET_SECONDS}, sum(delta) FROM counted
    WHERE moment IS NOT NULL GROUP BY 1, 2
    ON CONFLICT (episode_id, index) DO UPDATE SET count = stretch.count + excluded.count)`

function tallyWhere(tx, feed, condition, params) {
  feed.reserve(1)
  return tx.query(
    `WITH changed AS (
       SELECT post_id, emoji_key, created_at, $2::integer AS delta FROM reactions WHERE ${condition}),
     ${TALLY} SELECT`,
    [[feed.episode.id], ...params]
  )
}

// `delta` is -1 before posts stop being visible, and 1 after they have come back.
export const tallyPosts = (tx, feed, postIds, delta) =>
  tallyWhere(tx, feed, 'post_id = ANY($3)', [delta, postIds])

// Emptied buckets stay, at zero, so that rooms hear of them.
export async function retally(tx, feed) {
  await tx.query(
    `WITH stretches AS (DELETE FROM show_stretches WHERE episode_id = $1)
     UPDATE dial_buckets SET count = 0, version = $2::integer + 1 WHERE episode_id = $1`,
    [feed.episode.id, feed.reserve(1)]
  )
  await tallyWhere(tx, feed, 'post_id IN (SELECT id FROM posts WHERE episode_id = ANY($1))', [1])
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
