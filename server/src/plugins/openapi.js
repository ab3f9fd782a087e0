import { createRequire } from 'node:module'

import swagger from '@fastify/swagger'
import fp from 'fastify-plugin'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

import { PAGE_ROUTE } from '../http/schemas.js'

const { version } = createRequire(import.meta.url)('../../package.json')

const CALLERS = {
  guest: 'Anyone may call this.',
  account: 'Needs a session.',
  reader: 'Needs a session, accepted guidelines and a handle.',
  writer: 'Needs a session, accepted guidelines and a handle. Refused while suspended.',
  operator: 'For operators only.'
}

const errorSchema = z
  .object({
    error: z.looseObject({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional()
    }),
    existing: z.looseObject({}).optional()
  })
  .describe('A refusal. A 409 about a duplicate has `existing`; a 429 has Retry-After.')

function describeRoute({ schema, route, ...rest }) {
  const { access } = route.config
  return jsonSchemaTransform({
    ...rest,
    schema: {
      ...schema,
      tags: [route.url.split('/')[1]],
      description: [schema?.description, CALLERS[access]].join(' ').trim(),
      security: access === 'guest' ? [] : [{ session: [] }],
      response: { ...schema?.response, default: errorSchema }
    }
  })
}

export const openapi = fp(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dialglow', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } }
    },
    transform: describeRoute
  })
  app.get('/openapi.json', PAGE_ROUTE, async () => app.swagger())
})
