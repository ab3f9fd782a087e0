import { problem } from '@dialglow/rules/problems'

import { DatabaseUnavailableError } from '../db/index.js'
import { ApiError, invalid, notFound, unavailable } from './errors.js'

export const BODY_LIMIT_KB = 64

function asApiError(error, log) {
  if (error instanceof ApiError) return error
  if (error instanceof DatabaseUnavailableError) {
    log.warn(error.message)
    return unavailable('unavailable', 'Dialglow is briefly off the air. Try again shortly.', 2)
  }
  // An address that cannot be read is a malformed id like any other.
  if (error.code === 'FST_ERR_BAD_URL' || [403, 404, 414].includes(error.statusCode)) {
    return notFound()
  }
  if (error.statusCode === 400) return invalid('body', problem('invalid', error.message))
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', `The body is larger than ${BODY_LIMIT_KB} KB.`)
  }
  if (error.statusCode === 415) {
    return new ApiError(415, 'unsupported_type', 'Send the body as application/json.')
  }
  if (error.statusCode < 500) return new ApiError(error.statusCode, 'invalid', error.message)

  log.error({ err: error }, 'A request failed')
  return new ApiError(500, 'internal', 'Something went wrong on our side.')
}

export function sendError(error, request, reply) {
  const apiError = asApiError(error, request.log)
  if (apiError.retryAfter) reply.header('retry-after', apiError.retryAfter)
  return reply.code(apiError.status).send(apiError.toJSON())
}
