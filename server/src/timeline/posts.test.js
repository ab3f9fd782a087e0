import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'

import { NO_REACTIONS, pageCursor } from '@dialglow/rules/posts'

import { startServer } from '../../../test/support/server.js'
import {
  addEpisode,
  openShow,
  react,
  textsOf,
  unreact,
  vote
} from '../../../test/support/timeline.js'
import { episodeCorrected, readPostsForReview, removePosts, restorePosts } from './index.js'

let server
before(async () => (server = await startServer()))
after(() => server.close())

async function postAll(show, author, texts) {
  const posts = []
  for (const text of texts) posts.push(await show.post(author, text))
  return posts
}

const inTransaction = (work, argument) => server.db.transaction(tx => work(tx, argument))
const refusalOf = ({ status, body }) => [status, body.error.code]

describe('posting', () => {
  it('puts a post in its own episode, and in no other', async () => {
    const { show, ann, bob } = await openShow(server)
    const other = await addEpisode(server.db)
    const post = await show.post(ann, '  <b>Hello</b> "night"\\ \r\nowls ')

    assert.equal(post.text, '<b>Hello</b> "night"\\ \nowls')
    assert.equal(post.authorHandle, ann.handle)
    assert.equal(new Date(post.createdAt).toISOString(), post.createdAt)
    assert.deepEqual(post.reactionCounts, NO_REACTIONS)
    assert.deepEqual((await show.read(bob)).items, [post])
    assert.deepEqual((await other.read(bob)).items, [])
  })

  it('takes 280 families, flags or keycaps, and not 281', async () => {
    const { show, ann } = await openShow(server)
    for (const emoji of ['👨‍👩‍👧‍👦', '🇯🇵', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '1️⃣']) {
      assert.equal((await show.post(ann, emoji.repeat(280))).text, emoji.repeat(280))
      const { status, body } = await ann.post(`${show.path}/posts`, { text: emoji.repeat(281) })
      assert.deepEqual([status, body.error.problems.text.rule], [400, 'too_long'])
    }
  })

  it('takes the author from the session and the episode from the address, not the body', async () => {
    const { show, ann, bob } = await openShow(server)
    const other = await addEpisode(server.db)
    const post = await show.post(ann, 'Hello', { userId: bob.id, episodeId: other.id })
    assert.deepEqual([post.authorId, post.episodeId], [ann.id, show.id])
  })

  it('names the field that is wrong', async () => {
    const { show, ann } = await openShow(server)
    const poll = (options, duration = '1h') => ({ poll: { options, duration } })
    for (const [field, input] of [
      ['text', { text: ' \u200b ' }],
      ['text', { text: 'a\0b' }],
      ['text', { text: 'a\ud83d' }],
      ['clientId', { clientId: 'draft-1' }],
      ['replyToId', { replyToId: 7 }],
      ['moment', { moment: -1 }],
      ['poll.options', poll(['a'])],
      ['poll.options', poll([...'abcde'])],
      ['poll.options.1', poll(['a', 'b'.repeat(41)])],
      ['poll.duration', poll(['a', 'b'], '2h')]
    ]) {
      const { status, body } = await ann.post(`${show.path}/posts`, { text: 'Hi', ...input })
      assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]])
    }
  })

  it('answers a repeated clientId with the first post, even over the limit or once deleted', async () => {
    const { show, ann } = await openShow(server)
    const clientId = randomUUID()
    const first = await show.post(ann, 'Once', { clientId })
    await postAll(show, ann, '123456789')
    const repeat = () => ann.post(`${show.path}/posts`, { text: 'Twice', clientId })

    const repeated = await repeat()
    assert.deepEqual([repeated.status, repeated.body], [200, first])

    await ann.delete(`/posts/${first.id}`)
    const { status, body } = await repeat()
    assert.deepEqual([status, body.id, body.text, body.deleted], [200, first.id, '', true])

    const eleventh = await ann.post(`${show.path}/posts`, { text: 'Deleting refunds nothing' })
    assert.deepEqual(refusalOf(eleventh), [429, 'rate_limited'])
    assert.ok(eleventh.headers['retry-after'] > 0)
  })

  it('quotes a parent until its author deletes it', async () => {
    const { show, ann, bob } = await openShow(server)
    const parent = await show.post(ann, 'Who was that?')
    const reply = await show.post(bob, 'No idea', { replyToId: parent.id })
    const { id, text, moment } = parent
    assert.deepEqual(reply.replyTo, { id, authorHandle: ann.handle, text, moment })
    const { cursor } = await show.read(bob)

    assert.equal((await bob.delete(`/posts/${parent.id}`)).status, 403)
    assert.equal((await ann.delete(`/posts/${parent.id}`)).status, 204)

    const changes = await show.read(bob, { since: cursor })
    assert.deepEqual(changes.removedIds, [parent.id])
    assert.deepEqual([textsOf(changes), changes.items[0].replyTo], [['No idea'], null])
    assert.deepEqual(textsOf(await show.read(ann)), ['No idea'])
    const late = await bob.post(`${show.path}/posts`, { text: 'Oh', replyToId: parent.id })
    assert.deepEqual(refusalOf(late), [404, 'parent_gone'])
  })

  it('refuses a reply across episodes, and anything in an episode that is gone', async () => {
    const { show, ann } = await openShow(server)
    const other = await addEpisode(server.db)
    const post = await show.post(ann, 'Here', { poll: { options: ['a', 'b'], duration: 'open' } })
    const across = await ann.post(`${other.path}/posts`, { text: 'There', replyToId: post.id })
    assert.equal(across.status, 404)

    await server.db.query(`UPDATE episodes SET status = 'removed' WHERE id = $1`, [show.id])
    const nowhere = { id: randomUUID(), poll: { id: randomUUID() } }
    const replies = await Promise.all([
      ...[show.path, `/episodes/${nowhere.id}`, '/episodes/nonsense'].flatMap(path => [
        ann.post(`${path}/posts`, { text: 'Hello?' }),
        ...['posts', 'heatmap', 'highlights'].map(part => ann.get(`${path}/${part}`))
      ]),
      ...[post, nowhere].flatMap(gone => [react(ann, gone), vote(ann, gone, 0)])
    ])
    assert.deepEqual(new Set(replies.map(reply => reply.status)), new Set([404]))
    assert.deepEqual((await ann.get('/me/posts')).body.items, [])
  })

  it('shows a removed post to its author alone, without its words, until it is restored', async () => {
    const { show, ann, bob } = await openShow(server)
    const post = await show.post(ann, 'Too much')
    await show.post(bob, 'Quoting', { replyToId: post.id })
    assert.deepEqual(await inTransaction(removePosts, [post.id]), [post.id])
    assert.deepEqual(await inTransaction(removePosts, [post.id]), [])

    const [own, reply] = (await show.read(ann)).items
    assert.deepEqual([own.status, own.text, reply.replyTo], ['removed', '', null])
    assert.deepEqual(textsOf(await show.read(bob)), ['Quoting'])
    assert.equal((await react(ann, post)).status, 404)
    assert.equal((await readPostsForReview(server.db, [post.id]))[0].text, 'Too much')

    const { cursor } = await show.read(bob)
    await inTransaction(restorePosts, [post.id])
    const changes = await show.read(bob, { since: cursor })
    assert.deepEqual(textsOf(changes), ['Too much', 'Quoting'])
    assert.equal(changes.items[1].replyTo.text, 'Too much')
  })

  it('lists your own posts, newest first, with where they are', async () => {
    const { show, ann, bob } = await openShow(server)
    const posts = await postAll(show, ann, 'abcd')
    await show.post(bob, 'Not mine')
    await ann.delete(`/posts/${posts[2].id}`)

    const { body: first } = await ann.get('/me/posts?limit=2')
    const { body: second } = await ann.get(`/me/posts?limit=2&cursor=${first.next}`)
    assert.deepEqual([textsOf(first), textsOf(second), second.next], [['d', 'b'], ['a'], null])
    assert.match(first.items[0].airDate, /^\d{4}-\d\d-\d\d$/)
  })
})

