// The SQL that describes the notifications $1 to their reader, looking at $2 of each one's group.

import { listParameter } from '../db/lists.js'
import { limitTo } from '../db/planning.js'
import {
  episodeVisible,
  meetupVisible,
  postVisibleInBulk,
  programVisible,
  usersKeptFrom
} from '../visibility/index.js'

// NOT IN reads the reader's blocks once, however many reactions there are.
const reactionsFor = reader => `reactions WHERE told.type = 'reaction' AND post_id = post.id
  AND user_id <> ${reader} AND user_id NOT IN (${usersKeptFrom(reader)})`

// The reply, the latest reactions or the first posts that a notification stands for.
const groupFor = reader => `
  SELECT post.author_id actor_id, post.created_at, post.id post_id, post.seq, NULL emoji_key
  WHERE told.type = 'reply'
  UNION ALL (
    SELECT user_id, created_at, post_id, post.seq, emoji_key FROM ${reactionsFor(reader)}
    ORDER BY created_at DESC ${limitTo('$2')})
  UNION ALL (
    SELECT author_id, created_at, id, seq, NULL FROM posts unseen
    WHERE episode_id = told.episode_id AND seq >= told.first_seq
      AND author_id <> ${reader} AND ${postVisibleInBulk(reader, 'unseen')}
    ORDER BY seq ${limitTo('$2')})`

// A cancellation is shown even if its meetup is hidden, so that nobody turns up for nothing.
const shownTo = reader => `CASE
  WHEN told.type IN ('meetup_cancelled', 'report_reviewed', 'request_rejected') THEN true
  WHEN told.meetup_id IS NOT NULL THEN meetup.id IS NOT NULL
  WHEN told.episode_id IS NULL THEN ${programVisible(reader, 'program')}
  ELSE ${episodeVisible(reader, 'episode')} AND (told.post_id IS NULL OR post.id IS NOT NULL)
    AND (told.type = 'on_air' OR grouped.count > 0) END`

export const describedFor = reader => `
  SELECT told.id, told.user_id, told.type, told.created_at, told.read_at, told.quiet,
    told.program_id, told.episode_id, told.meetup_id, told.request_id, grouped.post_id,
    program.name program_name, episode.air_date, episode.title episode_title, post.text post_text,
    array_remove(ARRAY[
      (SELECT handle FROM users WHERE id = actors[1]),
      (SELECT handle FROM users WHERE id = (array_remove(actors, actors[1]))[1])], NULL) handles,
    greatest(grouped.people_count, whole.people_count) people_count,
    greatest(grouped.count, whole.count) count, grouped.emoji_key,
    told.type = 'program_posts' AND grouped.count = $2::integer count_capped,
    meetup.title meetup_title, told.meetup_starts_at, told.meetup_time_zone,
    request.name request_name, request.reason request_reason
  FROM unnest(${listParameter(1, 'uuid')}) WITH ORDINALITY asked (id, place)
  JOIN notifications told ON told.id = asked.id
  LEFT JOIN programs program ON program.id = told.program_id
  LEFT JOIN episodes episode ON episode.id = told.episode_id
  LEFT JOIN posts post ON post.id = told.post_id AND ${postVisibleInBulk(reader, 'post')}
  LEFT JOIN meetups meetup ON meetup.id = told.meetup_id AND ${meetupVisible(reader, 'meetup')} IS TRUE
  LEFT JOIN program_requests request ON request.id = told.request_id,
  LATERAL (
    SELECT count(*), count(DISTINCT actor_id) people_count,
      array_agg(actor_id ORDER BY created_at DESC, seq DESC) actors,
      (array_agg(emoji_key ORDER BY created_at DESC))[1] emoji_key,
      (array_agg(post_id ORDER BY seq))[1] post_id
    FROM (${groupFor(reader)}) members) grouped,
  LATERAL (
    SELECT sum(count)::integer count, count(*) people_count FROM (
      SELECT count(*) FROM ${reactionsFor(reader)} AND grouped.count = $2::integer
      GROUP BY user_id) people) whole
  WHERE ${shownTo(reader)}
  ORDER BY asked.place`
