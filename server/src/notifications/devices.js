// A device belongs to a session, so signing out ends its pushes. A token that turns up under
// another session has moved there.
export const registerDevice = (db, user, { pushToken, platform }) =>
  db.transaction(async tx => {
    await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`device ${pushToken}`])
    await tx.query('DELETE FROM devices WHERE push_token = $1', [pushToken])
    await tx.query(
      `INSERT INTO devices (session_id, user_id, push_token, platform)
       SELECT id, user_id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (session_id) DO UPDATE SET push_token = $2, platform = $3, updated_at = now()`,
      [user.sessionId, pushToken, platform]
    )
  })

export const devicesToAlert = (db, deliveryId) =>
  db.rows(
    `SELECT user_id, push_token, platform, language
     FROM notifications JOIN devices USING (user_id) JOIN users ON users.id = user_id
     WHERE delivery_id = $1 AND NOT quiet AND read_at IS NULL`,
    [deliveryId]
  )
