import { idParams, idSchema, listOf, noContent, pageQuery } from '../http/schemas.js'
import { joinMeetup, leaveMeetup, removeAttendee } from './attending.js'
import { requireHost } from './guards.js'
import {
  attendeeSchema,
  hiddenSeatSchema,
  listAttendees,
  listHiddenSeats,
  meetupSchema,
  readMeetup
} from './read.js'

export default async function seatRoutes(app) {
  const { db } = app

  app.post(
    '/meetups/:id/join',
    {
      config: { access: 'writer' },
      schema: { summary: 'Join a meetup', params: idParams, response: { 200: meetupSchema } }
    },
    ({ user, params }) => db.transaction(tx => joinMeetup(tx, user, params.id))
  )

  app.post(
    '/meetups/:id/leave',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Leave a meetup, even one that is hidden from me',
        params: idParams,
        response: { 200: meetupSchema.or(meetupSchema.pick({ id: true, attending: true })) }
      }
    },
    ({ user, params }) => db.transaction(tx => leaveMeetup(tx, user, params.id))
  )

  app.get(
    '/me/hidden-seats',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'List my seats at upcoming meetups that my reports have hidden',
        querystring: pageQuery,
        response: { 200: listOf(hiddenSeatSchema) }
      }
    },
    ({ user, query }) => listHiddenSeats(db, user.id, query)
  )

  app.get(
    '/meetups/:id/attendees',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'List everyone who ever joined a meetup that I host',
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(attendeeSchema) }
      }
    },
    async ({ user, params, query }) => {
      requireHost(await readMeetup(db, user.id, params.id), user)
      return listAttendees(db, user.id, params.id, query)
    }
  )

  app.delete(
    '/meetups/:id/attendees/:userId',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Take someone off a meetup that I host, for good',
        params: idParams.extend({ userId: idSchema }),
        response: { 204: noContent }
      }
    },
    async ({ user, params }, reply) => {
      await db.transaction(tx => removeAttendee(tx, user, params.id, params.userId))
      return reply.code(204).send()
    }
  )
}
