// Notifications are a third reader of the change feed. A write only makes sure that a job is
// waiting; the job then reads everything that changed since the last one, in every episode.

import { columnsOf } from '../db/lists.js'
import { lookUp } from '../db/planning.js'
import { enqueue } from '../jobs/enqueue.js'
import { postVisible, userVisible } from '../visibility/index.js'
import { notifyFollowers } from './followers.js'
import { raise } from './raise.js'

// A longer backlog is worked off over several jobs, so that no statement runs out of time.
const MOST_CHANGES = 3000

const NEXT_RUN = `greatest(
  now(), (SELECT max(authors_told_at) FROM episode_digests) + interval '2 seconds')`

const MARK_QUEUED = {
  name: 'mark-digests-queued',
  text: `INSERT INTO episode_digests AS digest (episode_id, authors_version, followers_version)
    SELECT id, version, version FROM unnest($1::uuid[], $2::integer[]) given (id, version) ORDER BY id
    ON CONFLICT (episode_id) DO UPDATE SET queued = true WHERE NOT digest.queued
    RETURNING ${NEXT_RUN} run_at`
}

const queueDigest = (tx, runAt) =>
  enqueue(tx, 'digest_episodes', {}, { runAt, jobKey: 'digest', jobKeyMode: 'preserve_run_at' })

// Takes each episode's `{ id, version }` from before the activity.
export async function noteTimelineActivity(tx, episodes) {
  const marked = await tx.row(MARK_QUEUED, columnsOf(episodes, ['id', 'version']))
  if (marked) await queueDigest(tx, marked.runAt)
}

// The posts of the episodes $1 whose `column` is past $2, up to $3.
const postsPast = column => `
  unnest($1::uuid[], $2::integer[], $3::integer[]) digested (feed_id, past, up_to), ${lookUp(`
    SELECT * FROM posts WHERE episode_id = feed_id AND ${column} > past AND ${column} <= up_to`)}`

const raiseReplies = (tx, params) =>
  raise(tx, {
    type: 'reply',
    columns: ['program_id', 'episode_id', 'post_id', 'created_at'],
    select: `
      SELECT parent.author_id, reply.program_id, reply.episode_id, reply.id, reply.created_at
      FROM ${postsPast('seq')} reply JOIN posts parent ON parent.id = reply.reply_to_id
      WHERE reply.author_id <> parent.author_id AND ${postVisible('parent.author_id', 'reply')}`,
    params,
    renewIf: 'false'
  })

// Only the last day counts, or any change to an old post would bring back a swept notification.
const raiseReactions = (tx, params) =>
  raise(tx, {
    type: 'reaction',
    columns: ['program_id', 'episode_id', 'post_id', 'created_at'],
    select: `
      SELECT post.author_id, post.program_id, post.episode_id, post.id, latest.created_at
      FROM ${postsPast('version')} post, LATERAL (
        SELECT max(created_at) created_at FROM reactions reaction
        WHERE reaction.post_id = post.id AND reaction.user_id <> post.author_id
          AND ${userVisible('post.author_id', 'reaction.user_id')}) latest
      WHERE post.status = 'visible' AND latest.created_at > now() - interval '1 day'`,
    params,
    renewIf: 'excluded.created_at > told.created_at'
  })

// The more followers there are to go through, the less often it is done.
const QUEUED = `
  SELECT episode.id, digest.authors_version,
    least(episode.version, digest.authors_version + ${MOST_CHANGES}) AS version,
    (SELECT max(seq) FROM posts WHERE episode_id = episode.id) > digest.followers_version has_posts,
    greatest(now(), followers_told_at + program.follower_count * interval '1 ms') followers_due_at
  FROM episode_digests digest
  JOIN episodes episode ON episode.id = digest.episode_id
  JOIN programs program ON program.id = episode.program_id
  WHERE digest.queued ORDER BY episode.id`

// An episode that has moved on meanwhile stays queued, for the next job.
async function markDigested(tx, digests) {
  const [ids, versions] = columnsOf(digests, ['id', 'version'])
  // This waits for any write that still counts on this job; later ones queue the next.
  await tx.query(
    'SELECT FROM episode_digests WHERE episode_id = ANY($1) ORDER BY episode_id FOR UPDATE',
    [ids]
  )
  const marked = await tx.rows(
    `UPDATE episode_digests SET authors_version = greatest(authors_version, up_to),
       authors_told_at = now(), queued = (SELECT version > up_to FROM episodes WHERE id = feed_id)
     FROM unnest($1::uuid[], $2::integer[]) digested (feed_id, up_to)
     WHERE episode_id = feed_id RETURNING queued`,
    [ids, versions]
  )
  if (marked.some(({ queued }) => queued)) {
    await queueDigest(tx, (await tx.row(`SELECT ${NEXT_RUN} run_at`)).runAt)
  }
}

export async function digestEpisodes(db) {
  const digests = await db.rows(QUEUED)
  if (digests.length === 0) return
  await db.transaction(async tx => {
    const told = columnsOf(digests, ['id', 'authorsVersion', 'version'])
    await raiseReplies(tx, told)
    await raiseReactions(tx, told)
    for (const { id, followersDueAt } of digests.filter(digest => digest.hasPosts)) {
      await notifyFollowers(tx, { episodeId: id, type: 'program_posts', runAt: followersDueAt })
    }
    await markDigested(tx, digests)
  })
}
