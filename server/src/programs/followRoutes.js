import { idParams, listOf, pageQuery } from '../http/schemas.js'
import { follow, unfollow } from './follows.js'
import { getProgram, listFollowed } from './queries.js'
import { programSchema } from './schemas.js'

export default async function followRoutes(app) {
  for (const [method, summary, change] of [
    ['PUT', 'Follows a program', follow],
    ['DELETE', 'Stops following a program', unfollow]
  ]) {
    app.route({
      method,
      url: '/programs/:id/follow',
      config: { access: 'writer' },
      schema: { summary, params: idParams, response: { 200: programSchema } },
      async handler({ user, params }) {
        const { id } = await getProgram(app.db, user.id, params.id)
        await change(app.db, user.id, id)
        return getProgram(app.db, user.id, id)
      }
    })
  }

  app.get(
    '/me/follows',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Lists the programs that you follow, latest first',
        querystring: pageQuery,
        response: { 200: listOf(programSchema) }
      }
    },
    ({ user, query }) => listFollowed(app.db, user.id, query)
  )
}
