import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'

import { NO_REACTIONS } from '@dialglow/rules/posts'
import { omit, range } from 'es-toolkit'

import { startServer } from '../../../test/support/server.js'
import { startServerProcess } from '../../../test/support/serverProcess.js'
import { openSocket, tuneIn } from '../../../test/support/socket.js'
import { addEpisode, openShow, react, unreact } from '../../../test/support/timeline.js'
import { startSession } from '../accounts/sessions.js'
import { setEpisodeStatus } from '../episodes/index.js'
import { removePosts, restorePosts } from '../timeline/index.js'
import { wakeAccount } from './wake.js'

// Writes go to `server`. Unless a test says otherwise, its sockets are on the other process.
let server, second
before(async () => {
  server = await startServer()
  second = await startServerProcess(server)
})
after(async () => {
  await second.close()
  await server.close()
})

const inTransaction = (work, ...args) => server.db.transaction(tx => work(tx, ...args))

describe('a room', () => {
  it('hears its own episode’s posts and reactions, with a cursor to go on from', async () => {
    const { show, ann, bob } = await openShow(server)
    const radio = await tuneIn(second, bob, show)
    await (await addEpisode(server.db)).post(ann, 'Elsewhere')
    const post = await show.post(ann, 'Evening', { clientId: randomUUID() })
    await radio.until('post:new')
    assert.deepEqual(radio.itemsOf('post:new'), [omit(post, ['myReactions'])])

    const { version } = (await react(ann, post)).body
    const { episodeId, items, cursor } = await radio.until('reaction:update')
    const reactionCounts = { ...NO_REACTIONS, laugh: 1 }
    assert.deepEqual([episodeId, items], [show.id, [{ postId: post.id, version, reactionCounts }]])
    assert.deepEqual((await show.read(bob, { since: cursor })).items, [])
  })

  it('hears of a removal and a restoring, and the author that it was theirs', async () => {
    const { show, ann, bob } = await openShow(server)
    const post = await show.post(ann, 'Too much')
    const reply = await show.post(bob, 'Quoting', { replyToId: post.id })
    const [author, other] = await Promise.all([ann, bob].map(each => tuneIn(second, each, show)))

    await inTransaction(removePosts, [post.id])
    const own = await author.untilItem('post:update', ({ id }) => id === post.id)
    assert.deepEqual([own.status, own.text], ['removed', ''])
    assert.equal((await other.untilItem('post:removed')).postId, post.id)
    assert.deepEqual(
      other.itemsOf('post:update').map(({ id, replyTo }) => [id, replyTo]),
      [[reply.id, null]]
    )

    await inTransaction(restorePosts, [post.id])
    await other.untilItem('post:update', ({ replyTo }) => replyTo?.text === 'Too much')
    await author.untilItem('post:update', ({ text }) => text === 'Too much')
    assert.deepEqual(author.itemsOf('post:removed'), [])

    await ann.delete(`/posts/${post.id}`)
    assert.equal((await author.untilItem('post:removed')).postId, post.id)
  })

  it('hears the dial move, and how many listen on all processes', async () => {
    const { show, ann, bob } = await openShow(server)
    const radio = await tuneIn(second, ann, show)
    await tuneIn(second, ann, show)
    const other = await tuneIn(server, bob, show)
    await radio.until('episode:stats', ({ listeners }) => listeners === 2)

    const post = await show.post(ann, 'Ha')
    await react(bob, post, 'clap')
    const [{ index }] = (await show.heatmap(ann)).buckets
    assert.deepEqual(await radio.untilItem('episode:stats'), { index, count: 1, emojiKey: 'clap' })
    await unreact(bob, post, 'clap')
    await radio.untilItem('episode:stats', ({ count }) => count === 0)

    radio.heard.length = 0
    assert.deepEqual(await other.leave(show.id), {})
    await radio.until('episode:stats', ({ listeners }) => listeners === 1)
  })

  it('hears that its episode was corrected or removed', async () => {
    const { show, ann } = await openShow(server)
    const operator = await server.listener({ role: 'operator' })
    const radio = await tuneIn(second, ann, show)

    await operator.patch(show.path, { title: 'The last one' })
    assert.equal((await radio.untilItem('episode:update')).title, 'The last one')
    await operator.patch(`/programs/${show.programId}`, { name: 'Goat Hour', allowSimilar: true })
    await radio.untilItem('episode:update', ({ programName }) => programName === 'Goat Hour')
    await inTransaction(setEpisodeStatus, show.id, 'removed')
    await radio.untilItem('episode:update', ({ status }) => status === 'removed')
    assert.equal((await radio.join(show.id)).error.code, 'not_found')
  })

  it('gives each of a crowd every post once, and no cursor while counts are held back', async () => {
    const { show, ann, bob, cy } = await openShow(server)
    const crowd = []
    while (crowd.length < 1100) {
      crowd.push(...(await Promise.all(range(100).map(() => tuneIn(second, cy, show)))))
    }
    const reacted = []
    for (const text of 'abcdefgh') {
      reacted.push((await react(bob, await show.post(ann, text))).body.version)
    }

    for (const radio of crowd) {
      await radio.until('reaction:update', ({ cursor }) => Number(cursor) === reacted.at(-1))
      assert.equal(
        radio
          .itemsOf('post:new')
          .map(post => post.text)
          .join(''),
        'abcdefgh'
      )

      const counted = []
      for (const [event, { items, cursor }] of radio.heard) {
        if (event === 'reaction:update') counted.push(...items.map(item => item.version))
        if (cursor)
          assert.deepEqual(
            counted,
            reacted.filter(version => version <= cursor)
          )
      }
    }
    for (const radio of crowd) radio.socket.close()
  })
})

