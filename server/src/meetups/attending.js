import { seatsLeft } from '@dialglow/rules/meetups'

import { lockWriter } from '../accounts/index.js'
import { ApiError, forbidden, notFound } from '../http/errors.js'
import { notify } from '../notifications/index.js'
import { holdMeetup, requireHost, requirePlanned } from './guards.js'
import { findMeetup, readMeetup } from './read.js'
import { lockMeetups, takeSeat, vacateSeat } from './seats.js'

const hostCannotLeave = () =>
  new ApiError(409, 'host_cannot_leave', 'The host can cancel a meetup, but not leave it.')

const findSeat = (tx, meetupId, userId) =>
  tx.row('SELECT status FROM attendances WHERE meetup_id = $1 AND user_id = $2', [meetupId, userId])

export async function joinMeetup(tx, user, id) {
  await lockWriter(tx, user.id)
  const meetup = await holdMeetup(tx, user.id, id)
  requirePlanned(meetup)
  if (meetup.attending) return meetup
  if (meetup.removedByHost) throw forbidden('The host has taken you off this meetup.')
  if (seatsLeft(meetup) === 0) throw new ApiError(409, 'meetup_full', 'This meetup is full.')
  await takeSeat(tx, id, user.id)
  return readMeetup(tx, user.id, id)
}

// A meetup that has become hidden can still be left. The answer then tells nothing about it.
export async function leaveMeetup(tx, user, id) {
  const [meetup] = await lockMeetups(tx, 'id = $1', [id])
  if (!(await findSeat(tx, id, user.id))) return readMeetup(tx, user.id, id)
  if (meetup.hostId === user.id) throw hostCannotLeave()
  await vacateSeat(tx, id, user.id, 'left')
  return (await findMeetup(tx, user.id, id)) ?? { id, attending: false }
}

export async function removeAttendee(tx, user, id, attendeeId) {
  const meetup = await holdMeetup(tx, user.id, id)
  requireHost(meetup, user)
  if (attendeeId === user.id) throw hostCannotLeave()
  const seat = await findSeat(tx, id, attendeeId)
  if (!seat) throw notFound()

  await vacateSeat(tx, id, attendeeId, 'removed')
  if (seat.status === 'going' && meetup.status === 'planned') {
    const about = { programId: meetup.programId, meetupId: id }
    await notify(tx, { userIds: [attendeeId], type: 'meetup_removed', ...about })
  }
}
