// Each is one statement, so the count moves only when a row really came or went.

export const follow = (db, userId, programId) =>
  db.query(
    `WITH added AS (
       INSERT INTO follows (user_id, program_id) VALUES ($1, $2)
       ON CONFLICT DO NOTHING RETURNING program_id)
     UPDATE programs SET follower_count = follower_count + 1 FROM added WHERE id = program_id`,
    [userId, programId]
  )

export const unfollow = (db, userId, ...programIds) =>
  db.query(
    `WITH gone AS (
       DELETE FROM follows WHERE user_id = $1 AND program_id = ANY ($2) RETURNING program_id)
     UPDATE programs SET follower_count = follower_count - 1, wanted_at = now()
     FROM gone WHERE id = program_id`,
    [userId, programIds]
  )
