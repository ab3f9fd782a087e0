import { nameKey } from '@dialglow/rules/names'
import { searchField } from '@dialglow/rules/programs'
import { z } from 'zod'

import { notFound } from '../http/errors.js'
import { idParams } from '../http/schemas.js'
import { findArtworkUrl } from './index.js'

export default async function artworkRoutes(app) {
  app.get(
    '/artwork',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Look up the artwork for a program name',
        querystring: z.object({ name: searchField }),
        response: { 200: z.object({ artworkUrl: z.string().nullable() }) }
      }
    },
    async ({ query }) => ({ artworkUrl: await findArtworkUrl(app.db, nameKey(query.name)) })
  )

  app.get(
    '/artwork/:id',
    {
      // A browser cannot send a token with an image. Only a signed-in reader learns the random id.
      config: { access: 'guest' },
      schema: {
        summary: 'An image of the catalog',
        params: idParams,
        response: {
          200: { description: 'A square', content: { 'image/jpeg': { schema: z.file() } } }
        }
      }
    },
    async ({ params }, reply) => {
      const found = await app.db.row('SELECT jpeg FROM artwork WHERE id = $1', [params.id])
      if (!found) throw notFound()
      return reply.type('image/jpeg').header('cache-control', 'max-age=86400').send(found.jpeg)
    }
  )
}
