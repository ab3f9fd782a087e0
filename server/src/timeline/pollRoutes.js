import { voteInput } from '@dialglow/rules/posts'

import { forbidden, notFound } from '../http/errors.js'
import { idParams } from '../http/schemas.js'
import { readPolls } from './read/polls.js'
import { readPosts } from './read/posts.js'
import { pollSchema } from './schemas.js'
import { closePoll } from './write/polls.js'

export default async function pollRoutes(app) {
  const { db, sharedCommits } = app

  async function findPoll(user, pollId) {
    const [poll] = await readPolls(db, [{ pollId, userId: user.id }])
    if (!poll) throw notFound()
    return poll
  }

  app.post(
    '/polls/:id/vote',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Cast your one vote',
        params: idParams,
        body: voteInput,
        response: { 200: pollSchema }
      }
    },
    ({ user, params, body }) => sharedCommits.vote({ ...body, pollId: params.id, userId: user.id })
  )

  app.post(
    '/polls/:id/close',
    {
      config: { access: 'writer' },
      schema: { summary: 'Close your own poll', params: idParams, response: { 200: pollSchema } }
    },
    async ({ user, params }) => {
      const { postId } = await findPoll(user, params.id)
      const [post] = await readPosts(db, user, [postId])
      if (post?.authorId !== user.id) throw forbidden('Only its author can close a poll.')
      await db.transaction(tx => closePoll(tx, params.id))
      return findPoll(user, params.id)
    }
  )
}
