import { inVisibleEpisode, postVisible } from '../../visibility/index.js'
import { pollJson } from '../postJson.js'

const READ = {
  name: 'read-polls',
  text: `
    SELECT (
      SELECT CASE WHEN ${postVisible('given.user_id', 'post')}
        AND ${inVisibleEpisode('given.user_id', 'post')}
        THEN ${pollJson('given.user_id', 'poll', 'post')} END
      FROM polls poll JOIN posts post ON post.id = poll.post_id
      WHERE poll.id = given.poll_id) AS poll
    FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS given (poll_id, user_id, place)
    ORDER BY place`
}

// For each `{ pollId, userId }`, the poll as that user may know it, or null if they can't see it.
export async function readPolls(db, asked) {
  const rows = await db.rows(READ, [asked.map(ask => ask.pollId), asked.map(ask => ask.userId)])
  return rows.map(row => row.poll)
}
