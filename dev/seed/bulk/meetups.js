import { inCrowd, PROLIFIC } from './plan.js'

// A third are still to come. The prolific user goes to a hundred at full size.
export const meetups = size => [
  `WITH planned AS (
     SELECT n, plan.pick(30, n, 'going', 3) AS going,
       now() + (plan.roll(n, 'meets') * 270 - 180) * interval '1 day' AS starts_at
     FROM generate_series(1, ${size.meetups}) n),
   meetups AS (
     INSERT INTO meetups (id, program_id, host_id, title, description, starts_at, area,
       venue_detail, capacity, attendee_count, status)
     SELECT plan.id('meetup', n), plan.id('program',
         CASE n % 10 WHEN 0 THEN 1 ELSE plan.pick(${size.programs}, n, 'fans of') END),
       plan.id('user', ${inCrowd(size, 'n', 1)}), 'Listening party ' || n, 'Bring a radio.',
       starts_at, 'Leeds', 'The back room', 50, going,
       CASE WHEN starts_at > now() THEN 'planned' ELSE 'done' END
     FROM planned)
   INSERT INTO attendances (meetup_id, user_id)
   SELECT plan.id('meetup', n), plan.id('user',
     CASE WHEN turn = 2 AND n % 125 = 0 THEN ${PROLIFIC} ELSE ${inCrowd(size, 'n', 'turn')} END)
   FROM planned, generate_series(1, going) turn`
]
