import { NO_REACTIONS } from '@dialglow/rules/posts'
import { sortBy } from 'es-toolkit'

import { changeFeed, restamp } from './feed.js'
import { refreshLastPostAt } from './lastPost.js'
import { keepingDialAligned, tallyPosts } from './tally.js'

const idsOf = rows => rows.map(row => row.id)

// Gives the ids of the posts that changed. A deleted post never does.
async function setStatus(tx, feed, postIds, status) {
  const posts = await tx.rows(
    `SELECT id, status FROM posts
     WHERE id = ANY($1) AND episode_id = $2 AND status NOT IN ($3, 'deleted')`,
    [postIds, feed.episode.id, status]
  )
  if (posts.length === 0) return []
  const ids = idsOf(posts)

  await keepingDialAligned(tx, feed, async () => {
    if (status !== 'visible') await tallyPosts(tx, feed, ids, -1)
    await tx.query('UPDATE posts SET status = $2 WHERE id = ANY($1)', [ids, status])
    if (status === 'visible') await tallyPosts(tx, feed, ids, 1)
  })

  const quoting = await tx.rows(
    `SELECT id FROM posts WHERE reply_to_id = ANY($1) AND status = 'visible'`,
    [ids]
  )
  await restamp(tx, feed, 'body', [...new Set([...ids, ...idsOf(quoting)])])

  feed.postsAdded +=
    status === 'visible' ? ids.length : -posts.filter(post => post.status === 'visible').length
  await refreshLastPostAt(tx, feed.episode.programId)
  return ids
}

async function setStatusEverywhere(tx, postIds, status) {
  const episodes = await tx.rows(
    `SELECT id, program_id FROM episodes
     WHERE id IN (SELECT episode_id FROM posts WHERE id = ANY($1)) ORDER BY id FOR NO KEY UPDATE`,
    [postIds]
  )
  const changed = []
  // Each episode locks its program in turn, and programs too are locked in order.
  for (const episode of sortBy(episodes, ['programId'])) {
    changed.push(await changeFeed(tx, episode.id, feed => setStatus(tx, feed, postIds, status)))
  }
  return changed.flat()
}

// An operator's removal and its undoing. Both give the ids of the posts that they changed.
export const removePosts = (tx, postIds) => setStatusEverywhere(tx, postIds, 'removed')
export const restorePosts = (tx, postIds) => setStatusEverywhere(tx, postIds, 'visible')

// The row stays, empty, so that the feed can tell of it and its clientId can't be used again.
export async function deletePosts(tx, feed, postIds) {
  const ids = await setStatus(tx, feed, postIds, 'deleted')
  await tx.query(
    `WITH reactions AS (DELETE FROM reactions WHERE post_id = ANY($1)),
       polls AS (DELETE FROM polls WHERE post_id = ANY($1))
     UPDATE posts SET text = '', reply_to_id = NULL, reaction_counts = $2,
       moment = NULL, listened_later = false, lag_seconds = 0, created_at = 'epoch'
     WHERE id = ANY($1)`,
    [ids, NO_REACTIONS]
  )
}

export const deletePost = (tx, { id, episodeId }) =>
  changeFeed(tx, episodeId, feed => deletePosts(tx, feed, [id]))
