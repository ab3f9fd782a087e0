import { codeRequestSchema } from '@dialglow/rules/accounts'
import { compact } from 'es-toolkit'
import { z } from 'zod'

import { noContent } from '../http/schemas.js'
import { sendCode } from './sendCode.js'
import { endSession } from './sessions.js'
import { signIn } from './signIn.js'
import { userSchema } from './user.js'

const optionsSchema = z.object({
  channels: z.array(z.enum(['email', 'phone'])),
  smsRegions: z.array(z.string()),
  contactEmail: z.string().nullable(),
  publicUrl: z.string().nullable()
})

export default async function signInRoutes(app) {
  app.get(
    '/auth/options',
    {
      config: { access: 'guest' },
      schema: { summary: 'How to sign in here, and whom to ask', response: { 200: optionsSchema } }
    },
    async () => {
      const { smsRegions, contactEmail = null, publicUrl = null } = app.settings
      const channels = compact([app.mail && 'email', app.sms && 'phone'])
      return { channels, smsRegions, contactEmail, publicUrl }
    }
  )

  app.post(
    '/auth/code',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Send a sign-in code by mail or text',
        body: codeRequestSchema,
        response: { 202: z.object({ challengeId: z.string() }) }
      }
    },
    async ({ body, ip }, reply) =>
      reply.code(202).send({ challengeId: await sendCode(app, body, ip) })
  )

  app.post(
    '/auth/session',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Sign in with a code, making the account if it is new',
        body: z.object({ challengeId: z.string(), code: z.string() }),
        response: { 200: z.object({ token: z.string(), user: userSchema }) }
      }
    },
    request => signIn(app.db, request.body)
  )

  app.delete(
    '/auth/session',
    {
      config: { access: 'account' },
      schema: { summary: 'Sign out on this device', response: { 204: noContent } }
    },
    async (request, reply) => {
      await app.db.transaction(tx => endSession(tx, request.user))
      return reply.code(204).send()
    }
  )
}
