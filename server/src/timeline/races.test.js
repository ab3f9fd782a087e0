import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, it } from 'node:test'

import { EMOJI_KEYS, NO_REACTIONS } from '@dialglow/rules/posts'
import { countBy, range, sum, sumBy, uniq } from 'es-toolkit'

import { startServer } from '../../../test/support/server.js'
import { startServerProcess } from '../../../test/support/serverProcess.js'
import {
  addEpisode,
  openShow,
  react,
  unreact,
  vote,
  withPoll
} from '../../../test/support/timeline.js'
import { createSharedCommits } from './write/sharedCommit.js'

let server, second
before(async () => {
  server = await startServer()
  second = await startServerProcess(server)
})
after(async () => {
  await second.close()
  await server.close()
})

const onEither = (listener, turn) => (turn % 2 ? listener.at(second.url) : listener)
const statusesOf = async requests => countBy(await Promise.all(requests), reply => reply.status)

it('lets 10 of 30 posts at once through, whatever the episode or process', async () => {
  const ann = await server.listener()
  const shows = await Promise.all(range(3).map(() => addEpisode(server.db)))
  const posting = range(30).map(turn =>
    onEither(ann, turn).post(`${shows[turn % 3].path}/posts`, { text: `No. ${turn}` })
  )
  assert.deepEqual(await statusesOf(posting), { 201: 10, 429: 20 })
  assert.equal((await ann.get('/me/posts')).body.items.length, 10)
})

it('makes one post of a draft that is sent 20 times at once', async () => {
  const { show, ann } = await openShow(server)
  const draft = { text: 'Once', clientId: randomUUID() }
  const posting = range(20).map(turn => onEither(ann, turn).post(`${show.path}/posts`, draft))

  assert.deepEqual(await statusesOf(posting), { 200: 19, 201: 1 })
  assert.deepEqual(
    uniq((await Promise.all(posting)).map(reply => reply.body.id)),
    (await show.read(ann)).items.map(post => post.id)
  )
})

it('ends a storm of taps with counts equal to the rows', async () => {
  const { show, ann } = await openShow(server)
  const post = await show.post(ann, 'Ha')
  const taps = (await server.listeners(10)).flatMap((listener, place) =>
    range(place, place + 30).map(turn =>
      (turn % 3 ? react : unreact)(onEither(listener, turn), post, EMOJI_KEYS[turn % 5])
    )
  )
  assert.deepEqual(await statusesOf(taps), { 200: 300 })

  const rows = await server.db.rows('SELECT emoji_key FROM reactions WHERE post_id = $1', [post.id])
  const [{ reactionCounts }] = (await show.read(ann)).items
  assert.deepEqual(reactionCounts, { ...NO_REACTIONS, ...countBy(rows, row => row.emojiKey) })
  assert.equal(
    sumBy((await show.heatmap(ann)).buckets, bucket => bucket.count),
    rows.length
  )
})

it('counts one vote of someone who votes for every option at once', async () => {
  const { show, ann, bob } = await openShow(server)
  const post = await show.post(ann, 'Which?', withPoll())
  const voting = range(6).map(turn => vote(onEither(bob, turn), post, turn % 3))
  assert.deepEqual(await statusesOf(voting), { 200: 1, 409: 5 })

  const [{ poll }] = (await show.read(bob)).items
  assert.deepEqual([sum(poll.counts), poll.counts[poll.myVote]], [1, 1])
})

it('never lets a reader of the feed skip a post while two processes write', async () => {
  const { show, ann } = await openShow(server)
  let { cursor } = await show.read(ann)
  const writing = Promise.all(
    (await server.listeners(8)).map(async (author, turn) => {
      for (const text of 'abcdef') await show.post(onEither(author, turn), text)
    })
  )
  let written = false
  writing.finally(() => (written = true))

  const followed = []
  for (let last = false; !last;) {
    last = written
    const changes = await show.read(ann, { since: cursor })
    followed.push(...changes.items)
    cursor = changes.cursor
  }
  assert.equal(followed.length, 48)
  assert.deepEqual(followed, (await show.read(ann)).items)
})

it('commits 1,000 reactions or votes in a handful of statements', async () => {
  const { show, ann } = await openShow(server)
  const post = await show.post(ann, 'Which?', withPoll())
  const crowd = await server.listeners(1000)

  let statements = 0
  const counting = tx => new Proxy(tx, { get: (_, method) => ++statements && tx[method] })
  const commits = createSharedCommits({
    ...server.db,
    transaction: work => server.db.transaction(tx => work(counting(tx)))
  })

  for (const write of [
    userId => commits.react({ postId: post.id, userId, emojiKey: 'wow', wanted: true }),
    userId => commits.vote({ pollId: post.poll.id, userId, optionIndex: 1 })
  ]) {
    statements = 0
    await Promise.all(crowd.map(({ id }) => write(id)))
    assert.ok(statements <= 10, `${statements} statements`)
  }
  const [{ reactionCounts, poll }] = (await show.read(crowd[0])).items
  assert.deepEqual([reactionCounts.wow, poll.counts], [1000, [0, 1000, 0]])
})

it('refuses a waiting write whose author was suspended or deleted, and no other', async () => {
  const { show, ann, bob, cy } = await openShow(server)
  await server.db.query(`UPDATE users SET status = 'suspended' WHERE id = $1`, [bob.id])
  await server.db.query(`UPDATE users SET status = 'deleted' WHERE id = $1`, [cy.id])

  const outcomes = await Promise.allSettled(
    [ann, bob, cy].map(({ id }) =>
      server.app.sharedCommits.post({ episodeId: show.id, userId: id, input: { text: 'Hi' } })
    )
  )
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value?.created ?? reason.status),
    [true, 403, 401]
  )
})
