import { problemsByField } from '@dialglow/rules/problems'
import { mapValues } from 'es-toolkit'

export class Refusal extends Error {
  constructor(status, code, { beside, ...details } = {}) {
    super(code.replaceAll('_', ' '))
    this.answer = {
      status,
      body: { error: { code, message: this.message, ...details }, ...beside }
    }
  }
}

export function found(record) {
  if (!record) throw new Refusal(404, 'not_found')
  return record
}

export function parse(schema, input) {
  const { success, data, error } = schema.safeParse(input)
  if (success) return data
  const problems = problemsByField(error.issues)
  throw new Refusal(400, 'invalid', { problems, fields: mapValues(problems, one => one.message) })
}

export function checkAccess(access, user) {
  if (access === 'guest') return
  if (!user || user.status === 'deleted') throw new Refusal(401, 'unauthorized')
  if (access === 'account') return
  if (!user.handle || !user.guidelinesAcceptedAt) throw new Refusal(403, 'onboarding_required')
  if (access === 'reader') return
  if (access === 'operator' && user.role !== 'operator') throw new Refusal(403, 'forbidden')
  if (user.status === 'suspended') throw new Refusal(403, 'suspended')
}
