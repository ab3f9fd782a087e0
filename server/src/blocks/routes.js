import { z } from 'zod'

import { notFound } from '../http/errors.js'
import { idParams, idSchema, listOf, noContent, pageQuery } from '../http/schemas.js'
import { block, listBlocks, unblock } from './blocks.js'
import { readProfile } from './people.js'

const profileSchema = z.object({ id: z.string(), handle: z.string(), createdAt: z.string() })

const blockSchema = z.object({
  id: z.string().describe('The blocked user’s'),
  handle: z.string(),
  blockerId: z.string(),
  blockedId: z.string(),
  createdAt: z.string()
})

const config = { access: 'reader' }

export default async function blockRoutes(app) {
  app.get(
    '/users/:id',
    {
      config,
      schema: {
        summary: 'A listener’s profile',
        params: idParams,
        response: { 200: profileSchema }
      }
    },
    async ({ user, params }) => {
      const profile = await readProfile(app.db, user.id, params.id)
      if (!profile) throw notFound()
      return profile
    }
  )

  app.get(
    '/me/blocks',
    {
      config,
      schema: {
        summary: 'The people you have blocked, latest first',
        querystring: pageQuery,
        response: { 200: listOf(blockSchema) }
      }
    },
    ({ user, query }) => listBlocks(app.db, user.id, query)
  )

  const changes = [
    { method: 'PUT', change: block, summary: 'Block someone, in both directions' },
    { method: 'DELETE', change: unblock, summary: 'Unblock someone' }
  ]
  for (const { method, change, summary } of changes) {
    app.route({
      method,
      url: '/me/blocks/:userId',
      config,
      schema: { summary, params: z.object({ userId: idSchema }), response: { 204: noContent } },
      async handler({ user, params }, reply) {
        await app.db.transaction(tx => change(tx, user.id, params.userId))
        return reply.code(204).send()
      }
    })
  }
}
