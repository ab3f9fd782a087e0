import { approvalInput, rejectionInput } from '@dialglow/rules/requests'

import { idParams, listOf, pageQuery } from '../http/schemas.js'
import { approveRequest, getRequest, listNotes, listQueue, rejectRequest } from './queue.js'
import { noteSchema, queuedRequestSchema } from './schemas.js'

const forOperators = (summary, schema, reply = queuedRequestSchema) => ({
  config: { access: 'operator' },
  schema: { summary, ...schema, response: { 200: reply } }
})

export default async function queueRoutes(app) {
  const deciding =
    decision =>
    ({ params, user, body }) =>
      app.db.transaction(tx => decision(tx, params.id, user.id, body))

  app.get(
    '/moderation/requests',
    forOperators(
      'Open requests, most votes first',
      { querystring: pageQuery },
      listOf(queuedRequestSchema)
    ),
    ({ query }) => listQueue(app.db, query)
  )

  app.get(
    '/moderation/requests/:id',
    forOperators('A request', { params: idParams }),
    ({ params }) => getRequest(app.db, params.id)
  )

  app.get(
    '/moderation/requests/:id/notes',
    forOperators(
      "All the notes of a request's voters",
      { params: idParams, querystring: pageQuery },
      listOf(noteSchema)
    ),
    ({ params, query }) => listNotes(app.db, params.id, query)
  )

  app.post(
    '/moderation/requests/:id/approve',
    forOperators('Create the requested program', { params: idParams, body: approvalInput }),
    deciding(approveRequest)
  )

  app.post(
    '/moderation/requests/:id/reject',
    forOperators('Turn a request down', { params: idParams, body: rejectionInput }),
    deciding(rejectRequest)
  )
}
