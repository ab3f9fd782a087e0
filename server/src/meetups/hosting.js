import { capacityProblem, startProblem } from '@dialglow/rules/meetups'

import { lockWriter } from '../accounts/index.js'
import { invalid } from '../http/errors.js'
import { spend } from '../limits/index.js'
import { logAction } from '../moderation/log.js'
import { contactAttendees, notifyAttendees } from './announce.js'
import { holdMeetup, requireHost, requirePlanned } from './guards.js'
import { cancelMeetup } from './index.js'
import { findMeetup, readMeetup, requireProgram } from './read.js'
import { takeSeat } from './seats.js'

const WHEN_AND_WHERE = ['startsAt', 'area', 'venueDetail']

async function checkStart(tx, startsAt) {
  const { now } = await tx.row('SELECT now()')
  const problem = startProblem(startsAt, now)
  if (problem) throw invalid('startsAt', problem)
}

export async function planMeetup(tx, user, programId, plan) {
  await lockWriter(tx, user.id)
  await requireProgram(tx, user.id, programId)
  await checkStart(tx, plan.startsAt)
  await spend(tx, 'meetups', user.id)
  const { title, description, startsAt, timeZone, area, venueDetail, capacity } = plan
  const { id } = await tx.row(
    `INSERT INTO meetups
       (program_id, host_id, title, description, starts_at, time_zone, area, venue_detail, capacity)
     SELECT id, $2, $3, $4, $5, coalesce($6, time_zone), $7, $8, $9 FROM programs WHERE id = $1
     RETURNING id`,
    [programId, user.id, title, description, startsAt, timeZone, area, venueDetail, capacity]
  )
  await takeSeat(tx, id, user.id)
  return readMeetup(tx, user.id, id)
}

export async function editMeetup(tx, user, id, changes) {
  const meetup = await holdMeetup(tx, user.id, id)
  requireHost(meetup, user)
  requirePlanned(meetup)

  const changed = Object.keys(changes).filter(field => changes[field] !== meetup[field])
  if (changed.length === 0) return meetup
  const { title, description, startsAt, timeZone, area, venueDetail, capacity } = {
    ...meetup,
    ...changes
  }
  // A start that stays as it is may by now be less than a day away.
  if (changed.includes('startsAt')) await checkStart(tx, startsAt)
  const problem = capacityProblem(capacity, meetup.attendeeCount)
  if (problem) throw invalid('capacity', problem)

  const moved = changed.some(field => WHEN_AND_WHERE.includes(field))
  const edited = await tx.row(
    `UPDATE meetups SET title = $2, description = $3, starts_at = $4, time_zone = $5, area = $6,
       venue_detail = $7, capacity = $8, move_count = move_count + $9,
       reminded = reminded AND starts_at = $4
     WHERE id = $1 RETURNING *`,
    [id, title, description, startsAt, timeZone, area, venueDetail, capacity, Number(moved)]
  )
  const userIds = await notifyAttendees(tx, edited, 'meetup_changed', user.id)
  if (moved) await contactAttendees(tx, edited, userIds, 'moved')
  return readMeetup(tx, user.id, id)
}

export async function callOffMeetup(tx, user, id) {
  const isOperator = user.role === 'operator'
  // Blocking an operator doesn't put a meetup out of their reach.
  const viewerId = isOperator && !(await findMeetup(tx, user.id, id)) ? null : user.id
  const meetup = await holdMeetup(tx, viewerId, id)
  const asOperator = isOperator && meetup.hostId !== user.id
  if (!asOperator) requireHost(meetup, user)
  if (meetup.status === 'cancelled') return meetup
  requirePlanned(meetup)

  await cancelMeetup(tx, id, user.id)
  if (asOperator) {
    await logAction(tx, {
      operatorId: user.id,
      action: 'cancel',
      targetType: 'meetup',
      targetId: id,
      authorId: meetup.hostId
    })
  }
  return readMeetup(tx, viewerId, id)
}