describe('a socket', () => {
  it('is refused without a session, or before the guidelines and a handle', async () => {
    const newcomer = await server.listener({ onboarded: false })
    for (const token of [undefined, 'wrong', '\0', { $ne: '' }]) {
      await assert.rejects(openSocket(second.url, token), { data: { code: 'unauthorized' } })
    }
    await assert.rejects(openSocket(second.url, newcomer.token), {
      data: { code: 'onboarding_required' }
    })
  })

  it('is told what it cannot join, and may be in eight rooms', async () => {
    const radio = await openSocket(second.url, (await server.listener()).token)
    radio.socket.emit('episode:join')
    radio.socket.emit('episode:join', null, 'no callback')
    for (const episodeId of [randomUUID(), 'nonsense', undefined, [1]]) {
      assert.equal((await radio.join(episodeId)).error.code, 'not_found')
    }

    const shows = await Promise.all(range(9).map(() => addEpisode(server.db)))
    const replies = await Promise.all(shows.map(show => radio.join(show.id)))
    assert.deepEqual(replies.slice(0, 8), Array(8).fill({}))
    assert.equal(replies[8].error.code, 'too_many_rooms')
    await radio.leave(shows[0].id)
    assert.deepEqual(await radio.join(shows[8].id), {})
  })

  it('hears nothing of a room that it left while it was still joining', async () => {
    const { show, ann, bob } = await openShow(server)
    const passed = await addEpisode(server.db)
    const radio = await tuneIn(second, bob, show)
    await Promise.all([radio.join(passed.id), radio.leave(passed.id)])

    await passed.post(ann, 'Left behind')
    await show.post(ann, 'Here')
    await radio.until('post:new', ({ episodeId }) => episodeId === show.id)
    assert.doesNotMatch(JSON.stringify(radio.heard), new RegExp(passed.id))
  })

  it('gets its own listener’s notifications and changes of account', async () => {
    const { show, ann, bob } = await openShow(server)
    const [radio, other] = await Promise.all(
      [ann, bob].map(({ token }) => openSocket(second.url, token))
    )
    const post = await show.post(ann, 'Anyone?')
    const reply = await show.post(bob, 'Me', { replyToId: post.id })
    await server.runJobs()
    const { type, postId } = await radio.until('notification:new')
    assert.deepEqual([type, postId], ['reply', reply.id])

    await server.db.query(
      `UPDATE users SET status = 'suspended', suspension_reason = 'Spam' WHERE id = $1`,
      [ann.id]
    )
    await wakeAccount(server.db, ann.id)
    const standing = { status: 'suspended', role: 'listener', view: 0, suspensionReason: 'Spam' }
    assert.deepEqual(await radio.until('account:changed'), standing)
    assert.deepEqual(await radio.join(show.id), {})
    assert.deepEqual(other.heard, [])
  })

  it('is closed on every process when its session is signed out or expires', async () => {
    const { show, ann, bob } = await openShow(server)
    const radios = await Promise.all(
      [server, second].flatMap(host => [ann, bob].map(listener => tuneIn(host, listener, show)))
    )
    const otherDevice = await tuneIn(second, { token: await startSession(server.db, ann.id) }, show)

    await ann.delete('/auth/session')
    await server.db.query(
      `UPDATE sessions SET last_used_at = now() - interval '90 days' WHERE user_id = $1`,
      [bob.id]
    )
    for (const radio of radios) assert.equal(await radio.closed, 'io server disconnect')
    assert.deepEqual(await otherDevice.join(show.id), {})
  })
})

describe('a process', () => {
  it('makes up for the wake-ups that it lost with its connection, and listens again', async () => {
    const { show, ann, bob, cy } = await openShow(server)
    const [radio, signedOut] = await Promise.all([bob, cy].map(each => tuneIn(second, each, show)))
    await radio.until('episode:stats', ({ listeners }) => listeners === 2)

    // Changes that wake nobody, as if their wake-ups had fallen in the gap.
    await server.db.query(
      `WITH ended AS (DELETE FROM sessions WHERE user_id = $1),
         changed AS (UPDATE users SET view = 1 WHERE id = $2),
         advanced AS (UPDATE episodes SET version = 1 WHERE id = $3)
       INSERT INTO posts (episode_id, program_id, author_id, seq, version, text)
       VALUES ($3, $4, $2, 1, 1, 'In the gap')`,
      [cy.id, bob.id, show.id, show.programId]
    )
    await server.db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'dialglow wake-ups'`
    )

    assert.equal((await radio.untilItem('post:new')).text, 'In the gap')
    assert.equal((await radio.until('account:changed')).view, 1)
    await signedOut.closed
    await show.post(ann, 'After it')
    await radio.untilItem('post:new', ({ text }) => text === 'After it')
  })

  it('lets its sockets go when it stops, in a way that makes them come back', async () => {
    const { show, ann } = await openShow(server)
    const stopping = await startServerProcess(server)
    const radio = await tuneIn(stopping, ann, show)
    assert.equal(await stopping.close(), 0)
    assert.equal(await radio.closed, 'transport close')
  })
})
