import { handleSchema, languageSchema } from '@dialglow/rules/accounts'

import { onboardingRequired, unauthorized } from '../http/errors.js'
import { setHandle } from './handles.js'
import { USER_COLUMNS, userSchema } from './user.js'

const ownAccount = (summary, schema) => ({
  config: { access: 'account' },
  schema: { summary, ...schema, response: { 200: userSchema } }
})

export default async function profileRoutes(app) {
  async function updateUser(assignment, params) {
    const user = await app.db.row(
      `UPDATE users SET ${assignment} WHERE id = $1 AND status <> 'deleted'
       RETURNING ${USER_COLUMNS}`,
      params
    )
    if (!user) throw unauthorized()
    return user
  }

  app.get('/me', ownAccount('Your account'), async request => request.user)

  app.post('/me/guidelines', ownAccount('Accept the community guidelines'), ({ user }) =>
    updateUser('guidelines_accepted_at = coalesce(guidelines_accepted_at, now())', [user.id])
  )

  app.put(
    '/me/handle',
    ownAccount('Choose or change your handle', { body: handleSchema }),
    async ({ user, body }) => {
      if (!user.guidelinesAcceptedAt) throw onboardingRequired()
      return app.db.transaction(tx => setHandle(tx, user.id, body.handle))
    }
  )

  app.put(
    '/me/language',
    ownAccount('Set the language of your mail and texts', { body: languageSchema }),
    ({ user, body }) => updateUser('language = $2', [user.id, body.language])
  )
}
