// What blocks, moderation and account deletion do to meetups.

import { contactAttendees, notifyAttendees } from './announce.js'
import { lockMeetups, recountSeats, vacateSeat } from './seats.js'

const UPCOMING = `status = 'planned' AND starts_at > now()`

async function cancelUpcoming(tx, column, id, actorId) {
  const meetups = await lockMeetups(tx, `${column} = $1 AND ${UPCOMING}`, [id])
  for (const meetup of meetups) {
    await tx.query(`UPDATE meetups SET status = 'cancelled' WHERE id = $1`, [meetup.id])
    const userIds = await notifyAttendees(tx, meetup, 'meetup_cancelled', actorId)
    await contactAttendees(tx, meetup, userIds, 'cancelled')
  }
  return meetups.length > 0
}

export const cancelMeetup = (tx, id, actorId) => cancelUpcoming(tx, 'id', id, actorId)

export const cancelMeetupsHostedBy = (tx, userId) => cancelUpcoming(tx, 'host_id', userId)

export const cancelMeetupsOf = (tx, programId) => cancelUpcoming(tx, 'program_id', programId)

export async function removeMeetup(tx, id) {
  await tx.query('UPDATE meetups SET removed = true WHERE id = $1', [id])
  await cancelMeetup(tx, id)
}

// It stays cancelled, since its attendees were told not to come.
export const restoreMeetup = (tx, id) =>
  tx.query('UPDATE meetups SET removed = false WHERE id = $1', [id])

// Locks all that either hosts, so that a join under way ends here or sees the block.
export async function endAttendanceBetween(tx, a, b) {
  for (const { id, hostId } of await lockMeetups(tx, 'host_id IN ($1, $2)', [a, b])) {
    await vacateSeat(tx, id, hostId === a ? b : a, 'left')
  }
}

export async function eraseFromMeetups(tx, userId) {
  const joined = await lockMeetups(
    tx,
    'id IN (SELECT meetup_id FROM attendances WHERE user_id = $1)',
    [userId]
  )
  await tx.query('DELETE FROM meetups WHERE host_id = $1', [userId])
  await tx.query('DELETE FROM attendances WHERE user_id = $1', [userId])
  await recountSeats(
    tx,
    joined.map(({ id }) => id)
  )
}
