import fp from 'fastify-plugin'
import { serializerCompiler } from 'fastify-type-provider-zod'

import { invalidInput, notFound } from '../http/errors.js'

export const validation = fp(async app => {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  // Many clients name the type even when they send nothing.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done)
  )

  app.setSerializerCompiler(serializerCompiler)
  app.setValidatorCompiler(({ schema, httpPart }) => input => {
    const { data, error } = schema.safeParse(input ?? {})
    if (!error) return { value: data }
    return { error: httpPart === 'params' ? notFound() : invalidInput(error.issues) }
  })
})
