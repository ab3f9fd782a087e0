import { placePost } from '@dialglow/rules/posts'
import { keyBy, pick } from 'es-toolkit'

import { ApiError, notFound } from '../../http/errors.js'
import { episodeVisible, postVisible } from '../../visibility/index.js'
import { postJson } from '../postJson.js'
import { columnsOf, pending, withinLimit } from './pending.js'
import { addPolls } from './polls.js'

const CHECK = {
  name: 'check-posts',
  text: `
    SELECT ${episodeVisible('given.user_id', 'episode')} AS sees_episode,
      (SELECT id FROM posts WHERE author_id = given.user_id AND episode_id = episode.id
         AND client_id = given.client_id) AS earlier_id,
      (SELECT parent.episode_id = episode.id AND ${postVisible('given.user_id', 'parent')}
       FROM posts parent WHERE parent.id = given.reply_to_id) AS sees_parent
    FROM episodes episode, unnest($2::uuid[], $3::uuid[], $4::uuid[])
      WITH ORDINALITY AS given (user_id, client_id, reply_to_id, place)
    WHERE episode.id = $1 ORDER BY place`
}

const INSERT = {
  name: 'insert-posts',
  text: `
    WITH program AS (
      UPDATE programs SET last_post_at = greatest(last_post_at, $3) WHERE id = $2)
    INSERT INTO posts (episode_id, program_id, created_at, id, author_id, client_id, seq, version,
      text, reply_to_id, moment, listened_later, lag_seconds)
    SELECT $1, $2, $3, "postId", "userId", "clientId", seq, seq,
      text, "replyToId", moment, "listenedLater", "lagSeconds"
    FROM json_to_recordset($4) AS given ("postId" uuid, "userId" uuid, "clientId" uuid, seq integer,
      text text, "replyToId" uuid, moment integer, "listenedLater" boolean, "lagSeconds" bigint)`
}

const READ_AS_AUTHORS = {
  name: 'read-posts-as-authors',
  text: `SELECT id, status, ${postJson('post.author_id', 'post')} AS post
    FROM posts post WHERE id = ANY($1)`
}

const parentGone = () => new ApiError(404, 'parent_gone', 'The post that you replied to is gone.')

async function insertPosts(tx, feed, writes) {
  const { episode, now } = feed
  const records = writes.map(write => ({
    ...pick(write, ['postId', 'userId', 'clientId', 'text', 'replyToId']),
    ...placePost(episode, write, now),
    seq: feed.reserve(1) + 1
  }))
  await tx.query(INSERT, [episode.id, episode.programId, now, JSON.stringify(records)])
  feed.postsAdded += writes.length
  for (const write of writes) write.isNews = true

  const withPolls = writes.filter(write => write.poll)
  if (withPolls.length > 0) await addPolls(tx, feed, withPolls)
}

export async function addPosts(tx, feed, writes) {
  const checks = await tx.rows(CHECK, [
    feed.episode.id,
    ...columnsOf(writes, ['userId', 'clientId', 'replyToId'])
  ])
  const fresh = []
  writes.forEach((write, index) => {
    const { seesEpisode, earlierId, seesParent } = checks[index]
    if (!seesEpisode) write.refusal = notFound()
    else if (earlierId) write.postId = earlierId
    else if (write.replyToId && !seesParent) write.refusal = parentGone()
    else fresh.push(write)
  })

  const allowed = await withinLimit(tx, 'posts', fresh)
  if (allowed.length > 0) await insertPosts(tx, feed, allowed)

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
