import { EMOJI_KEYS, postInput, voteInput } from '@dialglow/rules/posts'
import { pick } from 'es-toolkit'

import { Refusal, found } from '../refusals.js'
import { createFeed } from './timelineFeed.js'
import { changesSince, pageByMoment, pageInOrder } from './timelinePages.js'

const READER = { access: 'reader' }
const WRITER = { access: 'writer' }

export function timelineRoutes(backend) {
  const { route, table, all } = backend
  const feed = (backend.feed = createFeed(backend))

  function episodeAt({ id }) {
    const episode = table('episodes').get(id)
    return found(episode?.status !== 'removed' && episode)
  }
  function postFor(user, id) {
    const post = table('posts').get(id)
    return found(feed.isPublicTo(user, post) && post)
  }
  const postOfPoll = (user, id) => postFor(user, table('polls').get(id)?.postId)
  function checkOwn(user, post) {
    if (post.authorId !== user.id) throw new Refusal(403, 'forbidden')
  }

  function readPage(user, episode, query) {
    if ('since' in query) {
      const posts = all('posts').filter(post => post.episodeId === episode.id)
      const sees = post => feed.sees(user, post)
      return changesSince(posts, query, { version: episode.version ?? 0, sees })
    }
    const read = 'fromMoment' in query || 'toMoment' in query ? pageByMoment : pageInOrder
    return read(feed.postsFor(user, episode), query)
  }

  route('GET /episodes/:id/posts', READER, ({ user, params, query }) => {
    const episode = episodeAt(params)
    const page = readPage(user, episode, { limit: 50, ...query })
    const items = page.items.map(post => feed.show(user, post))
    return { cursor: String(episode.version ?? 0), view: user.view, ...page, items }
  })

  route(
    'POST /episodes/:id/posts',
    { ...WRITER, body: postInput },
    ({ user, params, body }, reply) => {
      const episode = episodeAt(params)
      const isFirst = post => post.authorId === user.id && post.clientId === body.clientId
      const first = body.clientId && all('posts').find(isFirst)
      if (first) return feed.show(user, first)
      if (body.replyToId && !feed.isPublicTo(user, table('posts').get(body.replyToId))) {
        throw new Refusal(404, 'parent_gone')
      }
      reply.status = 201
      return feed.show(user, feed.addPost(user, episode, body))
    }
  )

  route('DELETE /posts/:id', READER, ({ user, params }) => {
    const post = found(table('posts').get(params.id))
    checkOwn(user, found(feed.sees(user, post) && post))
    feed.deletePost(post.id)
  })

  for (const method of ['PUT', 'DELETE']) {
    route(`${method} /posts/:id/reactions/:emojiKey`, WRITER, ({ user, params }) => {
      const post = postFor(user, params.id)
      found(EMOJI_KEYS.includes(params.emojiKey))
      feed.react(user, post, params.emojiKey, { on: method === 'PUT' })
      const shown = pick(feed.show(user, post), ['version', 'reactionCounts', 'myReactions'])
      return { postId: post.id, ...shown }
    })
  }

  route('POST /polls/:id/vote', { ...WRITER, body: voteInput }, ({ user, params, body }) => {
    const post = postOfPoll(user, params.id)
    const existing = feed.showPoll(user, post)
    if (existing.myVote !== null) throw new Refusal(409, 'already_voted', { beside: { existing } })
    if (existing.closed) throw new Refusal(409, 'poll_closed', { beside: { existing } })
    post.poll.votes[user.id] = body.optionIndex
    return feed.showPoll(user, feed.publish(post, 'poll:update'))
  })

  route('POST /polls/:id/close', WRITER, ({ user, params }) => {
    const post = postOfPoll(user, params.id)
    checkOwn(user, post)
    post.poll.closed = true
    return feed.showPoll(user, feed.publish(post, 'poll:update'))
  })

  route('GET /episodes/:id/heatmap', READER, ({ params }) => feed.heatmapOf(episodeAt(params)))

  route('GET /episodes/:id/highlights', READER, ({ user, params }) => ({
    items: feed.highlightsOf(user, episodeAt(params)),
    view: user.view
  }))

  route('GET /me/posts', READER, ({ user }) => {
    const own = all('posts').filter(post => post.authorId === user.id && feed.sees(user, post))
    const items = own.reverse().map(post => {
      const { airDate, title = null } = table('episodes').get(post.episodeId)
      const programName = table('programs').get(post.programId).name
      return { ...feed.show(user, post), programName, airDate, episodeTitle: title }
    })
    return { items, next: null }
  })
}
