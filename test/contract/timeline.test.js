import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'

import { NO_REACTIONS, pageCursor } from '@dialglow/rules/posts'
import { omit } from 'es-toolkit'

import { forBothApis, nextEvent } from './bothApis.js'

const texts = ({ body }) => body.items.map(post => post.text)
const refusal = ({ status, body }) => [status, body.error.code]

forBothApis(world => {
  async function openRoom() {
    const [ann, bob] = [await world.listener(), await world.listener()]
    const fields = { name: randomUUID(), genre: 'talk', allowSimilar: true }
    const { body: program } = await ann.post('/programs', fields)
    const { body: episode } = await ann.post(`/programs/${program.id}/episodes`, {
      airDate: '2026-03-07',
      startTime: '25:00'
    })
    const path = `/episodes/${episode.id}/posts`
    const say = async (text, rest) => (await ann.post(path, { text, ...rest })).body
    return { ann, bob, program, episode, path, say }
  }

  it('a post has the fields that the app draws, and sending it again makes no second', async () => {
    const { ann, program, episode, path, say } = await openRoom()
    const parent = await say('First', { moment: 30 })
    const draft = { text: ' Same ', clientId: randomUUID(), replyToId: parent.id, moment: 40 }
    const { status, body: post } = await ann.post(path, draft)

    assert.equal(status, 201)
    assert.deepEqual(omit(post, ['id', 'createdAt', 'seq', 'version']), {
      episodeId: episode.id,
      programId: program.id,
      authorId: ann.id,
      authorHandle: ann.handle,
      clientId: draft.clientId,
      text: 'Same',
      status: 'visible',
      moment: 40,
      listenedLater: true,
      replyTo: { id: parent.id, authorHandle: ann.handle, text: 'First', moment: 30 },
      reactionCounts: NO_REACTIONS,
      myReactions: [],
      poll: null
    })
    const again = await ann.post(path, draft)
    assert.deepEqual([again.status, again.body], [200, post])

    const [mine] = (await ann.get('/me/posts')).body.items
    const place = { programName: program.name, airDate: '2026-03-07', episodeTitle: null }
    assert.deepEqual(mine, { ...post, ...place })

    assert.equal((await ann.delete(`/posts/${post.id}`)).status, 204)
    assert.equal((await ann.post(path, draft)).body.deleted, true)
    const reply = await ann.post(path, { text: 'Too late', replyToId: post.id })
    assert.deepEqual(refusal(reply), [404, 'parent_gone'])
  })

  it('a timeline pages both ways, from any post and by moment', async () => {
    const { bob, path, say } = await openRoom()
    const posts = []
    for (const moment of [50, 40, 30, 20, 10]) posts.push(await say(`${moment}`, { moment }))
    const read = query => bob.get(path, { limit: 2, ...query })

    const latest = await read()
    assert.deepEqual([texts(latest), latest.body.newer], [['20', '10'], null])
    assert.deepEqual(texts(await read({ before: latest.body.older })), ['40', '30'])
    assert.deepEqual(texts(await read({ after: pageCursor(posts[1]) })), ['30', '20'])
    const upToLast = await read({ before: pageCursor({ seq: posts[4].seq + 1 }) })
    assert.deepEqual([texts(upToLast), upToLast.body.newer], [['20', '10'], null])
    assert.equal((await read({ aroundPost: posts[2].id })).body.anchorId, posts[2].id)
    assert.equal((await read({ around: '2020-01-01T00:00:00.000Z' })).body.anchorId, posts[0].id)
    assert.equal((await read({ aroundPost: randomUUID() })).status, 404)
    assert.equal((await read({ aroundPost: 'abc' })).status, 400)

    const ahead = await read({ fromMoment: 20 })
    assert.deepEqual(texts(ahead), ['20', '30'])
    assert.deepEqual([ahead.body.cursor, ahead.body.view], [latest.body.cursor, 0])
    assert.deepEqual(texts(await read({ fromMoment: 20, cursor: ahead.body.next })), ['40', '50'])
    const behind = await read({ toMoment: 30 })
    assert.deepEqual(texts(behind), ['20', '30'])
    const first = await read({ toMoment: 30, cursor: behind.body.next })
    assert.deepEqual([texts(first), first.body.next], [['10'], null])
  })

  it('the feed and the socket tell of the same changes', async () => {
    const { ann, bob, episode, path, say } = await openRoom()
    const { cursor: since } = (await bob.get(path)).body
    const link = await world.connect(bob)
    assert.deepEqual(await link.join(episode.id), {})
    const hear = (event, act) => Promise.all([nextEvent(link, event), act()])

    const [added, kept] = await hear('post:new', () => say('Kept'))
    assert.deepEqual(added, {
      episodeId: episode.id,
      items: [omit(kept, ['myReactions'])],
      cursor: String(kept.version)
    })

    const react = () => bob.put(`/posts/${kept.id}/reactions/wow`)
    const [counted, { body: reacted }] = await hear('reaction:update', react)
    assert.deepEqual([reacted.reactionCounts.wow, reacted.myReactions], [1, ['wow']])
    assert.deepEqual(counted.items, [omit(reacted, ['myReactions'])])

    const [, gone] = await hear('post:new', () => say('Gone'))
    const [removed] = await hear('post:removed', () => ann.delete(`/posts/${gone.id}`))
    assert.deepEqual(removed.items, [{ postId: gone.id, version: Number(removed.cursor) }])

    assert.deepEqual((await bob.get(path, { since })).body, {
      items: [{ ...kept, ...omit(reacted, ['postId']) }],
      removedIds: [gone.id],
      cursor: removed.cursor,
      more: false,
      view: 0
    })
    assert.equal((await bob.get(path, { since, limit: 1 })).body.more, true)
    assert.equal((await bob.get(path, { since: '9999' })).status, 400)
  })

  it('a poll takes one vote, and shows its counts to voters and once closed', async () => {
    const { ann, bob, say } = await openRoom()
    const { poll } = await say('Which?', { poll: { options: ['A', 'B'], duration: 'open' } })
    const vote = (voter, optionIndex) => voter.post(`/polls/${poll.id}/vote`, { optionIndex })
    assert.deepEqual(omit(poll, ['id', 'postId', 'version']), {
      options: ['A', 'B'],
      closesAt: null,
      closed: false,
      counts: null,
      myVote: null
    })

    const { body: voted } = await vote(bob, 1)
    assert.deepEqual([voted.counts, voted.myVote], [[0, 1], 1])
    const second = await vote(bob, 0)
    assert.deepEqual([refusal(second), second.body.existing], [[409, 'already_voted'], voted])

    assert.equal((await bob.post(`/polls/${poll.id}/close`, {})).status, 403)
    const { body: closed } = await ann.post(`/polls/${poll.id}/close`, {})
    assert.deepEqual([closed.closed, closed.counts], [true, [0, 1]])
    assert.deepEqual(refusal(await vote(ann, 0)), [409, 'poll_closed'])
  })

  it('reactions light the dial and pick the highlights', async () => {
    const { ann, bob, episode, say } = await openRoom()
    const post = await say('The best bit', { moment: 750 })
    for (const fan of [ann, bob]) await fan.put(`/posts/${post.id}/reactions/laugh`)
    await ann.delete(`/posts/${post.id}/reactions/laugh`)

    const { body: heatmap } = await bob.get(`/episodes/${episode.id}/heatmap`)
    assert.equal(heatmap.startAt, episode.startAt)
    assert.deepEqual(
      heatmap.buckets.map(bucket => omit(bucket, ['index'])),
      [{ count: 1, intensity: 1, emojiKey: 'laugh' }]
    )
    const { items } = (await bob.get(`/episodes/${episode.id}/highlights`)).body
    assert.deepEqual(
      items.map(item => [item.moment, item.count, item.post.id]),
      [[600, 1, post.id]]
    )
  })
})
