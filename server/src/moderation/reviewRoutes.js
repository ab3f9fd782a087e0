import { suspensionInput } from '@dialglow/rules/reports'

import { idParams, listOf, pageQuery } from '../http/schemas.js'
import { reportSchema } from '../reports/schemas.js'
import { listQueue, readCase, readSummary } from './queue.js'
import { review } from './review.js'
import { caseSchema, queueItemSchema, summarySchema } from './schemas.js'

const forOperators = schema => ({ config: { access: 'operator' }, schema })

const DECISIONS = {
  dismiss: {
    summary: 'Dismiss every open report on this target',
    decide: () => ({ dismiss: true })
  },
  remove: {
    summary: 'Remove what was reported; for a user, their posts of the last day',
    decide: () => ({ removeContent: true })
  },
  suspend: {
    summary: 'Suspend whoever is behind what was reported',
    body: suspensionInput,
    decide: ({ reason, ...removals }) => ({ suspensionReason: reason, ...removals })
  }
}

export default async function reviewRoutes(app) {
  app.get(
    '/moderation/summary',
    forOperators({ summary: 'How much is waiting', response: { 200: summarySchema } }),
    () => readSummary(app.db)
  )

  app.get(
    '/moderation/reports',
    forOperators({
      summary: 'Open reports, oldest first, one for each target',
      querystring: pageQuery,
      response: { 200: listOf(queueItemSchema) }
    }),
    ({ user, query }) => listQueue(app.db, user.id, query)
  )

  app.get(
    '/moderation/reports/:id',
    forOperators({
      summary: 'A report with its context, every reason given and the author’s record',
      params: idParams,
      response: { 200: caseSchema }
    }),
    ({ user, params }) => readCase(app.db, user.id, params.id)
  )

  for (const [name, { decide, ...schema }] of Object.entries(DECISIONS)) {
    app.post(
      `/moderation/reports/:id/${name}`,
      forOperators({ ...schema, params: idParams, response: { 200: reportSchema } }),
      ({ user, params, body }) =>
        app.db.transaction(tx => review(tx, user.id, params.id, decide(body)))
    )
  }
}
