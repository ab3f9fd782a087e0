import { BUCKET_SECONDS } from '@dialglow/rules/buckets'
import { EMOJI_KEYS } from '@dialglow/rules/posts'
import pg from 'pg'

import { LINES } from '../sample/lines.js'
import { FOLLOWER, inCrowd, PROLIFIC } from './plan.js'

const TEXTS = [...LINES.en.chatter, ...LINES.ja.chatter].map(pg.escapeLiteral)
export const POLL_EVERY = 100

// Posts are numbered episode by episode, so the first are the top episode's. Those average ten
// reactions, the rest fewer than two, and the prolific user's latest are the hits of the night.
export const planTalk = size => `
  CREATE UNLOGGED TABLE plan.posts AS
  WITH counted AS (
    SELECT 1 AS episode, ${size.topPosts} AS posts
    UNION ALL
    SELECT 1 + plan.pick(${size.episodes - 1}, n, 'episode', 1.5), count(*)::integer
    FROM generate_series(1, ${size.posts - size.topPosts}) n GROUP BY 1),
  numbered AS (
    SELECT *, (sum(posts) OVER (ORDER BY episode))::integer - posts AS earlier FROM counted)
  SELECT post.n, episode, program, seq, moment, start_at,
    start_at + moment * interval '1 second' AS created_at,
    CASE WHEN program = 1 AND (post.n + 1) % CASE episode WHEN 1 THEN 100 ELSE 5 END = 0
      THEN ${PROLIFIC}
      ELSE ${FOLLOWER} + plan.pick(${size.users - FOLLOWER}, post.n, 'author', 1.5) END AS author,
    CASE WHEN seq > 1 AND plan.roll(post.n, 'reply') < 0.1 THEN post.n - 1 END AS parent,
    CASE WHEN episode > 1 THEN plan.pick(8, post.n, 'reactions', 3) - 1
      WHEN post.n % 100 = 99 THEN ${size.topReactions} / (1 + (posts - seq) / 100)
      ELSE plan.pick(60, post.n, 'reactions', 5) - 1 END AS reactions
  FROM numbered JOIN plan.episodes aired ON aired.n = episode, generate_series(1, posts) seq,
    LATERAL (SELECT earlier + seq AS n,
      floor(least(7140, date_part('epoch', now() - start_at)) * seq / posts)::integer AS moment) post
  ORDER BY created_at, post.n;

  CREATE VIEW plan.reactions AS
  SELECT n, episode, start_at, ('{${EMOJI_KEYS}}'::text[])[1 + (n + turn) % 5] AS emoji_key,
    CASE WHEN turn = 0 AND episode <= ${3 * size.topEpisodes} AND (episode > 1 OR n % 5 = 0)
      THEN ${PROLIFIC} ELSE ${inCrowd(size, 'n', 'turn')} END AS giver,
    created_at + turn * interval '10 ms' AS created_at
  FROM (SELECT *, generate_series(0, reactions - 1) AS turn FROM plan.posts) given`

const COUNTS = EMOJI_KEYS.map((key, at) => `'${key}', (reactions + (n + ${4 - at}) % 5) / 5`)

export const talk = size => [
  `INSERT INTO posts (id, episode_id, program_id, author_id, client_id, seq, version, text,
     reply_to_id, moment, reaction_counts, created_at)
   SELECT plan.id('post', n), plan.id('episode', episode), plan.id('program', program),
     plan.id('user', author), plan.id('draft', n), seq, seq,
     (ARRAY[${TEXTS}])[plan.pick(${TEXTS.length}, n, 'text')],
     plan.id('post', parent), moment, jsonb_build_object(${COUNTS}), created_at
   FROM plan.posts`,

  `INSERT INTO reactions (post_id, user_id, emoji_key, created_at)
   SELECT plan.id('post', n), plan.id('user', giver), emoji_key, created_at FROM plan.reactions`,

  `INSERT INTO dial_buckets (episode_id, index, emoji_key, count, version)
   SELECT plan.id('episode', episode),
     floor(date_part('epoch', created_at - start_at) / ${BUCKET_SECONDS}), emoji_key, count(*), 1
   FROM plan.reactions GROUP BY episode, 2, 3 ORDER BY episode`,

  `INSERT INTO show_stretches (episode_id, index, count)
   SELECT plan.id('episode', episode), moment / ${BUCKET_SECONDS}, sum(reactions)
   FROM plan.posts WHERE reactions > 0 GROUP BY episode, 2 ORDER BY episode`,

  `WITH asked AS (
     SELECT n, 3 + ${size.topVotes / 2} / n AS each
     FROM generate_series(1, ${size.posts / POLL_EVERY}) n),
   polls AS (
     INSERT INTO polls (id, post_id, options, counts)
     SELECT plan.id('poll', n), plan.id('post', n * ${POLL_EVERY}), '{Yes,No}', ARRAY[each, each]
     FROM asked)
   INSERT INTO votes (poll_id, user_id, option_index)
   SELECT plan.id('poll', n), plan.id('user', CASE WHEN turn = 1 AND n <= ${size.topEpisodes} THEN ${PROLIFIC}
     ELSE ${size.users} + 1 - turn - (n - 1) % ${size.users / 100} END), turn % 2
   FROM asked, generate_series(1, 2 * each) turn`,

  // Authors were told of every reply and reaction, and followers of each program's latest episode.
  `INSERT INTO notifications
     (id, user_id, type, program_id, episode_id, post_id, first_seq, delivery_id, created_at, read_at)
   SELECT plan.id('notification', row_number() OVER ()), plan.id('user', reader), type,
     plan.id('program', program), plan.id('episode', episode), plan.id('post', post), first_seq,
     plan.id('delivery', episode), created_at,
     CASE WHEN created_at < now() - interval '1 day' THEN created_at + interval '1 hour' END
   FROM (
     SELECT author AS reader, 'reaction' AS type, program, episode, n AS post,
       NULL::integer AS first_seq, created_at
     FROM plan.posts WHERE reactions > 0
     UNION ALL
     SELECT parent.author, 'reply', reply.program, reply.episode, reply.n, NULL, reply.created_at
     FROM plan.posts reply JOIN plan.posts parent ON parent.n = reply.parent
     WHERE reply.parent IS NOT NULL
     UNION ALL
     SELECT follower, 'program_posts', program, n, NULL, 1, start_at
     FROM plan.follows JOIN (
       SELECT DISTINCT ON (program) * FROM plan.episodes ORDER BY program, n) latest USING (program)
     ORDER BY created_at) told
   WHERE created_at > now() - interval '91 days'`
]
