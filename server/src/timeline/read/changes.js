// The feed as a room reads it: once for everyone, with who may not see each change.
import { columnsOf, listParameter } from '../../db/lists.js'
import {
  ANYONE,
  episodeVisible,
  postVisible,
  viewersKeptFromEpisode,
  viewersKeptFromPost
} from '../../visibility/index.js'
import { jsonObject, pollClosed, postJson } from '../postJson.js'
import { dialStart } from '../write/tally.js'
import { bucketsHaving } from './dial.js'

// `record` differs whenever the episode was corrected, removed or restored, or its program renamed.
const HEAD = `episode.version, ROW(air_date, title, start_at, duration_minutes,
  (SELECT name FROM programs WHERE id = episode.program_id),
  ${episodeVisible(ANYONE, 'episode')})::text AS record`

const READ_HEADS = {
  name: 'read-feed-heads',
  text: `
    SELECT (
      SELECT to_json(head) FROM (
        SELECT ${HEAD} FROM episodes episode
        WHERE id = given.episode_id AND ${episodeVisible('given.user_id', 'episode')}) head) AS head
    FROM unnest(${listParameter(1, 'uuid')}, ${listParameter(2, 'uuid')})
      WITH ORDINALITY AS given (episode_id, user_id, place)
    ORDER BY place`
}

// For each `{ episodeId, userId }`, where the feed stands, or null if that user can't see it.
export async function readFeedHeads(db, asked) {
  const rows = await db.rows(READ_HEADS, columnsOf(asked, ['episodeId', 'userId']))
  return rows.map(row => row.head)
}

const BODY_CHANGED = 'greatest(post.seq, post.body_version) > sent.bodies'

const CHANGE = jsonObject({
  postId: 'post.id',
  version: 'post.version',
  shown: postVisible(ANYONE, 'post'),
  keptFrom: `ARRAY(${viewersKeptFromPost('post')})`,
  body: `CASE WHEN ${BODY_CHANGED} THEN ${jsonObject({
    isNew: 'post.seq > sent.bodies',
    post: `CASE WHEN post.status <> 'deleted' THEN ${postJson(ANYONE, 'post')} END`,
    quoteKeptFrom: `(SELECT ARRAY(${viewersKeptFromPost('parent')})
      FROM posts parent WHERE parent.id = post.reply_to_id)`
  })} END`,
  reactionCounts: 'CASE WHEN post.reactions_version > sent.counts THEN post.reaction_counts END',
  poll: `CASE WHEN post.poll_version > sent.counts THEN (
    SELECT ${jsonObject({ id: 'poll.id', closed: pollClosed('poll'), counts: 'poll.counts' })}
    FROM polls poll WHERE poll.post_id = post.id) END`
})

// Bounding the versions on both sides, and the limit, keep the one plan that serves every tick on
// the indexes.
const READ_CHANGES = {
  name: 'read-feed-changes',
  text: `
    SELECT ${HEAD}, ${episodeVisible(ANYONE, 'episode')} AS shown,
      to_json(ARRAY(${viewersKeptFromEpisode('episode')})) AS kept_from,
      to_json(ARRAY(
        SELECT ${CHANGE} FROM posts post
        WHERE post.episode_id = episode.id
          AND post.version > coalesce(sent.counts, sent.bodies) AND post.version <= episode.version
          AND (sent.counts IS NOT NULL OR ${BODY_CHANGED})
        ORDER BY post.version)) AS changes,
      CASE WHEN sent.dial IS NOT NULL THEN ${dialStart('episode')} END AS start_at,
      CASE WHEN sent.dial < episode.version
        THEN ${bucketsHaving('episode', 'max(bucket.version) > sent.dial')} ELSE '[]' END AS buckets
    FROM unnest(${listParameter(1, 'uuid')}, ${[2, 3, 4].map(at => listParameter(at, 'integer'))})
      WITH ORDINALITY AS sent (feed_id, bodies, counts, dial, place)
    LEFT JOIN LATERAL (SELECT * FROM episodes WHERE id = feed_id LIMIT 1) episode ON true
    ORDER BY place`
}

// For each `{ episodeId, bodies, counts, dial }`, what changed after the version given for each
// part. Counts and the dial may be left for later, with null.
export const readFeedChanges = (db, asked) =>
  db.rows(READ_CHANGES, columnsOf(asked, ['episodeId', 'bodies', 'counts', 'dial']))

// Which of the users have voted in which of the polls, as `{ pollId, userIds }`.
export const readVoters = (db, pollIds, userIds) =>
  db.rows(
    `SELECT poll_id, json_agg(user_id) AS user_ids FROM votes
     WHERE poll_id = ANY($1) AND user_id = ANY($2) GROUP BY poll_id`,
    [pollIds, userIds]
  )
