import { BLOCKS_OF_A_VIEWER, FOLLOWER, OPERATOR, PROLIFIC } from './plan.js'

export const people = (size, tokenPrefix) => [
  `INSERT INTO users
     (id, email, handle, handle_key, language, role, status, status_changed_at,
      guidelines_accepted_at, created_at)
   SELECT plan.id('user', n), handle || '@example.com', handle, handle,
     CASE n % 2 WHEN 0 THEN 'ja' ELSE 'en' END,
     CASE n WHEN ${OPERATOR} THEN 'operator' ELSE 'listener' END,
     CASE n % 200 WHEN 0 THEN 'suspended' ELSE 'active' END, joined, joined, joined
   FROM generate_series(1, ${size.users}) n, concat('fan_', n) handle,
     LATERAL (SELECT now() - plan.roll(n, 'joined') * interval '3 years' AS joined) times`,

  `INSERT INTO sessions (id, user_id, token_hash, last_used_at)
   SELECT plan.id('session', n), plan.id('user', n), sha256(('${tokenPrefix}' || n)::bytea),
     now() - CASE n % 100 WHEN 0 THEN interval '91 days' ELSE interval '0' END
   FROM generate_series(1, ${size.users}) n`,

  `INSERT INTO devices (session_id, user_id, push_token, platform)
   SELECT plan.id('session', n), plan.id('user', n), plan.id('push', n), 'ios'
   FROM generate_series(1, ${size.users}, 2) n`,

  `INSERT INTO rate_limits (subject, kind, hits, last_granted)
   SELECT plan.id('user', n), kind, ARRAY[now() - interval '5 minutes'], 1
   FROM generate_series(1, ${size.users}, 4) n, unnest('{posts,reactions,blocks}'::text[]) kind`,

  `INSERT INTO silenced_notifications (user_id, kind)
   SELECT plan.id('user', n), 'programPosts' FROM generate_series(7, ${size.users}, 7) n`,

  `INSERT INTO blocks (blocker_id, blocked_id, created_at)
   SELECT plan.id('user', blocker), plan.id('user', blocked),
     now() - plan.roll(blocker + blocked, 'blocked at') * interval '1 year'
   FROM (
     SELECT 10 * plan.pick(${size.users / 10}, n, 'blocker'),
       10 * plan.pick(${size.users / 10}, n, 'blocked', 2)
     FROM generate_series(1, ${size.blocks}) n
     UNION
     SELECT viewer, 10 * n
     FROM unnest(ARRAY[${PROLIFIC}, ${FOLLOWER}]) viewer,
       generate_series(1, ${Math.min(BLOCKS_OF_A_VIEWER, size.users / 20)}) n
   ) pairs (blocker, blocked) WHERE blocker <> blocked`
]
