import { differenceBy } from 'es-toolkit'

const STALE_SCORES = `
  WITH activity AS (
    SELECT episode_id, count(*)::float8 AS score FROM posts
    WHERE status = 'visible' AND created_at > now() - interval '7 days'
    GROUP BY episode_id
    UNION ALL
    SELECT post.episode_id, 0.5 * count(*) FROM reactions JOIN posts post ON post.id = post_id
    WHERE post.status = 'visible' AND reactions.created_at > now() - interval '7 days'
    GROUP BY post.episode_id
  ), scores AS (
    SELECT e.program_id AS id, sum(score) AS score
    FROM activity JOIN episodes e ON e.id = episode_id AND e.status = 'visible'
    GROUP BY e.program_id
  )
  SELECT id, coalesce(score, 0) AS score FROM programs LEFT JOIN scores USING (id)
  WHERE score7d <> coalesce(score, 0)`

// score7d = posts7d + 0.5 × reactions7d
export async function scorePrograms(db) {
  const stale = await db.rows(STALE_SCORES)
  // Holding many programs while waiting for a busy one could stall their rooms, or deadlock.
  const written = await db.rows(
    `UPDATE programs SET score7d = fresh.score FROM (
       SELECT id, score FROM programs JOIN unnest($1::uuid[], $2::float8[]) given (id, score)
         USING (id)
       FOR NO KEY UPDATE OF programs SKIP LOCKED) fresh
     WHERE programs.id = fresh.id RETURNING programs.id`,
    [stale.map(({ id }) => id), stale.map(({ score }) => score)]
  )
  for (const { id, score } of differenceBy(stale, written, program => program.id)) {
    await db.query('UPDATE programs SET score7d = $2 WHERE id = $1', [id, score])
  }
}
