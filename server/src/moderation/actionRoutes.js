import { idParams, listOf, noContent, pageQuery } from '../http/schemas.js'
import { listLog } from './history.js'
import { removeEpisode, restore } from './removals.js'
import { logEntrySchema, suspensionSchema } from './schemas.js'
import { lift, listSuspensions } from './suspensions.js'

const config = { access: 'operator' }

const LISTS = {
  '/moderation/log': {
    summary: 'What operators have done, latest first',
    list: listLog,
    item: logEntrySchema
  },
  '/moderation/suspensions': {
    summary: 'Suspended users, latest first',
    list: listSuspensions,
    item: suspensionSchema
  }
}

const ACTIONS = {
  '/moderation/log/:id/restore': { summary: 'Undo a removal', act: restore },
  '/moderation/suspensions/:id/lift': { summary: 'Lift this user’s suspension', act: lift },
  '/moderation/episodes/:id/remove': { summary: 'Remove an episode', act: removeEpisode }
}

export default async function actionRoutes(app) {
  for (const [url, { summary, list, item }] of Object.entries(LISTS)) {
    const schema = { summary, querystring: pageQuery, response: { 200: listOf(item) } }
    app.get(url, { config, schema }, ({ query }) => list(app.db, query))
  }

  for (const [url, { summary, act }] of Object.entries(ACTIONS)) {
    const schema = { summary, params: idParams, response: { 204: noContent } }
    app.post(url, { config, schema }, async ({ user, params }, reply) => {
      await app.db.transaction(tx => act(tx, user.id, params.id))
      return reply.code(204).send()
    })
  }
}
