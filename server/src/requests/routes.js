import { requestInput } from '@dialglow/rules/requests'

import { listOf, pageQuery } from '../http/schemas.js'
import { requestSchema } from './schemas.js'
import { listOwnRequests, voteForName } from './votes.js'

export default async function requestRoutes(app) {
  app.post(
    '/requests',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Request a program, or add your vote to the open request for it',
        body: requestInput,
        response: { 200: requestSchema, 201: requestSchema }
      }
    },
    async ({ user, body }, reply) => {
      const { request, opened } = await app.db.transaction(tx => voteForName(tx, user.id, body))
      return reply.code(opened ? 201 : 200).send(request)
    }
  )

  app.get(
    '/me/requests',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'The requests that you voted for, latest vote first',
        querystring: pageQuery,
        response: { 200: listOf(requestSchema) }
      }
    },
    ({ user, query }) => listOwnRequests(app.db, user.id, query)
  )
}
