import { z } from 'zod'

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Answers 200 when the database does',
        response: { 200: z.object({ status: z.literal('ok') }) }
      }
    },
    () => app.db.row(`SELECT 'ok' AS status`)
  )
}
