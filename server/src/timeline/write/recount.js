import { NO_REACTIONS } from '@dialglow/rules/posts'

import { changeFeed } from './feed.js'
import { refreshLastPostAt } from './lastPost.js'
import { retally } from './tally.js'

// A post written live is about a time of day, so its moment moves when the start does. One written
// while listening later is about a place in the show, which only has to lie within it.
const MOVE_MOMENTS = `
  UPDATE posts SET moment = moved.moment FROM (
    SELECT post.id, CASE
      WHEN listened_later THEN least(post.moment, length)
      WHEN heard BETWEEN 0 AND length THEN heard END AS moment
    FROM posts post JOIN episodes episode ON episode.id = post.episode_id, LATERAL (
      SELECT duration_minutes * 60 AS length,
        floor(extract(epoch FROM post.created_at - start_at)) - lag_seconds AS heard) show
    WHERE episode.id = $1 AND post.status <> 'deleted') moved
  WHERE posts.id = moved.id AND posts.moment IS DISTINCT FROM moved.moment`

// After an episode's start or length changed. Its room is told to reload, so no post is restamped.
export const episodeCorrected = (tx, episodeId) =>
  changeFeed(tx, episodeId, async feed => {
    await tx.query(MOVE_MOMENTS, [episodeId])
    await retally(tx, feed)
  })

const RECOUNT = `
  WITH episode AS (
    UPDATE episodes SET (version, post_count) = (
      SELECT greatest(episodes.version, max(version)), count(*) FILTER (WHERE status = 'visible')
      FROM posts WHERE episode_id = $1)
    WHERE id = $1),
  results AS (
    UPDATE polls SET counts = ARRAY(
      SELECT (SELECT count(*) FROM votes WHERE poll_id = polls.id AND option_index = place - 1)
      FROM generate_subscripts(options, 1) place ORDER BY place)
    WHERE post_id IN (SELECT id FROM posts WHERE episode_id = $1)),
  counted AS MATERIALIZED (
    SELECT id, $2::jsonb || coalesce((
      SELECT jsonb_object_agg(emoji_key, count) FROM (
        SELECT emoji_key, count(*) FROM reactions WHERE post_id = posts.id GROUP BY emoji_key) given
    ), '{}') AS counts
    FROM posts WHERE episode_id = $1)
  UPDATE posts SET reaction_counts = counts FROM counted
  WHERE posts.id = counted.id AND reaction_counts <> counts`

// Works out every total again from the rows, for an episode whose rows were loaded by SQL.
export const recountEpisode = (db, episodeId) =>
  db.transaction(async tx => {
    // Its own turn under the lock, since the feed may have to catch up with the rows' numbers.
    await changeFeed(tx, episodeId, () => tx.query(RECOUNT, [episodeId, NO_REACTIONS]))
    await changeFeed(tx, episodeId, async feed => {
      await retally(tx, feed)
      await refreshLastPostAt(tx, feed.episode.programId)
    })
  })
