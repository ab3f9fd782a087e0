import { z } from 'zod'

import { lookUp } from '../db/planning.js'
import { notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { meetupVisible, programVisible, userVisible } from '../visibility/index.js'

export const meetupSchema = z.object({
  id: z.string(),
  programId: z.string(),
  programName: z.string(),
  hostId: z.string(),
  hostHandle: z.string(),
  title: z.string(),
  description: z.string(),
  startsAt: z.string(),
  timeZone: z.string(),
  area: z.string(),
  venueDetail: z.string().nullable().describe('Null unless the viewer is attending'),
  capacity: z.int(),
  attendeeCount: z.int(),
  status: z.enum(['planned', 'cancelled', 'done']),
  attending: z.boolean(),
  removedByHost: z.boolean(),
  createdAt: z.string()
})

export const hiddenSeatSchema = meetupSchema.pick({ id: true, startsAt: true, timeZone: true })

export const attendeeSchema = z.object({
  id: z.string(),
  handle: z.string().nullable().describe('Null across a block or after a report'),
  status: z.enum(['going', 'left', 'removed']),
  joinedAt: z.string()
})

const STATUS = `CASE WHEN meetup.status = 'planned' AND starts_at <= now() THEN 'done'
  ELSE meetup.status END`

// Those of `meetups` that the viewer, $1, may see. No venue leaves the database except through this.
const visibleAmong = (meetups, ...columns) => `
  SELECT ${['meetup.id', ...columns]}, program_id, host_id, title, description, starts_at, time_zone,
    area, capacity, attendee_count, created_at, ${STATUS} status,
    (SELECT name FROM programs WHERE id = program_id) program_name,
    (SELECT handle FROM users WHERE id = host_id) host_handle,
    CASE WHEN seat.status = 'going' THEN venue_detail END venue_detail,
    (seat.status = 'going') IS TRUE attending, (seat.status = 'removed') IS TRUE removed_by_host
  FROM ${meetups} meetup
  LEFT JOIN ${lookUp('SELECT status FROM attendances WHERE meetup_id = meetup.id AND user_id = $1')}
    seat ON true
  WHERE ${meetupVisible('$1', 'meetup')} IS TRUE`

const FIND = { name: 'find-meetup', text: `${visibleAmong('meetups')} AND meetup.id = $2` }

export const findMeetup = (db, viewerId, id) => db.row(FIND, [viewerId, id])

export async function readMeetup(db, viewerId, id) {
  const meetup = await findMeetup(db, viewerId, id)
  if (!meetup) throw notFound()
  return meetup
}

export async function requireProgram(db, viewerId, programId) {
  const sql = `SELECT id FROM programs WHERE id = $2 AND ${programVisible('$1', 'programs')}`
  if (!(await db.row(sql, [viewerId, programId]))) throw notFound()
}

export async function listUpcoming(db, viewerId, programId, page) {
  await requireProgram(db, viewerId, programId)
  const sql = `${visibleAmong('meetups')}
    AND program_id = $2 AND meetup.status = 'planned' AND starts_at > now()`
  return readPage(db, { sql, params: [viewerId, programId], keys: ['starts_at', 'id'] }, page)
}

// Those to come, soonest first, then the rest, latest first.
export function listMine(db, viewerId, page) {
  const mine = `(
    SELECT meetup.*, ${STATUS} <> 'planned' AS closed,
      extract(epoch FROM starts_at) * CASE ${STATUS} WHEN 'planned' THEN 1 ELSE -1 END AS turn
    FROM attendances, ${lookUp('SELECT * FROM meetups WHERE id = meetup_id')} meetup
    WHERE user_id = $1 AND attendances.status = 'going' ORDER BY closed, turn, id)`
  const sql = visibleAmong(mine, 'closed', 'turn')
  return readPage(db, { sql, params: [viewerId], keys: ['closed', 'turn', 'id'] }, page)
}

// Seats still held at meetups that the viewer's own report has hidden.
export function listHiddenSeats(db, viewerId, page) {
  const sql = `
    SELECT meetup.id, starts_at, time_zone
    FROM attendances seat, ${lookUp('SELECT * FROM meetups WHERE id = meetup_id')} meetup
    WHERE seat.user_id = $1 AND seat.status = 'going' AND host_id <> $1
      AND meetup.status = 'planned' AND starts_at > now() AND NOT ${meetupVisible('$1', 'meetup')}`
  return readPage(db, { sql, params: [viewerId], keys: ['starts_at', 'id'] }, page)
}

// Someone who read the venue and then blocked the host stays, unnamed, so they can be reported.
export function listAttendees(db, hostId, meetupId, page) {
  const sql = `
    SELECT guest.id, CASE WHEN ${userVisible('$1', 'guest.id')} THEN handle END handle,
      seat.status, joined_at, seat.status <> 'going' AS gone
    FROM attendances seat JOIN users guest ON guest.id = seat.user_id
    WHERE meetup_id = $2 AND guest.status <> 'deleted'`
  return readPage(db, { sql, params: [hostId, meetupId], keys: ['gone', 'joined_at', 'id'] }, page)
}
