import { randomInt } from 'node:crypto'

import {
  CODE_LENGTH,
  codeRequestSchema,
  codeSchema,
  formatCode,
  handleKey,
  handleSchema,
  languageSchema,
  parsePhone
} from '@dialglow/rules/accounts'

import { Refusal } from '../refusals.js'

const BLANK_USER = { email: null, phone: null, language: 'en', suspensionReason: null }
const show = user => ({ ...BLANK_USER, ...user })

export function accountRoutes({ route, table, all, insert, openSession, addListener }) {
  route('GET /health', { access: 'guest' }, () => ({ status: 'ok' }))

  route('GET /auth/options', { access: 'guest' }, () => ({
    channels: ['email', 'phone'],
    smsRegions: ['JP', 'GB'],
    contactEmail: null,
    publicUrl: null,
    ...all('options')[0]
  }))

  route(
    'POST /auth/code',
    { access: 'guest', body: codeRequestSchema, status: 202 },
    ({ body }) => {
      const { email = null, language = 'en' } = body
      const phone = email ? null : parsePhone(body).number
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
      insert('outbox', {
        channel: email ? 'mail' : 'sms',
        to: email ?? phone,
        text: formatCode(code)
      })
      return { challengeId: insert('challenges', { email, phone, language, code }).id }
    }
  )

  route('POST /auth/session', { access: 'guest' }, ({ body }) => {
    const { code, email, phone, language } = table('challenges').get(body.challengeId) ?? {}
    if (!code || code !== codeSchema.safeParse(body).data?.code)
      throw new Refusal(400, 'invalid_code')
    table('challenges').delete(body.challengeId)

    const known = all('users').find(
      user => user.status !== 'deleted' && (email ? user.email === email : user.phone === phone)
    )
    const { token, user } = known
      ? openSession(known)
      : addListener({ email, phone, language, handle: null, guidelinesAcceptedAt: null })
    return { token, user: show(user) }
  })

  route('DELETE /auth/session', { access: 'account' }, ({ token }) => {
    table('sessions').delete(token)
  })

  route('GET /me', { access: 'account' }, ({ user }) => show(user))

  route('POST /me/guidelines', { access: 'account' }, ({ user }) => {
    user.guidelinesAcceptedAt ??= new Date().toISOString()
    return show(user)
  })

  route('PUT /me/language', { access: 'account', body: languageSchema }, ({ user, body }) =>
    show(Object.assign(user, body))
  )

  route('PUT /me/handle', { access: 'account', body: handleSchema }, ({ user, body }) => {
    if (!user.guidelinesAcceptedAt) throw new Refusal(403, 'onboarding_required')
    if (user.status === 'suspended') throw new Refusal(403, 'suspended')
    const holds = other =>
      other !== user && handleKey(other.handle ?? '') === handleKey(body.handle)
    if (all('users').some(holds)) throw new Refusal(409, 'handle_taken')
    return show(Object.assign(user, body))
  })
}
