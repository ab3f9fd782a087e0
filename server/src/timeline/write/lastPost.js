// After posts or an episode of the program went or came back.
export async function refreshLastPostAt(tx, programId) {
  // Locked first, so that the count below sees a post that another episode is just committing.
  await tx.query('SELECT FROM programs WHERE id = $1 FOR NO KEY UPDATE', [programId])
  await tx.query(
    `UPDATE programs SET last_post_at = (
       SELECT max((SELECT max(created_at) FROM posts
                   WHERE episode_id = episode.id AND status = 'visible'))
       FROM episodes episode WHERE program_id = $1 AND status = 'visible')
     WHERE id = $1`,
    [programId]
  )
}
