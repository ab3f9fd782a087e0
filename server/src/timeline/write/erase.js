import { columnsOf } from '../../db/lists.js'
import { changeFeed } from './feed.js'
import { applyReactions } from './reactions.js'
import { deletePosts } from './removal.js'
import { changeVotes } from './votes.js'

// The episode's lock holds up everyone in its room, so an account is erased a slice at a time.
const SLICE = { posts: 300, reactions: 1500 }

// The latest first, since those are the rooms that are open.
export async function episodesTouchedBy(db, userId) {
  const episodes = await db.rows(
    `SELECT id FROM episodes WHERE id IN (
       SELECT episode_id FROM posts WHERE author_id = $1
       UNION SELECT episode_id FROM posts WHERE id IN (
         SELECT post_id FROM reactions WHERE user_id = $1
         UNION SELECT post_id FROM votes JOIN polls ON polls.id = poll_id WHERE user_id = $1))
     ORDER BY air_date DESC, created_at DESC, id`,
    [userId]
  )
  return episodes.map(episode => episode.id)
}

async function eraseSomePosts(tx, feed, userId) {
  const posts = await tx.rows(
    `UPDATE posts SET author_id = NULL, client_id = NULL WHERE id = ANY(ARRAY(
       SELECT id FROM (
         SELECT id, sum(reaction_total) OVER (ORDER BY seq DESC) - reaction_total AS reactions_before
         FROM posts WHERE episode_id = $1 AND author_id = $2
         ORDER BY seq DESC LIMIT ${SLICE.posts}) newest
       WHERE reactions_before < ${SLICE.reactions}))
     RETURNING id`,
    [feed.episode.id, userId]
  )
  if (posts.length > 0) await deletePosts(tx, feed, ...columnsOf(posts, ['id']))
  return posts.length > 0
}

async function eraseSomeReactions(tx, feed, userId) {
  const reactions = await tx.rows(
    `SELECT post_id, user_id, emoji_key, false AS wanted
     FROM reactions JOIN posts ON posts.id = post_id WHERE episode_id = $1 AND user_id = $2
     ORDER BY post_id LIMIT ${SLICE.reactions}`,
    [feed.episode.id, userId]
  )
  const changes = reactions.map(reaction => ({ ...reaction, feed }))
  if (changes.length > 0) await applyReactions(tx, changes)
  return changes.length > 0
}

const ERASE_VOTES = `
  DELETE FROM votes USING polls JOIN posts ON posts.id = polls.post_id
  WHERE polls.id = poll_id AND episode_id = $1 AND user_id = $2
  RETURNING poll_id, option_index, -1 AS delta`

// Call it again, in a new transaction, for as long as it gives true.
export const eraseFromEpisode = (tx, episodeId, userId) =>
  changeFeed(tx, episodeId, async feed => {
    if (await eraseSomePosts(tx, feed, userId)) return true
    if (await eraseSomeReactions(tx, feed, userId)) return true
    await changeVotes(tx, feed, ERASE_VOTES, [episodeId, userId])
    return false
  })
