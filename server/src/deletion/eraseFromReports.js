// A report outlives its reporter, so that leaving never lets someone else off. Notes about the
// leaver go with their own, because such notes tend to name or quote them.
export async function eraseFromReports(tx, userId) {
  await tx.query(
    `UPDATE reports SET
       note = CASE WHEN $1 IN (reporter_id, author_id) THEN NULL ELSE note END,
       content = CASE WHEN author_id = $1 THEN NULL ELSE content END,
       reporter_id = nullif(reporter_id, $1),
       author_id = nullif(author_id, $1),
       reviewer_id = nullif(reviewer_id, $1)
     WHERE id IN (
       SELECT id FROM reports WHERE reporter_id = $1 OR author_id = $1 OR reviewer_id = $1
       ORDER BY id FOR UPDATE)`,
    [userId]
  )
  await tx.query(
    'UPDATE moderation_actions SET author_id = NULL, reason = NULL WHERE author_id = $1',
    [userId]
  )
}
