import { unfollow } from './follows.js'

export const eraseDayNotes = (tx, userId) =>
  tx.query(
    `UPDATE programs SET day_note = '', day_note_by = NULL WHERE id = ANY (ARRAY(
       SELECT id FROM programs WHERE day_note_by = $1 ORDER BY id FOR NO KEY UPDATE))`,
    [userId]
  )

// Programs and episodes belong to everyone, so they stay, with no creator.
export async function eraseFromPrograms(tx, userId) {
  await tx.query(
    `UPDATE episodes SET created_by = NULL WHERE id = ANY (ARRAY(
       SELECT id FROM episodes WHERE created_by = $1 ORDER BY id FOR NO KEY UPDATE))`,
    [userId]
  )
  const touched = await tx.rows(
    `SELECT id FROM programs
     WHERE creator_id = $1 OR id = ANY (ARRAY(SELECT program_id FROM follows WHERE user_id = $1))
     ORDER BY id FOR NO KEY UPDATE`,
    [userId]
  )
  await unfollow(tx, userId, ...touched.map(program => program.id))
  await tx.query('UPDATE programs SET creator_id = NULL WHERE creator_id = $1', [userId])
}
