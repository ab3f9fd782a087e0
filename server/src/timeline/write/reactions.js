import { EMOJI_KEYS, NO_REACTIONS } from '@dialglow/rules/posts'
import { keyBy, mapValues, uniq } from 'es-toolkit'

import { columnsOf } from '../../db/lists.js'
import { notFound } from '../../http/errors.js'
import { inVisibleEpisode, postVisible } from '../../visibility/index.js'
import { jsonObject, reactionsOf } from '../postJson.js'
import { pending, withinLimit } from './pending.js'
import { TALLY } from './tally.js'

const CHECK = {
  name: 'check-reactions',
  text: `
    SELECT (
      SELECT CASE WHEN ${postVisible('given.user_id', 'post')}
        AND ${inVisibleEpisode('given.user_id', 'post')} THEN ${jsonObject({
          postId: 'post.id',
          version: 'post.version',
          reactionCounts: 'post.reaction_counts',
          myReactions: reactionsOf('given.user_id', 'post')
        })} END
      FROM posts post WHERE post.id = given.post_id) AS before
    FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS given (post_id, user_id, place)
    ORDER BY place`
}

const APPLY = {
  name: 'apply-reactions',
  text: `
    WITH given AS (
      SELECT * FROM unnest($3::timestamptz[], $4::uuid[], $5::uuid[], $6::text[], $7::boolean[])
        AS given (created_at, post_id, user_id, emoji_key, wanted)),
    added AS (
      INSERT INTO reactions (post_id, user_id, emoji_key, created_at)
      SELECT post_id, user_id, emoji_key, created_at FROM given WHERE wanted
      RETURNING post_id, emoji_key, created_at, 1 AS delta),
    withdrawn AS (
      DELETE FROM reactions WHERE (post_id, user_id, emoji_key) IN (
        SELECT post_id, user_id, emoji_key FROM given WHERE NOT wanted)
      RETURNING post_id, emoji_key, created_at, -1 AS delta),
    changed AS (TABLE added UNION ALL TABLE withdrawn),
    ${TALLY}
    UPDATE posts SET version = stamp, reactions_version = stamp,
      reaction_counts = ${jsonObject(
        mapValues(NO_REACTIONS, (_, key) => `(reaction_counts -> '${key}')::integer + net.${key}`)
      )}
    FROM (
      SELECT post_id, ($2::jsonb -> post_id::text)::integer AS stamp,
        ${EMOJI_KEYS.map(key => `sum(CASE emoji_key WHEN '${key}' THEN delta ELSE 0 END) AS ${key}`)}
      FROM changed GROUP BY post_id) net
    WHERE posts.id = net.post_id
    RETURNING post_id, version, reaction_counts`
}

// Each change must really be one: a reaction that is wanted is not there yet, and the others are.
export function applyReactions(tx, changes) {
  const byPost = keyBy(changes, change => change.postId)
  return tx.rows(APPLY, [
    uniq(changes.map(({ feed }) => feed.episode.id)),
    mapValues(byPost, ({ feed }) => feed.reserve(1) + 1),
    changes.map(({ feed }) => feed.now),
    ...columnsOf(changes, ['postId', 'userId', 'emojiKey', 'wanted'])
  ])
}

const reactionKey = ({ postId, userId }, emojiKey) => `${postId} ${userId} ${emojiKey}`

export async function setReactions(tx, writes) {
  const checks = await tx.rows(CHECK, columnsOf(writes, ['postId', 'userId']))
  writes.forEach((write, index) => {
    write.reply = checks[index].before
    if (!write.reply) write.refusal = notFound()
  })

  const asked = pending(writes).filter(
    ({ reply, emojiKey, wanted }) => reply.myReactions.includes(emojiKey) !== wanted
  )
  // Taking a reaction back is always allowed.
  const additions = asked.filter(write => write.wanted)
  for (const write of await withinLimit(tx, 'reactions', additions)) write.isNews = true

  const changes = pending(asked)
  if (changes.length === 0) return
  const counted = keyBy(await applyReactions(tx, changes), row => row.postId)

  // Writes that share a commit share a version, so each is answered with the state after them all.
  const applied = new Map(changes.map(write => [reactionKey(write, write.emojiKey), write.wanted]))
  for (const write of pending(writes)) {
    const myReactions = EMOJI_KEYS.filter(
      key => applied.get(reactionKey(write, key)) ?? write.reply.myReactions.includes(key)
    )
    const { postId, version, reactionCounts } = counted[write.postId] ?? write.reply
    write.reply = { postId, version, reactionCounts, myReactions }
  }
}
