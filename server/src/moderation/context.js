// What an operator reads around a report. Blocks don't apply here, and removed posts are shown.

const POSTS_BEFORE = 3
const POSTS_AFTER = 2
const RECENT_POSTS = 10

const POSTS = `
  SELECT post.id, post.seq, author.handle AS author_handle, post.text, post.status, post.created_at
  FROM posts post JOIN users author ON author.id = post.author_id AND author.status <> 'deleted'
  WHERE post.status <> 'deleted'`

async function readNeighbours(db, postId) {
  const { episodeId, seq, replyToId } = await db.row(
    'SELECT episode_id, seq, reply_to_id FROM posts WHERE id = $1',
    [postId]
  )
  const posts = await db.rows(
    `(${POSTS} AND post.episode_id = $1 AND post.seq < $2 ORDER BY post.seq DESC LIMIT $4)
     UNION (${POSTS} AND post.episode_id = $1 AND post.seq > $2 ORDER BY post.seq LIMIT $5)
     UNION (${POSTS} AND post.id = $3)
     ORDER BY seq`,
    [episodeId, seq, replyToId, POSTS_BEFORE, POSTS_AFTER]
  )
  return {
    before: posts.filter(post => post.seq < seq),
    after: posts.filter(post => post.seq > seq)
  }
}

async function readRecent(db, userId) {
  const recent = await db.rows(
    `${POSTS} AND post.author_id = $1 ORDER BY post.created_at DESC LIMIT $2`,
    [userId, RECENT_POSTS]
  )
  return { recent }
}

const READERS = { post: readNeighbours, user: readRecent }

export async function readContext(db, { targetType, targetId, target }) {
  const found = target && (await READERS[targetType]?.(db, targetId))
  return { before: [], after: [], recent: [], ...found }
}

export async function readMeetupFacts(db, { targetType, targetId, target }) {
  if (!target || targetType !== 'meetup') return null
  const facts = await db.row(
    'SELECT starts_at, time_zone, attendee_count FROM meetups WHERE id = $1',
    [targetId]
  )
  return facts ?? null
}
