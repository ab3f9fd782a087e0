import { BUCKET_SECONDS, bucketIndex, withIntensity } from '@dialglow/rules/buckets'
import { EMOJI_KEYS, NO_REACTIONS, POLL_HOURS, placePost } from '@dialglow/rules/posts'
import { countBy, groupBy, maxBy, orderBy, sum, sumBy } from 'es-toolkit'

// The in-memory change feed: how posts change, and what each viewer is shown of them. Tests reach
// it as `backend.feed`, to fill a room or to act as an operator.
export function createFeed({ table, all, insert, isHidden, emitter }) {
  const episodeOf = post => table('episodes').get(post.episodeId)
  const handleOf = post => table('users').get(post.authorId).handle

  const isPublicTo = (viewer, post) =>
    post?.status === 'visible' &&
    (table('users').get(post.authorId)?.status ?? 'deleted') !== 'deleted' &&
    !isHidden(viewer.id, post.id) &&
    !isHidden(viewer.id, post.authorId)
  const sees = (viewer, post) =>
    isPublicTo(viewer, post) || (post.status === 'removed' && post.authorId === viewer.id)

  function showPoll(viewer, { id: postId, version, poll: { votes, ...poll } }) {
    const closed = poll.closed || Date.parse(poll.closesAt) <= Date.now()
    const myVote = votes[viewer.id] ?? null
    const tally = countBy(Object.values(votes), String)
    const counts = closed || myVote !== null ? poll.options.map((_, at) => tally[at] ?? 0) : null
    return { ...poll, postId, version, closed, counts, myVote }
  }

  function show(viewer, post) {
    const { replyToId, reactions, ...fields } = post
    const parent = table('posts').get(replyToId)
    const shown = {
      ...fields,
      authorHandle: handleOf(post),
      replyTo: isPublicTo(viewer, parent)
        ? {
            id: parent.id,
            authorHandle: handleOf(parent),
            text: parent.text,
            moment: parent.moment
          }
        : null,
      reactionCounts: { ...NO_REACTIONS, ...countBy(reactions, one => one.emojiKey) },
      myReactions: EMOJI_KEYS.filter(key =>
        reactions.some(one => one.userId === viewer.id && one.emojiKey === key)
      ),
      poll: post.poll && showPoll(viewer, post)
    }
    if (post.status === 'visible') return shown
    const blank = { ...shown, status: 'removed', text: '', poll: null, replyTo: null }
    return post.status === 'deleted' ? { ...blank, deleted: true } : blank
  }

  const ITEM_OF_EVENT = {
    'post:new': shared,
    'post:update': shared,
    'post:removed': ({ id, version }) => ({ postId: id, version }),
    'reaction:update': ({ id, version, reactionCounts }) => ({
      postId: id,
      version,
      reactionCounts
    }),
    'poll:update': ({ poll: { postId, version, closed, counts } }) =>
      counts && { postId, version, closed, counts }
  }

  // Stamps the post with its episode's next number, and tells the room.
  function publish(post, event) {
    const episode = episodeOf(post)
    post.version = episode.version = (episode.version ?? 0) + 1
    post.seq ??= post.version
    for (const viewer of all('users')) {
      if (!sees(viewer, post) && event !== 'post:removed') continue
      const name = event === 'post:removed' && sees(viewer, post) ? 'post:update' : event
      const item = ITEM_OF_EVENT[name](show(viewer, post))
      const batch = { items: [item], cursor: String(post.version) }
      if (item) emitter.toRoom(episode.id, name, batch, user => user.id === viewer.id)
    }
    return post
  }

  const postsOf = episode => all('posts').filter(post => post.episodeId === episode.id)

  function heatmapOf(episode) {
    const posts = postsOf(episode).filter(post => post.status === 'visible')
    const startAt = episode.startAt ?? posts[0]?.createdAt ?? null
    const reactions = posts.flatMap(post => post.reactions)
    const groups = groupBy(reactions, one => bucketIndex(one.createdAt, startAt))
    const buckets = Object.entries(groups).map(([index, group]) => ({
      index: Number(index),
      count: group.length,
      emojiKey: maxBy(EMOJI_KEYS, key => group.filter(one => one.emojiKey === key).length)
    }))
    return { startAt, version: episode.version ?? 0, buckets: withIntensity(buckets) }
  }

  const setStatus = (status, event) => id => {
    publish(Object.assign(table('posts').get(id), { status }), event)
    for (const post of all('posts')) if (post.replyToId === id) publish(post, 'post:update')
  }

  return {
    sees,
    isPublicTo,
    show,
    showPoll,
    publish,
    heatmapOf,
    postsFor: (viewer, episode) => postsOf(episode).filter(post => sees(viewer, post)),
    deletePost: setStatus('deleted', 'post:removed'),
    removePost: setStatus('removed', 'post:removed'),
    restorePost: setStatus('visible', 'post:update'),

    addPost(author, episode, { text, poll, createdAt = new Date().toISOString(), ...input }) {
      const { moment, listenedLater } = placePost(episode, input, createdAt)
      const hours = POLL_HOURS[poll?.duration]
      const closesAt = hours ? new Date(Date.now() + hours * 3_600_000).toISOString() : null
      const post = insert('posts', {
        episodeId: episode.id,
        programId: episode.programId,
        authorId: author.id,
        clientId: input.clientId ?? null,
        replyToId: input.replyToId ?? null,
        text,
        createdAt,
        moment,
        listenedLater,
        status: 'visible',
        reactions: [],
        poll: null
      })
      if (poll) {
        const { id } = insert('polls', { postId: post.id })
        post.poll = { id, options: poll.options, closesAt, closed: false, votes: {} }
      }
      Object.assign(table('programs').get(episode.programId) ?? {}, { lastPostAt: createdAt })
      return publish(post, 'post:new')
    },

    react(user, post, emojiKey, { on = true, createdAt = new Date().toISOString() } = {}) {
      const isIt = one => one.userId === user.id && one.emojiKey === emojiKey
      const held = post.reactions.find(isIt)
      if (Boolean(held) === on) return
      const reaction = held ?? { userId: user.id, emojiKey, createdAt }
      post.reactions = on ? [...post.reactions, reaction] : post.reactions.filter(one => !isIt(one))
      publish(post, 'reaction:update')

      const { startAt, version, buckets } = heatmapOf(episodeOf(post))
      const index = bucketIndex(reaction.createdAt, startAt)
      const bucket = buckets.find(one => one.index === index)
      const items = [{ index, count: bucket?.count ?? 0, emojiKey: bucket?.emojiKey ?? null }]
      emitter.toRoom(post.episodeId, 'episode:stats', { items, startAt, version, listeners: 1 })
    },

    highlightsOf(viewer, episode) {
      const love = post => sum(Object.values(post.reactionCounts))
      const loved = postsOf(episode)
        .filter(post => isPublicTo(viewer, post) && post.moment !== null && post.reactions.length)
        .map(post => show(viewer, post))
      const stretches = groupBy(loved, post => post.moment - (post.moment % BUCKET_SECONDS))
      const highlights = Object.entries(stretches).map(([moment, posts]) => ({
        moment: Number(moment),
        count: sumBy(posts, love),
        post: maxBy(posts, love)
      }))
      return orderBy(highlights, ['count'], ['desc']).slice(0, 5)
    }
  }
}

const shared = ({ poll, ...post }) => ({
  ...post,
  myReactions: undefined,
  poll: poll && { ...poll, myVote: undefined, counts: poll.closed ? poll.counts : null }
})
