import { enqueue } from '../jobs/enqueue.js'
import { notify } from '../notifications/index.js'

// A host who keeps moving a meetup must not be able to flood its attendees with mail or texts.
const MOVES_SENT_AT_ONCE = 3
const LATER_MOVES_WAIT_MS = 60 * 60 * 1000

export async function notifyAttendees(tx, meetup, type, actorId) {
  const attendees = await tx.rows(
    `SELECT user_id FROM attendances JOIN users ON users.id = user_id
     WHERE meetup_id = $1 AND attendances.status = 'going' AND users.status <> 'deleted'
       AND user_id IS DISTINCT FROM $2`,
    [meetup.id, actorId]
  )
  const userIds = attendees.map(({ userId }) => userId)
  await notify(tx, { userIds, type, programId: meetup.programId, meetupId: meetup.id })
  return userIds
}

// The job carries the date and none of the host's words, because it may outlive the meetup.
export async function contactAttendees(tx, meetup, userIds, change) {
  const { id, programId, startsAt, timeZone, moveCount } = meetup
  const held = change === 'moved' && moveCount > MOVES_SENT_AT_ONCE
  const timing = held && {
    runAt: new Date(Date.now() + LATER_MOVES_WAIT_MS),
    jobKeyMode: 'preserve_run_at'
  }
  for (const userId of userIds) {
    const payload = { userId, change, meetupId: id, programId, startsAt, timeZone }
    await enqueue(tx, 'contact_attendee', payload, { jobKey: `meetup:${id}:${userId}`, ...timing })
  }
}
