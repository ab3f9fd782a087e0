import { meetupChanges, meetupInput } from '@dialglow/rules/meetups'

import { idParams, listOf, pageQuery } from '../http/schemas.js'
import { callOffMeetup, editMeetup, planMeetup } from './hosting.js'
import { listMine, listUpcoming, meetupSchema, readMeetup } from './read.js'

const listing = { querystring: pageQuery, response: { 200: listOf(meetupSchema) } }
const oneMeetup = { params: idParams, response: { 200: meetupSchema } }

export default async function meetupRoutes(app) {
  const { db } = app

  app.get(
    '/programs/:id/meetups',
    {
      config: { access: 'reader' },
      schema: { summary: 'List a program’s upcoming meetups', params: idParams, ...listing }
    },
    ({ user, params, query }) => listUpcoming(db, user.id, params.id, query)
  )

  app.get(
    '/me/meetups',
    {
      config: { access: 'reader' },
      schema: { summary: 'List the meetups I host or joined, upcoming ones first', ...listing }
    },
    ({ user, query }) => listMine(db, user.id, query)
  )

  app.post(
    '/programs/:id/meetups',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Plan a meetup',
        params: idParams,
        body: meetupInput,
        response: { 201: meetupSchema }
      }
    },
    async ({ user, params, body }, reply) =>
      reply.code(201).send(await db.transaction(tx => planMeetup(tx, user, params.id, body)))
  )

  app.get(
    '/meetups/:id',
    { config: { access: 'reader' }, schema: { summary: 'Read a meetup', ...oneMeetup } },
    ({ user, params }) => readMeetup(db, user.id, params.id)
  )

  app.patch(
    '/meetups/:id',
    {
      config: { access: 'writer' },
      schema: { summary: 'Edit a meetup that I host', body: meetupChanges, ...oneMeetup }
    },
    ({ user, params, body }) => db.transaction(tx => editMeetup(tx, user, params.id, body))
  )

  app.post(
    '/meetups/:id/cancel',
    {
      config: { access: 'writer' },
      schema: { summary: 'Cancel a meetup, as its host or an operator', ...oneMeetup }
    },
    ({ user, params }) => db.transaction(tx => callOffMeetup(tx, user, params.id))
  )
}
