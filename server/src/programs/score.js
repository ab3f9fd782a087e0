import { range } from 'es-toolkit'

// Each program's posts + 0.5 × reactions in the 24 hours that ended $2 days before $1.
const duringDay = `created_at <= $1::timestamptz - make_interval(days => $2)
  AND created_at > $1::timestamptz - make_interval(days => $2 + 1)`
const SCORES_OF_DAY = `
  SELECT e.program_id, sum(score)::float8 AS score FROM (
    SELECT episode_id, count(*) AS score FROM posts
    WHERE status = 'visible' AND ${duringDay} GROUP BY episode_id
    UNION ALL
    SELECT episode_id, 0.5 * given
    FROM (SELECT post_id, count(*) AS given FROM reactions WHERE ${duringDay} GROUP BY post_id) r
    JOIN posts ON id = post_id AND status = 'visible'
  ) activity
  JOIN episodes e ON e.id = episode_id AND e.status = 'visible'
  GROUP BY e.program_id`

// A day at a time, so that a week of big nights doesn't run into the statement timeout.
async function scoresOfWeek(db) {
  const { now } = await db.row('SELECT now()::text')
  const scores = new Map()
  for (const daysAgo of range(7)) {
    for (const { programId, score } of await db.rows(SCORES_OF_DAY, [now, daysAgo])) {
      scores.set(programId, (scores.get(programId) ?? 0) + score)
    }
  }
  return scores
}

const STALE = `
  SELECT id, coalesce(score, 0) AS score
  FROM programs LEFT JOIN unnest($1::uuid[], $2::float8[]) week (id, score) USING (id)
  WHERE score7d <> coalesce(score, 0)`

export async function scorePrograms(db) {
  const scores = await scoresOfWeek(db)
  const params = [[...scores.keys()], [...scores.values()]]
  // Holding many programs while waiting for a busy one would stall their rooms, so those that are
  // locked are skipped, and then written one by one.
  await db.query(
    `UPDATE programs SET score7d = stale.score
     FROM (${STALE} FOR NO KEY UPDATE OF programs SKIP LOCKED) stale WHERE programs.id = stale.id`,
    params
  )
  for (const { id, score } of await db.rows(STALE, params)) {
    await db.query('UPDATE programs SET score7d = $2 WHERE id = $1', [id, score])
  }
}