describe('reacting', () => {
  it('holds one of each emoji for each listener, however often it is sent', async () => {
    const { show, ann, bob } = await openShow(server)
    const post = await show.post(ann, 'Ha')
    await react(ann, post)
    await react(bob, post, 'clap')
    const { body } = await react(bob, post)
    assert.deepEqual(body.reactionCounts, { ...NO_REACTIONS, laugh: 2, clap: 1 })
    assert.deepEqual(body.myReactions, ['laugh', 'clap'])
    assert.deepEqual((await react(bob, post)).body, body)

    const { body: undone } = await unreact(bob, post)
    assert.deepEqual([undone.reactionCounts.laugh, undone.myReactions], [1, ['clap']])
    assert.ok(undone.version > body.version)
    assert.deepEqual((await unreact(bob, post)).body, undone)
    assert.deepEqual((await show.read(ann)).items[0].myReactions, ['laugh'])
    assert.equal((await react(bob, post, 'shrug')).status, 404)
  })

  it('refuses the 121st in a minute, but still takes one back', async () => {
    const { show, ann, bob, cy } = await openShow(server)
    const posts = await Promise.all([ann, bob, cy].map(by => postAll(show, by, '123456789')))
    const taps = posts.flat().flatMap(post => Object.keys(NO_REACTIONS).map(key => [post, key]))
    const replies = await Promise.all(taps.map(tap => react(ann, ...tap)))

    const statuses = replies.map(reply => reply.status)
    assert.deepEqual(statuses.toSorted(), [...Array(120).fill(200), ...Array(15).fill(429)])
    assert.equal((await unreact(ann, ...taps[statuses.indexOf(200)])).status, 200)
  })
})

