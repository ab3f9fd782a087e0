// A Post and a Poll as SQL that gives JSON, written once for pages, replies and socket batches.
// `viewer` is the SQL for the viewer's id. What ANYONE is given has none of a viewer's own fields.
import { EMOJI_KEYS } from '@dialglow/rules/posts'

import { ANYONE, postVisible } from '../visibility/index.js'

export function jsonObject(fields) {
  const pairs = Object.entries(fields).map(([key, sql]) => `'${key}', ${sql}`)
  return `json_build_object(${pairs.join(', ')})`
}

const isoTime = time => `to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

const handleOf = post => `(SELECT handle FROM users WHERE id = ${post}.author_id)`

// A timed poll is closed from its last instant on, whether or not its job has run.
export const pollClosed = poll =>
  `((${poll}.closed OR ${poll}.closes_at <= statement_timestamp()) IS TRUE)`

export function pollJson(viewer, poll, post) {
  const myVote = `(SELECT option_index FROM votes WHERE poll_id = ${poll}.id AND user_id = ${viewer})`
  return jsonObject({
    id: `${poll}.id`,
    postId: `${post}.id`,
    version: `${post}.version`,
    options: `${poll}.options`,
    closesAt: isoTime(`${poll}.closes_at`),
    closed: pollClosed(poll),
    counts: `CASE WHEN ${pollClosed(poll)} OR ${myVote} IS NOT NULL THEN ${poll}.counts END`,
    ...(viewer !== ANYONE && { myVote })
  })
}

const quoteJson = (viewer, post) => `(
  SELECT ${jsonObject({
    id: 'parent.id',
    authorHandle: handleOf('parent'),
    text: 'parent.text',
    moment: 'parent.moment'
  })}
  FROM posts parent WHERE parent.id = ${post}.reply_to_id AND ${postVisible(viewer, 'parent')})`

export const reactionsOf = (viewer, post) => `ARRAY(
  SELECT emoji_key FROM reactions WHERE post_id = ${post}.id AND user_id = ${viewer}
  ORDER BY array_position('{${EMOJI_KEYS}}'::text[], emoji_key))`

// Only those who review a removed post get its content.
export function postJson(viewer, post, { forReview = false } = {}) {
  const hasContent = `${forReview} OR ${post}.status = 'visible'`
  return jsonObject({
    id: `${post}.id`,
    episodeId: `${post}.episode_id`,
    programId: `${post}.program_id`,
    authorId: `${post}.author_id`,
    authorHandle: handleOf(post),
    clientId: `${post}.client_id`,
    text: `CASE WHEN ${hasContent} THEN ${post}.text ELSE '' END`,
    createdAt: isoTime(`${post}.created_at`),
    status: `CASE ${post}.status WHEN 'visible' THEN 'visible' ELSE 'removed' END`,
    seq: `${post}.seq`,
    version: `${post}.version`,
    moment: `${post}.moment`,
    listenedLater: `${post}.listened_later`,
    replyTo: `CASE WHEN (${hasContent}) AND ${post}.reply_to_id IS NOT NULL
      THEN ${quoteJson(viewer, post)} END`,
    reactionCounts: `${post}.reaction_counts`,
    poll: `CASE WHEN ${hasContent} THEN (
      SELECT ${pollJson(viewer, 'poll', post)} FROM polls poll WHERE poll.post_id = ${post}.id) END`,
    ...(viewer !== ANYONE && { myReactions: reactionsOf(viewer, post) })
  })
}

// An author still finds, in its place, the post of theirs that an operator removed.
export const onTimelineOf = (viewer, post) => `(${postVisible(viewer, post)}
  OR (${post}.status = 'removed' AND ${post}.author_id = ${viewer}))`
