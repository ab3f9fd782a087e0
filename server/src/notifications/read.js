// Turns rows of ids into what each row's reader may see of them now.

import { NOTIFICATION_TYPES } from '@dialglow/rules/notifications'
import { z } from 'zod'

import {
  episodeVisible,
  meetupVisible,
  postVisible,
  programVisible,
  userVisible
} from '../visibility/index.js'

const maybe = z.string().nullable()

export const notificationSchema = z.object({
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  createdAt: z.string(),
  readAt: maybe,
  quiet: z.boolean().describe('The group grew, but its reader was alerted only lately'),
  programId: maybe,
  episodeId: maybe,
  postId: maybe,
  meetupId: maybe,
  requestId: maybe,
  programName: maybe,
  airDate: maybe,
  episodeTitle: maybe,
  postText: maybe,
  handles: z.array(z.string()).describe('The latest two of the people in it'),
  peopleCount: z.int(),
  count: z.int().describe('Posts or reactions in the group'),
  countCapped: z.boolean().describe('There are at least this many'),
  emojiKey: maybe.describe('The latest reaction'),
  meetupTitle: maybe.describe('Null once the meetup is hidden or gone'),
  meetupStartsAt: maybe,
  meetupTimeZone: maybe,
  requestName: maybe,
  requestReason: maybe
})

const READER = 'told.user_id'

// Step by step, so that a limit ends it. Given a range, the planner may read the whole episode.
const POSTS_FROM_FIRST = `
  WITH RECURSIVE walk AS (
    SELECT * FROM posts WHERE episode_id = told.episode_id AND seq = told.first_seq
    UNION ALL
    SELECT later.* FROM walk, LATERAL (
      SELECT * FROM posts WHERE episode_id = walk.episode_id AND seq > walk.seq
      ORDER BY seq LIMIT 1) later)
  SELECT * FROM walk`

// The posts or reactions that a notification stands for. IS TRUE has the planner look each one up,
// where a join would compare it with every block that the reader has.
const GROUP = `
  SELECT post.author_id actor_id, post.created_at, post.seq
  WHERE told.type = 'reply'
  UNION ALL
  SELECT reaction.user_id, reaction.created_at, post.seq
  FROM reactions reaction
  WHERE told.type = 'reaction' AND reaction.post_id = post.id AND reaction.user_id <> ${READER}
    AND ${userVisible(READER, 'reaction.user_id')} IS TRUE
  UNION ALL (
    SELECT author_id, created_at, seq FROM (${POSTS_FROM_FIRST}) unseen
    WHERE author_id <> ${READER} AND ${postVisible(READER, 'unseen')} IS TRUE
    LIMIT $2::integer)`

// A cancellation is shown even if its meetup is hidden, so that nobody turns up for nothing.
const SHOWN = `CASE
  WHEN told.type IN ('meetup_cancelled', 'report_reviewed', 'request_rejected') THEN true
  WHEN told.meetup_id IS NOT NULL THEN meetup.id IS NOT NULL
  WHEN told.episode_id IS NULL THEN ${programVisible(READER, 'program')}
  ELSE ${episodeVisible(READER, 'episode')} AND (told.post_id IS NULL OR post.id IS NOT NULL)
    AND (told.type = 'on_air' OR grouped.count > 0) END`

const DESCRIBE = {
  name: 'describe-notifications',
  text: `
    SELECT told.id, told.user_id, told.type, told.created_at, told.read_at, told.quiet,
      told.program_id, told.episode_id, told.meetup_id, told.request_id,
      (SELECT id FROM posts WHERE episode_id = told.episode_id AND seq = grouped.first_seq) post_id,
      program.name program_name, episode.air_date, episode.title episode_title, post.text post_text,
      ARRAY(SELECT (SELECT handle FROM users WHERE id = actor) FROM unnest(latest) actor) handles,
      grouped.people_count, grouped.count,
      (SELECT emoji_key FROM reactions
       WHERE told.type = 'reaction' AND post_id = told.post_id AND user_id = latest[1]
       ORDER BY created_at DESC LIMIT 1),
      told.type = 'program_posts' AND grouped.count = $2::integer count_capped,
      meetup.title meetup_title, told.meetup_starts_at, told.meetup_time_zone,
      request.name request_name, request.reason request_reason
    FROM unnest($1::uuid[]) WITH ORDINALITY asked (id, place)
    JOIN notifications told ON told.id = asked.id
    LEFT JOIN programs program ON program.id = told.program_id
    LEFT JOIN episodes episode ON episode.id = told.episode_id
    LEFT JOIN posts post ON post.id = told.post_id AND ${postVisible(READER, 'post')}
    LEFT JOIN meetups meetup ON meetup.id = told.meetup_id AND ${meetupVisible(READER, 'meetup')}
    LEFT JOIN program_requests request ON request.id = told.request_id,
    LATERAL (
      SELECT coalesce(sum(count), 0)::integer count, count(*) people_count, min(seq) first_seq,
        (array_agg(actor_id ORDER BY acted_at DESC))[1:2] latest
      FROM (SELECT actor_id, count(*), min(seq) seq, max(created_at) acted_at
            FROM (${GROUP}) members GROUP BY actor_id) people) grouped
    WHERE ${SHOWN}
    ORDER BY asked.place`
}

// Leaves out those with nothing to show. A group of posts is counted up to `postCap`.
export const describeNotifications = async (db, rows, postCap) =>
  rows.length === 0 ? [] : db.rows(DESCRIBE, [rows.map(({ id }) => id), postCap])

// Thousands are described at once when a show starts, so fewer posts are counted than in the list.
const DELIVERY_POST_CAP = 10

export async function readDelivery(db, deliveryId, isRecipient) {
  const rows = await db.rows('SELECT id, user_id FROM notifications WHERE delivery_id = $1', [
    deliveryId
  ])
  const wanted = rows.filter(({ userId }) => isRecipient(userId))
  const described = await describeNotifications(db, wanted, DELIVERY_POST_CAP)
  return described.map(({ userId, ...notification }) => ({ userId, notification }))
}
