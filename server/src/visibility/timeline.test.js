import assert from 'node:assert/strict'
import { after, before, it } from 'node:test'

import { startServer } from '../../../test/support/server.js'
import { tuneIn } from '../../../test/support/socket.js'
import {
  addEpisode,
  openShow,
  react,
  textsOf,
  unreact,
  vote,
  withPoll
} from '../../../test/support/timeline.js'
import { removePosts, restorePosts } from '../timeline/index.js'

let server
before(async () => (server = await startServer()))
after(() => server.close())

const readEveryWay = (show, viewer) =>
  Promise.all([
    ...[
      {},
      { after: 0 },
      { before: 1e6 },
      { around: show.startAt },
      { since: 0 },
      { fromMoment: 0 },
      { toMoment: 7200 }
    ].map(query => show.read(viewer, query)),
    show.highlights(viewer),
    viewer.get('/me/posts').then(reply => reply.body)
  ])

const hear = (radio, words) => radio.untilItem('post:new', ({ text }) => text === words)

async function report(reporter, targetType, targetId) {
  const { status } = await reporter.post('/reports', { targetType, targetId, reason: 'spam' })
  assert.equal(status, 201)
}

const PARTINGS = {
  'you block them': (ann, bob) => ann.put(`/me/blocks/${bob.id}`),
  'they block you': (ann, bob) => bob.put(`/me/blocks/${ann.id}`),
  'you report them': (ann, bob) => report(ann, 'user', bob.id)
}

for (const [parting, part] of Object.entries(PARTINGS)) {
  it(`brings nothing of someone by any path once ${parting}, and all of everyone else`, async () => {
    const { show, ann, bob, cy } = await openShow(server)
    const old = await show.post(bob, 'Secret poll', withPoll())
    const doomed = await show.post(bob, 'Secret, soon deleted')
    await show.post(cy, 'Old quote', { replyToId: old.id })
    await Promise.all([vote(ann, old, 0), react(ann, old), react(cy, old)])
    const [radio, bystander] = await Promise.all([ann, cy].map(each => tuneIn(server, each, show)))

    await part(ann, bob)
    const fresh = await show.post(bob, 'Secret news')
    const quote = await show.post(cy, 'New quote', { replyToId: fresh.id })
    await Promise.all([react(cy, fresh), react(cy, quote), vote(cy, old, 1)])
    await bob.post(`/polls/${old.poll.id}/close`)
    await bob.delete(`/posts/${doomed.id}`)
    await bystander.until('post:removed')
    await show.post(cy, 'Last word')
    await hear(radio, 'Last word')

    const reads = await readEveryWay(show, ann)
    const traces = new RegExp(['Secret', bob.id, bob.handle, old.id, doomed.id, fresh.id].join('|'))
    assert.doesNotMatch(JSON.stringify([reads, radio.heard]), traces)
    assert.deepEqual(textsOf(reads[0]), ['Old quote', 'New quote', 'Last word'])
    assert.equal(reads[0].view, (await radio.until('account:changed')).view)
    assert.equal((await hear(radio, 'New quote')).replyTo, null)
    assert.equal((await radio.untilItem('reaction:update')).postId, quote.id)
    assert.equal((await hear(bystander, 'New quote')).replyTo.text, 'Secret news')

    const [highlight] = await show.highlights(ann)
    assert.deepEqual([highlight.count, highlight.post.text], [1, 'New quote'])
    assert.deepEqual(await show.heatmap(ann), await show.heatmap(cy))

    for (const { status } of await Promise.all([
      react(ann, fresh),
      unreact(ann, old),
      vote(ann, old, 1),
      ann.post(`/polls/${old.poll.id}/close`),
      ann.post(`${show.path}/posts`, { text: 'Hello?', replyToId: fresh.id }),
      ann.get(`${show.path}/posts?aroundPost=${fresh.id}`),
      ann.delete(`/posts/${fresh.id}`)
    ])) {
      assert.equal(status, 404)
    }
  })
}

it('hides a reported post from its reporter, and not its author’s others', async () => {
  const { show, ann, bob } = await openShow(server)
  const post = await show.post(bob, 'Secret')
  const radio = await tuneIn(server, ann, show)
  await report(ann, 'post', post.id)

  await react(bob, post)
  await show.post(bob, 'As I said', { replyToId: post.id })
  await hear(radio, 'As I said')
  const received = JSON.stringify([await readEveryWay(show, ann), radio.heard])
  assert.doesNotMatch(received, new RegExp(`Secret|${post.id}`))
})

it('falls silent for someone in the room who reports the program', async () => {
  const { show, ann, bob } = await openShow(server)
  const elsewhere = await addEpisode(server.db)
  const [radio, bystander] = await Promise.all([ann, bob].map(each => tuneIn(server, each, show)))
  await radio.join(elsewhere.id)
  await report(ann, 'program', show.programId)

  await show.post(bob, 'Secret')
  await hear(bystander, 'Secret')
  await elsewhere.post(bob, 'Elsewhere')
  await hear(radio, 'Elsewhere')
  assert.equal(radio.itemsOf('post:new').length, 1)
})

it('hides a deleted account’s posts before they are erased', async () => {
  const { show, ann, bob } = await openShow(server)
  const post = await show.post(bob, 'Secret')
  await react(ann, post)
  await show.post(ann, 'Quoting', { replyToId: post.id })
  await server.db.query(`UPDATE users SET status = 'deleted' WHERE id = $1`, [bob.id])

  assert.doesNotMatch(JSON.stringify(await readEveryWay(show, ann)), new RegExp(`Secret|${bob.id}`))
  assert.deepEqual(await show.highlights(ann), [])
})

it('keeps an open poll’s counts from all but its voters, by REST and socket', async () => {
  const { show, ann, bob, cy } = await openShow(server)
  const [author, voter] = await Promise.all([ann, bob].map(each => tuneIn(server, each, show)))
  const draft = { clientId: crypto.randomUUID(), ...withPoll() }
  const post = await show.post(ann, 'Which?', draft)

  await vote(bob, post, 0)
  const laterDevice = await tuneIn(server, bob, show)
  await vote(cy, post, 2)
  for (const radio of [voter, laterDevice]) {
    await radio.untilItem('poll:update', ({ counts }) => String(counts) === '1,0,1')
  }
  await server.db.transaction(tx => removePosts(tx, [post.id]))
  await server.db.transaction(tx => restorePosts(tx, [post.id]))
  await author.untilItem('post:update', ({ poll }) => poll)

  const received = JSON.stringify([
    await readEveryWay(show, ann),
    await ann.post(`${show.path}/posts`, { text: 'Which?', ...draft }),
    await react(ann, post),
    await vote(ann, post, 3),
    await show.highlights(ann),
    author.heard
  ])
  assert.match(received, /"counts":null/)
  assert.doesNotMatch(received, /"counts":\[|poll:update/)
  assert.doesNotMatch(JSON.stringify(voter.heard), /myVote|myReactions/)

  const { version } = (await ann.post(`/polls/${post.poll.id}/close`)).body
  const result = { postId: post.id, version, closed: true, counts: [1, 0, 1] }
  assert.deepEqual(await author.untilItem('poll:update'), result)
})
