import { noContent } from '../http/schemas.js'
import { markDeleted } from './deleteAccount.js'

export default async function deletionRoutes(app) {
  app.delete(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Delete your account and erase its data', response: { 204: noContent } }
    },
    async ({ user }, reply) => {
      await app.db.transaction(tx => markDeleted(tx, user.id))
      return reply.code(204).send()
    }
  )
}
