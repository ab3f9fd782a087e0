import { reportInput } from '@dialglow/rules/reports'

import { fileReport } from './fileReport.js'
import { reportSchema } from './schemas.js'

export default async function reportRoutes(app) {
  app.post(
    '/reports',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Report a post, program, meetup or user, and hide it from yourself',
        body: reportInput,
        response: { 200: reportSchema, 201: reportSchema }
      }
    },
    async ({ user, body }, reply) => {
      const { report, created } = await app.db.transaction(tx => fileReport(tx, user.id, body))
      return reply.code(created ? 201 : 200).send(report)
    }
  )
}
