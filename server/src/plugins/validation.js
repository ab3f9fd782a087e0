import { isUtf8 } from 'node:buffer'

import { problem } from '@dialglow/rules/problems'
import fp from 'fastify-plugin'
import { serializerCompiler } from 'fastify-type-provider-zod'

import { invalid, invalidInput, notFound } from '../http/errors.js'

export const validation = fp(async app => {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    // Many clients name the type even when they send nothing.
    if (body.length === 0) return done(null, undefined)
    if (!isUtf8(body)) return done(invalid('body', problem('broken_character', 'Must be UTF-8.')))
    parseJson(request, body.toString(), done)
  })

  app.setSerializerCompiler(serializerCompiler)
  app.setValidatorCompiler(({ schema, httpPart }) => input => {
    const { data, error } = schema.safeParse(input ?? {})
    if (!error) return { value: data }
    return { error: httpPart === 'params' ? notFound() : invalidInput(error.issues) }
  })
})
