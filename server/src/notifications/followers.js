import { chunk } from 'es-toolkit'

import { enqueue } from '../jobs/enqueue.js'
import { postVisible } from '../visibility/index.js'
import { raise } from './raise.js'

// Small enough that neither a transaction nor a burst to the sockets holds up a live room.
const FOLLOWERS_AT_ONCE = 500

export const notifyFollowers = (tx, { episodeId, type, runAt }) =>
  enqueue(
    tx,
    'tell_followers',
    { episodeId, type },
    { runAt, jobKey: `${type}:${episodeId}`, jobKeyMode: 'preserve_run_at' }
  )

// Whoever has an unread notification is left alone: its count is worked out when they look. So a
// row is written once for each time that its follower reads it, however busy the show is.
async function raiseForFollowers(db, episodeId, { params = [], ...notification }) {
  const untold = await db.rows(
    `SELECT user_id FROM follows WHERE program_id = (SELECT program_id FROM episodes WHERE id = $1)
     EXCEPT
     SELECT user_id FROM notifications WHERE subject_id = $1 AND type = $2 AND read_at IS NULL
     ORDER BY user_id`,
    [episodeId, notification.type]
  )
  for (const followers of chunk(untold, FOLLOWERS_AT_ONCE)) {
    const userIds = followers.map(({ userId }) => userId)
    await db.transaction(tx =>
      raise(tx, { ...notification, params: [episodeId, userIds, ...params] })
    )
  }
}

// Someone who added the episode when it was already on air knows.
const tellOnAir = (db, episodeId) =>
  raiseForFollowers(db, episodeId, {
    type: 'on_air',
    columns: ['program_id', 'episode_id'],
    select: `
      SELECT follower, program_id, id FROM episodes, unnest($2::uuid[]) follower
      WHERE id = $1 AND (follower = created_by AND created_at >= start_at) IS NOT TRUE`,
    renewIf: 'false'
  })

async function tellNewPosts(db, episodeId) {
  const { followersVersion, version, programId } = await db.row(
    `UPDATE episode_digests SET followers_told_at = now() FROM episodes
     WHERE episode_id = $1 AND episodes.id = $1 RETURNING followers_version, version, program_id`,
    [episodeId]
  )
  await raiseForFollowers(db, episodeId, {
    type: 'program_posts',
    columns: ['program_id', 'episode_id', 'first_seq'],
    select: `
      SELECT follow.user_id, follow.program_id, $1::uuid, unseen.seq
      FROM follows follow, LATERAL (
        SELECT seq FROM posts post
        WHERE post.episode_id = $1 AND post.seq > $4 AND post.author_id <> follow.user_id
          AND post.created_at >= greatest(follow.created_at, (
            SELECT read_at FROM notifications
            WHERE subject_id = $1 AND type = 'program_posts' AND user_id = follow.user_id))
          AND ${postVisible('follow.user_id', 'post')}
        ORDER BY seq LIMIT 1) unseen
      WHERE follow.program_id = $3 AND follow.user_id = ANY($2::uuid[])`,
    params: [programId, followersVersion],
    renewIf: 'told.read_at IS NOT NULL'
  })
  await db.query(
    `UPDATE episode_digests SET followers_version = greatest(followers_version, $2)
     WHERE episode_id = $1`,
    [episodeId, version]
  )
}

export const tellFollowers = (db, { episodeId, type }) =>
  type === 'on_air' ? tellOnAir(db, episodeId) : tellNewPosts(db, episodeId)
