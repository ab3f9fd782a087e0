import { problem } from '@dialglow/rules/problems'

import { columnsOf } from '../../db/lists.js'
import { ApiError, invalid, notFound } from '../../http/errors.js'
import { readPolls } from '../read/polls.js'
import { restamp } from './feed.js'
import { byFeed, pending } from './pending.js'

function refusalOf(poll, optionIndex) {
  if (!poll) return notFound()
  if (optionIndex >= poll.options.length) {
    return invalid('optionIndex', problem('invalid', 'This poll has no such option.'))
  }
  if (poll.closed) {
    return new ApiError(409, 'poll_closed', 'This poll has closed.', { existing: poll })
  }
  if (poll.myVote !== null) {
    return new ApiError(409, 'already_voted', 'You have already voted.', { existing: poll })
  }
}

// `change` is a statement that adds or deletes votes, and returns poll_id, option_index and delta.
export async function changeVotes(tx, feed, change, params) {
  const polls = await tx.rows(
    `WITH changed AS (${change})
     UPDATE polls SET counts = ARRAY(
       SELECT count + (
         SELECT coalesce(sum(delta), 0) FROM changed
         WHERE poll_id = polls.id AND option_index = place - 1)
       FROM unnest(counts) WITH ORDINALITY AS option (count, place) ORDER BY place)
     WHERE id IN (SELECT poll_id FROM changed)
     RETURNING post_id`,
    params
  )
  await restamp(tx, feed, 'poll', ...columnsOf(polls, ['postId']))
}

const ADD_VOTES = `
  INSERT INTO votes (poll_id, user_id, option_index)
  SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::smallint[])
  RETURNING poll_id, option_index, 1 AS delta`

export async function castVotes(tx, writes) {
  const before = await readPolls(tx, writes)
  writes.forEach((write, index) => (write.refusal = refusalOf(before[index], write.optionIndex)))

  const votes = pending(writes)
  if (votes.length === 0) return
  for (const [feed, own] of byFeed(votes)) {
    await changeVotes(tx, feed, ADD_VOTES, columnsOf(own, ['pollId', 'userId', 'optionIndex']))
  }

  const after = await readPolls(tx, votes)
  votes.forEach((write, index) => (write.reply = after[index]))
}