describe('reading', () => {
  it('pages back and forward without a gap or a repeat', async () => {
    const { show, ann } = await openShow(server)
    const posts = await postAll(show, ann, 'abcde')
    const page = query => show.read(ann, { limit: 2, ...query })
    const shape = each => [each.older !== null, textsOf(each).join(''), each.newer !== null]

    const latest = await page()
    const middle = await page({ before: latest.older })
    const first = await page({ before: middle.older })
    assert.deepEqual(shape(latest), [true, 'de', false])
    assert.deepEqual(shape(middle), [true, 'bc', true])
    assert.deepEqual(shape(first), [false, 'a', true])
    assert.deepEqual(await page({ after: first.newer }), middle)
    assert.deepEqual(await page({ after: middle.newer }), latest)

    const beforeAll = await page({ before: pageCursor(posts[0]) })
    const afterAll = await page({ after: pageCursor(posts[4]) })
    assert.deepEqual(shape(await page({ after: beforeAll.newer })), [false, 'ab', true])
    assert.deepEqual(await page({ before: afterAll.older }), latest)
  })

  it('opens at the first post of a bucket, or the nearest to an empty one, or a given post', async () => {
    const { show, ann } = await openShow(server, { startedAgo: '3 hours' })
    const posts = await postAll(show, ann, ['0', '9', '14', '60', '61'])
    await server.db.query(
      `UPDATE posts SET created_at = $2::timestamptz + text::integer * interval '1 minute'
       WHERE episode_id = $1`,
      [show.id, show.startAt]
    )
    for (const [minute, expected] of [
      [-30, '0'],
      [10, '14'],
      [20, '14'],
      [50, '60'],
      [120, '61']
    ]) {
      const around = new Date(Date.parse(show.startAt) + minute * 60_000).toISOString()
      const { items, anchorId } = await show.read(ann, { around, limit: 3 })
      assert.equal(items.find(post => post.id === anchorId).text, expected)
    }
    const page = await show.read(ann, { aroundPost: posts[2].id, limit: 3 })
    assert.deepEqual([textsOf(page), page.anchorId], [['9', '14', '60'], posts[2].id])
    assert.equal((await ann.get(`${show.path}/posts?aroundPost=${randomUUID()}`)).status, 404)
  })

  it('catches up from a cursor in steps, each post once and as it is now', async () => {
    const { show, ann } = await openShow(server)
    const { cursor } = await show.read(ann)
    const posts = await postAll(show, ann, 'abc')
    await react(ann, posts[0])

    const first = await show.read(ann, { since: cursor, limit: 2 })
    const rest = await show.read(ann, { since: first.cursor, limit: 2 })
    assert.deepEqual([textsOf(first), first.more], [['b', 'c'], true])
    assert.deepEqual([textsOf(rest), rest.more], [['a'], false])
    assert.deepEqual(rest.items[0].myReactions, ['laugh'])
    assert.deepEqual(await show.read(ann, { since: rest.cursor }), { ...rest, items: [] })
  })

  it('names a malformed cursor, time or moment', async () => {
    const { show, ann } = await openShow(server)
    for (const [field, query] of [
      ['since', 'since=abc'],
      ['since', 'since=5'],
      ['before', 'before=-1'],
      ['after', 'after=%00'],
      ['around', 'around=yesterday'],
      ['around', 'around=2026-02-30T00:00:00Z'],
      ['aroundPost', 'aroundPost=1'],
      ['fromMoment', 'fromMoment=1.5'],
      ['cursor', 'fromMoment=0&cursor=abc'],
      ['cursor', 'cursor=1'],
      ['limit', 'limit=201'],
      ['query', 'before=1&since=0']
    ]) {
      const { status, body } = await ann.get(`${show.path}/posts?${query}`)
      assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]], query)
    }
    for (const far of [{ after: 9e15 }, { toMoment: 9e15 }, { around: '0000-01-01T00:00:00Z' }]) {
      assert.deepEqual((await show.read(ann, far)).items, [])
    }
  })
})

