import { OPERATOR, PROLIFIC } from './plan.js'

// One case in twenty is still open. A case's first report has the case's number.
export const reports = size => [
  `WITH cases AS (
     SELECT *, n % 20 = 1 AS open, CASE n WHEN 1 THEN ${size.topReports} ELSE 1 + n % 3 END AS reports,
       now() - CASE WHEN n = 1 THEN interval '30 hours'
         WHEN n % 20 = 1 THEN (1 + 28 * plan.roll(n, 'reported')) * interval '1 hour'
         ELSE (2 + 365 * plan.roll(n, 'reported')) * interval '1 day' END AS created_at
     FROM (
       SELECT row_number() OVER (ORDER BY plan.roll(n, 'offence')) AS n,
         plan.id('post', n) AS post_id, plan.id('user', author) AS author_id
       FROM plan.posts WHERE author % 10 = 0 LIMIT ${size.reportedPosts}) offences),
   logged AS (
     INSERT INTO moderation_actions (operator_id, action, target_type, target_id, author_id, created_at)
     SELECT plan.id('user', ${OPERATOR}), 'dismiss', 'post', post_id, author_id,
       created_at + interval '1 hour'
     FROM cases WHERE NOT open)
   INSERT INTO reports (id, reporter_id, target_type, target_id, author_id, content, reason, note,
     status, reviewer_id, reviewed_at, created_at)
   SELECT plan.id('report', n + turn * ${size.reportedPosts}),
     plan.id('user', CASE WHEN turn = 0 AND n % 100 = 0 THEN ${PROLIFIC}
       ELSE 10 + 10 * ((n + turn) % ${size.users / 10}) END),
     'post', post_id, author_id, CASE WHEN open THEN '{"text": "Cheap followers here"}'::jsonb END,
     ('{spam,harassment,other}'::text[])[1 + (n + turn) % 3],
     CASE WHEN turn % 4 = 1 THEN 'Again and again.' END,
     CASE WHEN open THEN 'open' ELSE 'dismissed' END,
     CASE WHEN NOT open THEN plan.id('user', ${OPERATOR}) END,
     CASE WHEN NOT open THEN created_at + interval '1 hour' END,
     created_at + turn * interval '1 second' AS filed_at
   FROM cases, generate_series(0, reports - 1) turn ORDER BY filed_at`,

  `INSERT INTO moderation_actions
     (operator_id, action, target_type, target_id, author_id, reason, created_at)
   SELECT plan.id('user', ${OPERATOR}), 'suspend', 'user', plan.id('user', n), plan.id('user', n),
     'Spam', now() - plan.roll(n, 'suspended') * interval '1 year'
   FROM generate_series(200, ${size.users}, 200) n`
]
