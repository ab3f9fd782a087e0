import { postInput } from '@dialglow/rules/posts'

import { forbidden, notFound } from '../http/errors.js'
import { idParams, noContent, pageQuery } from '../http/schemas.js'
import { readTimeline } from './read/pages.js'
import { listOwnPosts, readPosts } from './read/posts.js'
import {
  emojiKeySchema,
  ownPostsSchema,
  postSchema,
  reactionsSchema,
  repeatedPostSchema,
  timelineQuery,
  timelineSchema
} from './schemas.js'
import { deletePost } from './write/removal.js'

export default async function postRoutes(app) {
  const { db, sharedCommits } = app

  app.get(
    '/episodes/:id/posts',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'A page of the timeline, its changes since a cursor, or a stretch of the show',
        params: idParams,
        querystring: timelineQuery,
        response: { 200: timelineSchema }
      }
    },
    ({ user, params, query }) => readTimeline(db, user, params.id, query)
  )

  app.post(
    '/episodes/:id/posts',
    {
      config: { access: 'writer' },
      schema: {
        summary: 'Post to an episode',
        params: idParams,
        body: postInput,
        response: { 200: repeatedPostSchema, 201: postSchema }
      }
    },
    async ({ user, params, body }, reply) => {
      const write = { episodeId: params.id, userId: user.id, input: body }
      const { created, post } = await sharedCommits.post(write)
      return reply.code(created ? 201 : 200).send(post)
    }
  )

  app.delete(
    '/posts/:id',
    {
      config: { access: 'reader' },
      schema: { summary: 'Delete your own post', params: idParams, response: { 204: noContent } }
    },
    async ({ user, params }, reply) => {
      const [post] = await readPosts(db, user, [params.id])
      if (!post) throw notFound()
      if (post.authorId !== user.id) throw forbidden('Only its author can delete a post.')
      await db.transaction(tx => deletePost(tx, post))
      return reply.code(204).send()
    }
  )

  for (const [method, summary] of [
    ['PUT', 'React to a post'],
    ['DELETE', 'Take a reaction back']
  ]) {
    app.route({
      method,
      url: '/posts/:id/reactions/:emojiKey',
      config: { access: 'writer' },
      schema: {
        summary,
        params: idParams.extend({ emojiKey: emojiKeySchema }),
        response: { 200: reactionsSchema }
      },
      handler: ({ user, params: { id, emojiKey } }) =>
        sharedCommits.react({ postId: id, userId: user.id, emojiKey, wanted: method === 'PUT' })
    })
  }

  app.get(
    '/me/posts',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Your posts, newest first',
        querystring: pageQuery,
        response: { 200: ownPostsSchema }
      }
    },
    ({ user, query }) => listOwnPosts(db, user, query)
  )
}