describe('moments', () => {
  it('gives a live post the second it was posted, and one after the show none', async () => {
    const { show, ann } = await openShow(server)
    const live = await show.post(ann, 'Now')
    const second = Math.floor((Date.parse(live.createdAt) - Date.parse(show.startAt)) / 1000)
    assert.deepEqual([live.moment, live.listenedLater], [second, false])

    const past = await addEpisode(server.db, { startedAgo: '1 day' })
    assert.equal((await past.post(ann, 'Afterwards')).moment, null)
    const late = await past.post(ann, 'Wrong clock', { moment: 9e15 })
    assert.deepEqual([late.moment, late.listenedLater], [7200, true])
  })

  it('lists a stretch of the show by moment, onward or back', async () => {
    const { show, ann } = await openShow(server, { startedAgo: '1 day' })
    for (const [text, moment] of Object.entries({ d: 751, b: 750, a: 749, c: 750, e: 752 })) {
      await show.post(ann, text, { moment })
    }
    await show.post(ann, 'No moment')

    for (const [range, pages] of [
      [{ fromMoment: 750, toMoment: 751 }, ['bc', 'd']],
      [{ fromMoment: 750 }, ['bc', 'de']],
      [{ toMoment: 751 }, ['cd', 'ab']]
    ]) {
      const first = await show.read(ann, { ...range, limit: 2 })
      const second = await show.read(ann, { ...range, limit: 2, cursor: first.next })
      assert.deepEqual([textsOf(first).join(''), textsOf(second).join('')], pages)
      assert.equal(second.next, null)
    }
  })

  it('moves live posts with a corrected start, and leaves a late listener’s where it was', async () => {
    const { show, ann } = await openShow(server)
    const live = await show.post(ann, 'Live')
    await show.post(ann, 'From a tunnel', { moment: 100, listenedLater: false })
    await show.post(ann, 'Along', { moment: 100, listenedLater: true })

    async function momentsAfterMoving(interval) {
      await server.db.query('UPDATE episodes SET start_at = start_at + $2 WHERE id = $1', [
        show.id,
        interval
      ])
      await inTransaction(episodeCorrected, show.id)
      return (await show.read(ann)).items.map(post => post.moment)
    }
    assert.deepEqual(await momentsAfterMoving('-1 hour'), [live.moment + 3600, 3700, 100])
    assert.deepEqual(await momentsAfterMoving('25 hours'), [null, null, 100])
    assert.deepEqual(await momentsAfterMoving('-24 hours'), [live.moment, 100, 100])
  })
})

