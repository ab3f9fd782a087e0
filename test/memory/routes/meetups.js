import {
  capacityProblem,
  meetupChanges,
  meetupInput,
  seatsLeft,
  startProblem
} from '@dialglow/rules/meetups'
import { pick, sortBy } from 'es-toolkit'
import { z } from 'zod'

import { Refusal, found, parse } from '../refusals.js'
import { notify } from './notifications.js'

const reader = { access: 'reader' }
const writer = { access: 'writer' }
const listOf = items => ({ items, next: null })

const check = (field, problem) =>
  problem && parse(z.any().refine(() => false, { ...problem, path: [field] }))

export function meetupRoutes(backend) {
  const { route, table, all, insert, isHidden } = backend

  const seatsAt = meetup => all('attendances').filter(({ meetupId }) => meetupId === meetup.id)
  const goingTo = meetup => seatsAt(meetup).filter(({ status }) => status === 'going')
  const seatOf = (meetup, userId) => table('attendances').get(`${meetup.id} ${userId}`)?.status
  const seat = (meetup, userId, status) =>
    insert('attendances', { id: `${meetup.id} ${userId}`, meetupId: meetup.id, userId, status })
  const sees = (user, { id, hostId }) => !isHidden(user.id, id) && !isHidden(user.id, hostId)
  const handleOf = userId => table('users').get(userId).handle

  function viewOf(meetup, user) {
    const attending = seatOf(meetup, user.id) === 'going'
    return {
      ...meetup,
      programName: table('programs').get(meetup.programId).name,
      hostHandle: handleOf(meetup.hostId),
      venueDetail: attending ? meetup.venueDetail : null,
      attendeeCount: goingTo(meetup).length,
      attending,
      removedByHost: seatOf(meetup, user.id) === 'removed'
    }
  }

  const visibleTo = user =>
    sortBy(all('meetups'), [({ status }) => status !== 'planned', 'startsAt']).filter(meetup =>
      sees(user, meetup)
    )
  const viewsFor = user => visibleTo(user).map(meetup => viewOf(meetup, user))

  // A route about one meetup that the caller can see.
  const meetupRoute = (call, { mayCall, planned, ...options }, act) =>
    route(call, options, request => {
      const { user, params } = request
      const meetup = found(visibleTo(user).find(({ id }) => id === params.id))
      if (mayCall && !mayCall(user, meetup)) throw new Refusal(403, 'forbidden')
      if (planned && meetup.status !== 'planned') throw new Refusal(409, 'meetup_closed')
      return act(meetup, request)
    })
  const isHost = (user, meetup) => user.id === meetup.hostId

  function tell(meetup, actor, type) {
    for (const { userId } of goingTo(meetup).filter(({ userId }) => userId !== actor.id)) {
      notify(backend, userId, {
        type,
        ...pick(viewOf(meetup, actor), ['programId', 'programName']),
        meetupId: meetup.id,
        meetupTitle: meetup.title,
        meetupStartsAt: meetup.startsAt,
        meetupTimeZone: meetup.timeZone
      })
    }
    return viewOf(meetup, actor)
  }

  route('GET /programs/:id/meetups', reader, ({ user, params }) =>
    listOf(viewsFor(user).filter(one => one.programId === params.id && one.status === 'planned'))
  )

  route('GET /me/meetups', reader, ({ user }) =>
    listOf(viewsFor(user).filter(one => one.attending))
  )

  route('GET /me/hidden-seats', reader, ({ user }) =>
    listOf(
      all('meetups')
        .filter(meetup => !sees(user, meetup) && seatOf(meetup, user.id) === 'going')
        .map(meetup => pick(meetup, ['id', 'startsAt', 'timeZone']))
    )
  )

  route('POST /programs/:id/meetups', { ...writer, body: meetupInput, status: 201 }, request => {
    const { safetyAccepted, ...plan } = request.body
    const { id: programId, timeZone } = found(table('programs').get(request.params.id))
    check('startsAt', startProblem(plan.startsAt, Date.now()))
    const hostId = request.user.id
    const meetup = insert('meetups', { programId, hostId, timeZone, status: 'planned', ...plan })
    seat(meetup, hostId, 'going')
    return viewOf(meetup, request.user)
  })

  meetupRoute('GET /meetups/:id', reader, (meetup, { user }) => viewOf(meetup, user))

  const editing = { ...writer, body: meetupChanges, mayCall: isHost, planned: true }
  meetupRoute('PATCH /meetups/:id', editing, (meetup, { user, body }) => {
    check('startsAt', body.startsAt !== meetup.startsAt && startProblem(body.startsAt, Date.now()))
    check('capacity', capacityProblem(body.capacity, goingTo(meetup).length))
    return tell(Object.assign(meetup, body), user, 'meetup_changed')
  })

  const mayCancel = (user, meetup) => isHost(user, meetup) || user.role === 'operator'
  meetupRoute('POST /meetups/:id/cancel', { ...writer, mayCall: mayCancel }, (meetup, { user }) =>
    tell(Object.assign(meetup, { status: 'cancelled' }), user, 'meetup_cancelled')
  )

  meetupRoute('POST /meetups/:id/join', { ...writer, planned: true }, (meetup, { user }) => {
    const view = viewOf(meetup, user)
    if (view.removedByHost) throw new Refusal(403, 'forbidden')
    if (!view.attending && seatsLeft(view) === 0) throw new Refusal(409, 'meetup_full')
    seat(meetup, user.id, 'going')
    return viewOf(meetup, user)
  })

  route('POST /meetups/:id/leave', reader, ({ user, params }) => {
    const meetup = found(table('meetups').get(params.id))
    if (isHost(user, meetup)) throw new Refusal(409, 'host_cannot_leave')
    if (seatOf(meetup, user.id) === 'going') seat(meetup, user.id, 'left')
    return sees(user, meetup) ? viewOf(meetup, user) : { id: meetup.id, attending: false }
  })

  meetupRoute('GET /meetups/:id/attendees', { ...reader, mayCall: isHost }, meetup =>
    listOf(
      seatsAt(meetup).map(({ userId: id, status, createdAt: joinedAt }) => {
        return { id, handle: isHidden(meetup.hostId, id) ? null : handleOf(id), status, joinedAt }
      })
    )
  )

  meetupRoute(
    'DELETE /meetups/:id/attendees/:userId',
    { ...writer, mayCall: isHost },
    (meetup, { params }) => void seat(meetup, params.userId, 'removed')
  )
}
