import { problemsByField } from '@dialglow/rules/problems'
import { mapValues } from 'es-toolkit'

export class ApiError extends Error {
  // `extra` stands beside `error` in the reply, and `details` inside it.
  constructor(status, code, message, extra) {
    super(message)
    this.status = status
    this.code = code
    this.extra = extra
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, ...this.details }, ...this.extra }
  }
}

export const notFound = () => new ApiError(404, 'not_found', 'There is nothing here.')

export const forbidden = (message = 'You are not allowed to do this.') =>
  new ApiError(403, 'forbidden', message)

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in to continue.')

export const onboardingRequired = () =>
  new ApiError(403, 'onboarding_required', 'Accept the guidelines, then choose a handle.')

export const suspended = reason =>
  Object.assign(
    new ApiError(403, 'suspended', `Your account is suspended${reason ? `: ${reason}` : '.'}`),
    { details: { reason } }
  )

export function invalidInput(issues) {
  const problems = problemsByField(issues)
  const fields = mapValues(problems, ({ message }) => message)
  const [[field, message]] = Object.entries(fields)
  return Object.assign(new ApiError(400, 'invalid', `${field}: ${message}`), {
    details: { fields, problems }
  })
}

export const invalid = (field, problem) => invalidInput([{ ...problem, path: [field] }])

// `retryAfter` is in seconds, and is sent as the Retry-After header.
export const rateLimited = (message, retryAfter, details) =>
  Object.assign(new ApiError(429, 'rate_limited', message), { retryAfter, details })

export const unavailable = (code, message, retryAfter) =>
  Object.assign(new ApiError(503, code, message), { retryAfter })
