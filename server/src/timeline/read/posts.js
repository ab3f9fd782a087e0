import { readPage } from '../../http/paging.js'
import { ANYONE, episodeVisible, inVisibleEpisode } from '../../visibility/index.js'
import { onTimelineOf, postJson } from '../postJson.js'

const ASKED = 'unnest($1::uuid[]) WITH ORDINALITY AS asked (id, place) JOIN posts post USING (id)'

// Those of the posts that the viewer may see, in the order asked for.
export async function readPosts(db, viewer, postIds) {
  const rows = await db.rows(
    `SELECT ${postJson('$2', 'post')} AS post FROM ${ASKED}
     WHERE ${onTimelineOf('$2', 'post')} AND ${inVisibleEpisode('$2', 'post')} ORDER BY place`,
    [postIds, viewer.id]
  )
  return rows.map(row => row.post)
}

// For moderator mode: whoever blocked whom, and removed posts with their words.
export async function readPostsForReview(db, postIds) {
  const rows = await db.rows(
    `SELECT ${postJson(ANYONE, 'post', { forReview: true })} AS post FROM ${ASKED}
     WHERE post.status <> 'deleted' ORDER BY place`,
    [postIds]
  )
  return rows.map(({ post }) => ({
    ...post,
    myReactions: [],
    poll: post.poll && { ...post.poll, myVote: null }
  }))
}

const OWN_POSTS = `
  SELECT post.id, post.created_at, ${postJson('$1', 'post')} AS post, episode.air_date,
    episode.title AS episode_title,
    (SELECT name FROM programs WHERE id = post.program_id) AS program_name
  FROM posts post JOIN episodes episode ON episode.id = post.episode_id
  WHERE post.author_id = $1 AND ${onTimelineOf('$1', 'post')} AND ${episodeVisible('$1', 'episode')}`

export async function listOwnPosts(db, viewer, paging) {
  const list = { sql: OWN_POSTS, params: [viewer.id], keys: ['created_at', 'id'], descending: true }
  const { items, next } = await readPage(db, list, paging)
  return { items: items.map(({ post, ...place }) => ({ ...place, ...post })), next }
}
