import { z } from 'zod'

import { PAGE_ROUTE } from './schemas.js'

export default async function frontRoutes(app) {
  for (const path of ['/', '/app']) app.get(path, PAGE_ROUTE, (_, reply) => reply.redirect('/app/'))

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