describe('polls', () => {
  const ask = (show, author, duration) =>
    show.post(author, 'Which?', { poll: { options: ['Tea', 'NULL', '"{a,b}"'], duration } })
  const pollSeenBy = async (show, viewer) => (await show.read(viewer)).items[0].poll
  const moveClose = (post, interval) =>
    server.db.query('UPDATE polls SET closes_at = now() + $2 WHERE id = $1', [
      post.poll.id,
      interval
    ])

  it('shows results after your one vote, which cannot be changed', async () => {
    const { show, ann, bob } = await openShow(server)
    const post = await ask(show, ann, '24h')
    assert.deepEqual(post.poll.options, ['Tea', 'NULL', '"{a,b}"'])
    assert.equal(Date.parse(post.poll.closesAt) - Date.parse(post.createdAt), 24 * 3_600_000)
    assert.deepEqual(refusalOf(await vote(bob, post, 3)), [400, 'invalid'])

    const { body } = await vote(bob, post, 0)
    assert.deepEqual([body.counts, body.myVote], [[1, 0, 0], 0])
    const again = await vote(bob, post, 1)
    assert.deepEqual([...refusalOf(again), again.body.existing], [409, 'already_voted', body])
    assert.deepEqual(await pollSeenBy(show, bob), body)
    assert.deepEqual(await pollSeenBy(show, ann), { ...body, counts: null, myVote: null })
  })

  it('takes a vote before closesAt and none from then on, without waiting for the job', async () => {
    const { show, ann, bob } = await openShow(server)
    const post = await ask(show, ann, '1h')
    await moveClose(post, '1 minute')
    assert.equal((await vote(ann, post, 2)).status, 200)

    await moveClose(post, '0')
    assert.deepEqual(refusalOf(await vote(bob, post, 0)), [409, 'poll_closed'])
    const { closed, counts, myVote } = await pollSeenBy(show, bob)
    assert.deepEqual([closed, counts, myVote], [true, [0, 0, 1], null])
  })

  it('puts a timed poll’s closing in the feed when its hour is up', async () => {
    const { show, ann, bob } = await openShow(server)
    const [hourly, deleted] = [await ask(show, ann, '1h'), await ask(show, ann, '1h')]
    await ask(show, ann, '24h')
    await ann.delete(`/posts/${deleted.id}`)
    const { cursor } = await show.read(bob)

    await server.runJobs({ ahead: '61 minutes' })
    const { items } = await show.read(bob, { since: cursor })
    assert.deepEqual(
      items.map(({ id, poll }) => [id, poll.closed]),
      [[hourly.id, true]]
    )
  })

  it('lets only its author close an open poll', async () => {
    const { show, ann, bob } = await openShow(server)
    const post = await ask(show, ann, 'open')
    const close = listener => listener.post(`/polls/${post.poll.id}/close`)
    assert.deepEqual(refusalOf(await close(bob)), [403, 'forbidden'])

    const { body } = await close(ann)
    assert.deepEqual([body.closesAt, body.closed, body.counts], [null, true, [0, 0, 0]])
    assert.deepEqual((await close(ann)).body, body)
    assert.deepEqual(refusalOf(await vote(bob, post, 0)), [409, 'poll_closed'])
  })
})
