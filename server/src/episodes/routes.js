import { episodeChanges, episodeInput } from '@dialglow/rules/episodes'

import { idParams, listOf, pageQuery } from '../http/schemas.js'
import { spend } from '../limits/index.js'
import { getProgram } from '../programs/index.js'
import { getEpisode, listEpisodes } from './queries.js'
import { episodeSchema } from './schemas.js'
import { addEpisode, correctEpisode } from './writes.js'

export default async function episodeRoutes(app) {
  app.get(
    '/programs/:id/episodes',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Lists a program’s episodes, newest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(episodeSchema) }
      }
    },
    async ({ user, params, query }) => {
      const program = await getProgram(app.db, user.id, params.id)
      return listEpisodes(app.db, user.id, program.id, query)
    }
  )

  app.post(
    '/programs/:id/episodes',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Adds an episode',
        params: idParams,
        body: episodeInput,
        response: { 201: episodeSchema }
      }
    },
    ({ user, params, body }, reply) =>
      app.db.transaction(async tx => {
        const episode = await addEpisode(tx, user.id, params.id, body)
        await spend(tx, 'episodes', user.id)
        reply.code(201)
        return episode
      })
  )

  app.get(
    '/episodes/:id',
    {
      config: { access: 'reader' },
      schema: { summary: 'Reads an episode', params: idParams, response: { 200: episodeSchema } }
    },
    ({ user, params }) => getEpisode(app.db, user.id, params.id)
  )

  app.patch(
    '/episodes/:id',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Corrects an episode, for whoever added it or its program, or an operator',
        params: idParams,
        body: episodeChanges,
        response: { 200: episodeSchema }
      }
    },
    ({ user, params, body }) =>
      app.db.transaction(tx => correctEpisode(tx, user.id, params.id, body))
  )
}
