import { POLL_HOURS } from '@dialglow/rules/posts'

import { enqueue } from '../../jobs/enqueue.js'
import { changeFeed, restamp } from './feed.js'

export const CLOSE_POLL_JOB = 'close-poll'

export async function addPolls(tx, feed, posts) {
  const records = posts.map(({ postId, poll }) => ({
    postId,
    options: poll.options,
    hours: POLL_HOURS[poll.duration]
  }))
  const polls = await tx.rows(
    `INSERT INTO polls (post_id, options, counts, closes_at)
     SELECT "postId", options, array_fill(0, ARRAY[cardinality(options)]),
       $2::timestamptz + make_interval(hours => hours)
     FROM json_to_recordset($1) AS given ("postId" uuid, options text[], hours integer)
     RETURNING id, closes_at`,
    [JSON.stringify(records), feed.now]
  )
  for (const { id, closesAt } of polls) {
    if (closesAt) await enqueue(tx, CLOSE_POLL_JOB, { pollId: id }, { runAt: closesAt })
  }
}

// Does nothing if the poll is closed already, or went with its post.
export async function closePoll(tx, pollId) {
  const post = await tx.row(
    'SELECT id, episode_id FROM posts WHERE id = (SELECT post_id FROM polls WHERE id = $1)',
    [pollId]
  )
  if (!post) return
  await changeFeed(tx, post.episodeId, async feed => {
    const { rowCount } = await tx.query(
      'UPDATE polls SET closed = true WHERE id = $1 AND NOT closed',
      [pollId]
    )
    if (rowCount > 0) await restamp(tx, feed, 'poll', [post.id])
  })
}
