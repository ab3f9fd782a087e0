// Every change to a meetup's seats is made under its row lock.
export const lockMeetups = (tx, condition, params) =>
  tx.rows(`SELECT * FROM meetups WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`, params)

export const recountSeats = (tx, meetupIds) =>
  tx.query(
    `UPDATE meetups SET attendee_count =
       (SELECT count(*) FROM attendances WHERE meetup_id = meetups.id AND status = 'going')
     WHERE id = ANY($1)`,
    [meetupIds]
  )

export async function takeSeat(tx, meetupId, userId) {
  await tx.query(
    `INSERT INTO attendances (meetup_id, user_id) VALUES ($1, $2)
     ON CONFLICT (meetup_id, user_id) DO UPDATE SET status = 'going'`,
    [meetupId, userId]
  )
  await recountSeats(tx, [meetupId])
}

// A removal stands, so that leaving afterwards is no way back in.
export async function vacateSeat(tx, meetupId, userId, status) {
  await tx.query(
    `UPDATE attendances SET status = $3
     WHERE meetup_id = $1 AND user_id = $2 AND status <> 'removed'`,
    [meetupId, userId, status]
  )
  await recountSeats(tx, [meetupId])
}
