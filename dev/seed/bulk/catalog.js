import { GENRES } from '@dialglow/rules/programs'

import { FOLLOWER, inCrowd, PROLIFIC } from './plan.js'

// Program 1 is on every day, and is on air now. The others are weekly, spread over the week.
export const planCatalog = size => `
  CREATE UNLOGGED TABLE plan.episodes AS
  SELECT n, 1 AS program, date_trunc('minute', now()) - interval '2 hours' - (n - 1) * interval '1 day'
    AS start_at, 180 AS minutes
  FROM generate_series(1, ${size.topEpisodes}) n
  UNION ALL
  SELECT ${size.topEpisodes} + 1 + k, program, date_trunc('minute',
    now() - (k / ${size.programs - 1} + plan.roll(program, 'slot')) * interval '7 days'), 120
  FROM generate_series(0, ${size.episodes - size.topEpisodes - 1}) k,
    LATERAL (SELECT 2 + k % ${size.programs - 1} AS program) weekly;

  CREATE UNLOGGED TABLE plan.follows (follower, program) AS
  SELECT plan.pick(${size.users}, n, 'follower'), plan.pick(${size.programs}, n, 'followed', 2)
  FROM generate_series(1, ${size.follows}) n
  UNION SELECT n, 1 FROM generate_series(1, ${size.topFollowers}) n
  UNION SELECT viewer, n
  FROM unnest(ARRAY[${PROLIFIC}, ${FOLLOWER}]) viewer, generate_series(1, ${size.programs}, 20) n`

export const catalog = size => [
  `INSERT INTO programs (id, name, name_normalized, name_loose, genre, day_note, slot, slot_next_at,
     creator_id, follower_count, last_post_at, created_at)
   SELECT plan.id('program', n), name, key, loose, ('{${GENRES}}'::text[])[1 + n % ${GENRES.length}],
     to_char(start_at, 'FMDay"s"'),
     CASE WHEN n % 2 = 0 THEN jsonb_build_object('weekdays', ARRAY[extract(isodow FROM start_at)],
       'startTime', to_char(start_at, 'HH24:MI'), 'durationMinutes', 120) END,
     CASE WHEN n % 2 = 0 THEN start_at + interval '7 days' END,
     plan.id('user', n), coalesce(followers, 0), last_post_at,
     now() - plan.roll(n, 'created') * interval '3 years'
   FROM plan.names
   JOIN (SELECT program AS n, max(start_at) start_at FROM plan.episodes GROUP BY 1) aired USING (n)
   LEFT JOIN (SELECT program AS n, count(*) followers FROM plan.follows GROUP BY 1) fans USING (n)
   LEFT JOIN (SELECT program AS n, max(created_at) last_post_at FROM plan.posts GROUP BY 1) talk
     USING (n)`,

  `INSERT INTO artwork (id, name_normalized, jpeg)
   SELECT plan.id('artwork', n), key, convert_to(repeat(md5(key), 1000), 'UTF8')
   FROM plan.names WHERE n <= ${size.programs / 10}`,

  `INSERT INTO episodes (id, program_id, air_date, start_time, start_at, duration_minutes,
     announced, version, post_count, created_by, created_at)
   SELECT plan.id('episode', n), plan.id('program', program), start_at, to_char(start_at, 'HH24:MI'),
     start_at, minutes, true, coalesce(posts, 0), coalesce(posts, 0), plan.id('user', program),
     start_at - interval '1 day'
   FROM plan.episodes
   LEFT JOIN (SELECT episode AS n, count(*) posts FROM plan.posts GROUP BY 1) talk USING (n)
   ORDER BY plan.episodes.start_at`,

  `INSERT INTO follows (user_id, program_id, created_at)
   SELECT plan.id('user', follower), plan.id('program', program),
     now() - (1 + 365 * plan.roll(follower + program, 'followed at')) * interval '1 day'
   FROM plan.follows`,

  // Requests take the names that programs left over. Half are still open.
  `WITH asked AS (
     SELECT n, name, key, 1 + ${size.topVotes} / n + n % 3 AS votes,
       now() - (1 + plan.roll(n, 'asked')) * interval '30 days' AS created_at
     FROM (SELECT n - ${size.programs} AS n, name, key FROM plan.names) spare WHERE n > 0),
   requests AS (
     INSERT INTO program_requests (id, name, name_normalized, vote_count, status, created_at)
     SELECT plan.id('request', n), name, key, votes,
       CASE n % 2 WHEN 1 THEN 'open' ELSE 'rejected' END, created_at
     FROM asked)
   INSERT INTO request_votes (request_id, user_id, note, created_at)
   SELECT plan.id('request', n), plan.id('user',
       CASE WHEN turn = 1 AND n % 15 = 0 THEN ${PROLIFIC} ELSE ${inCrowd(size, 'n', 'turn')} END),
     CASE WHEN turn % 2 = 1 THEN 'I never miss it.' END, created_at + turn * interval '1 minute'
   FROM asked, generate_series(1, votes) turn`
]
