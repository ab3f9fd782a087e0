// Notifications are a third reader of the change feed. A write only makes sure that a job is
// waiting; the job then reads everything that changed since the last one.

import { enqueue } from '../jobs/enqueue.js'
import { postVisible, userVisible } from '../visibility/index.js'
import { notifyFollowers } from './followers.js'
import { raise } from './raise.js'

const MARK_QUEUED = {
  name: 'mark-digest-queued',
  text: `INSERT INTO episode_digests AS digest (episode_id, authors_version, followers_version)
    VALUES ($1, $2, $2)
    ON CONFLICT (episode_id) DO UPDATE SET queued = true WHERE NOT digest.queued
    RETURNING greatest(now(), authors_told_at + interval '2 seconds') run_at`
}

export async function noteTimelineActivity(tx, { episodeId, afterVersion }) {
  const marked = await tx.row(MARK_QUEUED, [episodeId, afterVersion])
  if (!marked) return
  const options = { runAt: marked.runAt, jobKey: `digest:${episodeId}` }
  await enqueue(tx, 'digest_episode', { episodeId }, options)
}

const raiseReplies = (tx, episodeId, afterVersion) =>
  raise(tx, {
    type: 'reply',
    columns: ['program_id', 'episode_id', 'post_id', 'created_at'],
    select: `
      SELECT parent.author_id, reply.program_id, reply.episode_id, reply.id, reply.created_at
      FROM posts reply JOIN posts parent ON parent.id = reply.reply_to_id
      WHERE reply.episode_id = $1 AND reply.seq > $2 AND reply.author_id <> parent.author_id
        AND ${postVisible('parent.author_id', 'reply')}`,
    params: [episodeId, afterVersion],
    renewIf: 'false'
  })

// Only the last day counts, or any change to an old post would bring back a swept notification.
const raiseReactions = (tx, episodeId, afterVersion) =>
  raise(tx, {
    type: 'reaction',
    columns: ['program_id', 'episode_id', 'post_id', 'created_at'],
    select: `
      SELECT post.author_id, post.program_id, post.episode_id, post.id, latest.created_at
      FROM posts post, LATERAL (
        SELECT max(created_at) created_at FROM reactions reaction
        WHERE reaction.post_id = post.id AND reaction.user_id <> post.author_id
          AND ${userVisible('post.author_id', 'reaction.user_id')}) latest
      WHERE post.episode_id = $1 AND post.version > $2 AND post.status = 'visible'
        AND latest.created_at > now() - interval '1 day'`,
    params: [episodeId, afterVersion],
    renewIf: 'excluded.created_at > told.created_at'
  })

export async function digestEpisode(db, episodeId) {
  // This waits for any write that still counts on this job; later ones queue the next.
  await db.query(
    'UPDATE episode_digests SET queued = false, authors_told_at = now() WHERE episode_id = $1',
    [episodeId]
  )
  // The more followers there are to go through, the less often it is done.
  const digest = await db.row(
    `SELECT episode.version, digest.authors_version,
       EXISTS (SELECT FROM posts WHERE episode_id = $1 AND seq > digest.followers_version) has_posts,
       greatest(now(), followers_told_at + program.follower_count * interval '1 ms') followers_due_at
     FROM episode_digests digest
     JOIN episodes episode ON episode.id = digest.episode_id
     JOIN programs program ON program.id = episode.program_id
     WHERE digest.episode_id = $1`,
    [episodeId]
  )
  await db.transaction(async tx => {
    await raiseReplies(tx, episodeId, digest.authorsVersion)
    await raiseReactions(tx, episodeId, digest.authorsVersion)
    if (digest.hasPosts) {
      await notifyFollowers(tx, { episodeId, type: 'program_posts', runAt: digest.followersDueAt })
    }
    await tx.query(
      `UPDATE episode_digests SET authors_version = greatest(authors_version, $2)
       WHERE episode_id = $1`,
      [episodeId, digest.version]
    )
  })
}
