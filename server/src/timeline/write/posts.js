import { placePost } from '@dialglow/rules/posts'
import { keyBy, pick } from 'es-toolkit'

import { columnsOf } from '../../db/lists.js'
import { ApiError, notFound } from '../../http/errors.js'
import { episodeVisible, postVisible } from '../../visibility/index.js'
import { postJson } from '../postJson.js'
import { byFeed, pending, withinLimit } from './pending.js'
import { addPolls } from './polls.js'

const CHECK = {
  name: 'check-posts',
  text: `
    SELECT (SELECT ${episodeVisible('given.user_id', 'episode')}
       FROM episodes episode WHERE id = given.episode_id) AS sees_episode,
      (SELECT id FROM posts WHERE author_id = given.user_id AND episode_id = given.episode_id
         AND client_id = given.client_id) AS earlier_id,
      (SELECT parent.episode_id = given.episode_id AND ${postVisible('given.user_id', 'parent')}
       FROM posts parent WHERE parent.id = given.reply_to_id) AS sees_parent
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[])
      WITH ORDINALITY AS given (episode_id, user_id, client_id, reply_to_id, place)
    ORDER BY place`
}

const INSERT = {
  name: 'insert-posts',
  text: `
    WITH given AS (
      SELECT * FROM json_to_recordset($1) AS given ("episodeId" uuid, "programId" uuid,
        now timestamptz, "postId" uuid, "userId" uuid, "clientId" uuid, seq integer, text text,
        "replyToId" uuid, moment integer, "listenedLater" boolean, "lagSeconds" bigint)),
    program AS (
      UPDATE programs SET last_post_at = greatest(
        last_post_at, (SELECT max(now) FROM given WHERE "programId" = id))
      WHERE id = ANY(ARRAY(
        SELECT id FROM programs WHERE id = ANY(ARRAY(SELECT "programId" FROM given))
        ORDER BY id FOR NO KEY UPDATE)))
    INSERT INTO posts (episode_id, program_id, created_at, id, author_id, client_id, seq, version,
      text, reply_to_id, moment, listened_later, lag_seconds)
    SELECT "episodeId", "programId", now, "postId", "userId", "clientId", seq, seq,
      text, "replyToId", moment, "listenedLater", "lagSeconds"
    FROM given`
}

const READ_AS_AUTHORS = {
  name: 'read-posts-as-authors',
  text: `SELECT id, status, ${postJson('post.author_id', 'post')} AS post
    FROM posts post WHERE id = ANY($1)`
}

const parentGone = () => new ApiError(404, 'parent_gone', 'The post that you replied to is gone.')

function place(write) {
  const { feed } = write
  feed.postsAdded++
  return {
    ...pick(write, ['episodeId', 'postId', 'userId', 'clientId', 'text', 'replyToId']),
    ...placePost(feed.episode, write, feed.now),
    programId: feed.episode.programId,
    now: feed.now,
    seq: feed.reserve(1) + 1
  }
}

async function insertPosts(tx, writes) {
  await tx.query(INSERT, [JSON.stringify(writes.map(place))])
  for (const write of writes) write.isNews = true

  const withPolls = writes.filter(write => write.poll)
  for (const [feed, own] of byFeed(withPolls)) await addPolls(tx, feed, own)
}

export async function addPosts(tx, writes) {
  const checks = await tx.rows(
    CHECK,
    columnsOf(writes, ['episodeId', 'userId', 'clientId', 'replyToId'])
  )
  const fresh = []
  writes.forEach((write, index) => {
    const { seesEpisode, earlierId, seesParent } = checks[index]
    if (!seesEpisode) write.refusal = notFound()
    else if (earlierId) write.postId = earlierId
    else if (write.replyToId && !seesParent) write.refusal = parentGone()
    else fresh.push(write)
  })

  const allowed = await withinLimit(tx, 'posts', fresh)
  if (allowed.length > 0) await insertPosts(tx, allowed)

  const accepted = pending(writes)
  const rows = keyBy(await tx.rows(READ_AS_AUTHORS, columnsOf(accepted, ['postId'])), row => row.id)
  for (const write of accepted) {
    const { status, post } = rows[write.postId]
    write.reply = {
      created: Boolean(write.isNews),
      post: status === 'deleted' ? { ...post, deleted: true } : post
    }
  }
}
