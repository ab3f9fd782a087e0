import { ApiError, forbidden } from '../http/errors.js'
import { readMeetup } from './read.js'
import { lockMeetups } from './seats.js'

// Read after the lock is held, to see the joins and blocks of whoever held it before.
export async function holdMeetup(tx, viewerId, id) {
  await lockMeetups(tx, 'id = $1', [id])
  return readMeetup(tx, viewerId, id)
}

export function requireHost(meetup, user) {
  if (meetup.hostId !== user.id) throw forbidden('Only the host can do this.')
}

export function requirePlanned({ status }) {
  if (status === 'planned') return
  const reason = status === 'done' ? 'has already started' : 'was cancelled'
  throw new ApiError(409, 'meetup_closed', `This meetup ${reason}.`)
}
