import { programChanges, programInput, searchField, SECTIONS } from '@dialglow/rules/programs'
import { z } from 'zod'

import { idParams, listOf, pageQuery } from '../http/schemas.js'
import { spend } from '../limits/index.js'
import { correctProgram } from './correct.js'
import { createProgram } from './create.js'
import { warnOfSimilarName } from './namesakes.js'
import { getProgram } from './queries.js'
import { listedProgramSchema, programSchema } from './schemas.js'
import { searchPrograms } from './search.js'
import { listSection } from './sections.js'

export default async function programRoutes(app) {
  app.get(
    '/programs',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Lists a section of Home, or searches by name',
        querystring: pageQuery.extend({
          section: z.enum(SECTIONS).default('popular'),
          q: searchField.optional()
        }),
        response: { 200: listOf(listedProgramSchema) }
      }
    },
    ({ user, query: { q, section, ...page } }) =>
      q === undefined
        ? listSection(app.db, user.id, section, page)
        : searchPrograms(app.db, user.id, q, page)
  )

  app.post(
    '/programs',
    {
      config: { access: 'writer' },
      schema: { summary: 'Creates a program', body: programInput, response: { 201: programSchema } }
    },
    ({ user, body }, reply) =>
      app.db.transaction(async tx => {
        const program = await createProgram(tx, body, user.id)
        if (!body.allowSimilar) await warnOfSimilarName(tx, user.id, program.name, program.id)
        await spend(tx, 'programs', user.id)
        reply.code(201)
        return program
      })
  )

  app.get(
    '/programs/:id',
    {
      config: { access: 'reader' },
      schema: { summary: 'Reads a program', params: idParams, response: { 200: programSchema } }
    },
    ({ user, params }) => getProgram(app.db, user.id, params.id)
  )

  app.patch(
    '/programs/:id',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Corrects a program, for its creator or an operator',
        params: idParams,
        body: programChanges,
        response: { 200: programSchema }
      }
    },
    ({ user, params, body }) =>
      app.db.transaction(tx => correctProgram(tx, user.id, params.id, body))
  )
}
