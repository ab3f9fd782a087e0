import assert from 'node:assert/strict'
import { after, before, describe, it } from 'node:test'

import { pick } from 'es-toolkit'

import { notificationsOf, typesOf } from '../../../test/support/notifications.js'
import { startServer } from '../../../test/support/server.js'
import { openSocket } from '../../../test/support/socket.js'
import { addEpisode, react, unreact } from '../../../test/support/timeline.js'
import { removePosts } from '../timeline/index.js'
import { notifyFollowers } from './index.js'

let server
before(async () => (server = await startServer()))
after(() => server.close())

// An episode with one post, by Ann, and a follower who came after it.
async function room() {
  const [ann, ben, cal, fan] = await server.listeners(4)
  const episode = await addEpisode(server.db)
  const post = await episode.post(ann, 'He kept the goat')
  await fan.put(`/programs/${episode.programId}/follow`)
  const reply = (author, text = 'Of course he did') =>
    episode.post(author, text, { replyToId: post.id })
  return { ann, ben, cal, fan, episode, post, reply }
}

async function assertTold(listener, expected) {
  await server.runJobs()
  const told = await notificationsOf(listener)
  assert.deepEqual(
    told.map((one, index) => pick(one, Object.keys(expected[index] ?? one))),
    expected
  )
  return told
}

const rowVersionOf = async ({ id }) =>
  (
    await server.db.row('SELECT xmin::text || xmax AS version FROM notifications WHERE id = $1', [
      id
    ])
  ).version

describe('grouping', () => {
  let crowd
  before(async () => (crowd = await server.listeners(500)))

  it('makes one notification of 500 reactions to a post', async () => {
    const { ann, post } = await room()
    await Promise.all(crowd.slice(0, 250).map(fan => react(fan, post)))
    await server.runJobs()
    await Promise.all(crowd.slice(250).map(fan => react(fan, post, 'heart')))
    await assertTold(ann, [
      { type: 'reaction', postId: post.id, peopleCount: 500, emojiKey: 'heart' }
    ])
  })

  it('makes one notification of 500 posts in an episode, and writes it once', async () => {
    const { ben, fan, episode } = await room()
    const first = await episode.post(ben, 'Here we go')
    const [told] = await assertTold(fan, [{ type: 'program_posts', postId: first.id, count: 1 }])
    const written = await rowVersionOf(told)

    await Promise.all(crowd.map(author => episode.post(author, 'Goat!')))
    const waiting = await server.db.row(
      `SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = ANY($1)`,
      [['digest_episodes', 'tell_followers']]
    )
    assert.equal(waiting.count, 1)
    await assertTold(fan, [{ id: told.id, postId: first.id, count: 20, countCapped: true }])
    assert.equal(await rowVersionOf(told), written)
  })

  it('tells 501 followers once of a show on air, but for who just added it', async () => {
    const { ann, fan, episode } = await room()
    await server.db.query(
      'INSERT INTO follows (program_id, user_id) SELECT $1, unnest($2::uuid[])',
      [episode.programId, crowd.map(({ id }) => id)]
    )
    await server.db.query('UPDATE episodes SET created_by = $2 WHERE id = $1', [episode.id, ann.id])
    await ann.put(`/programs/${episode.programId}/follow`)
    const announce = () => notifyFollowers(server.db, { episodeId: episode.id, type: 'on_air' })
    await announce()
    await assertTold(fan, [{ type: 'on_air', episodeId: episode.id, postId: null }])
    await fan.post('/notifications/read')
    await announce()
    await server.runJobs()
    const rows = await server.db.row(
      `SELECT count(*), count(read_at) read FROM notifications WHERE type = 'on_air'`
    )
    assert.deepEqual(rows, { count: 501, read: 1 })
  })

  it('works off a long backlog in steps, and misses nobody', async () => {
    const { ann, ben, episode, post, reply } = await room()
    await reply(ben)
    await server.db.query('UPDATE episodes SET version = version + 4000 WHERE id = $1', [
      episode.id
    ])
    await react(ben, post)
    await server.runJob('digest_episodes')
    assert.deepEqual(await typesOf(ann), ['reply'])
    await assertTold(ann, [{ type: 'reaction' }, { type: 'reply' }])
  })

  it('starts a group again from the first post after it was read, without a second alert', async () => {
    const { ben, fan, episode } = await room()
    await episode.post(ben, 'One')
    const [{ id }] = await assertTold(fan, [{ count: 1, quiet: false }])
    await episode.post(ben, 'Two')
    await fan.post('/notifications/read', { ids: [id] })
    const third = await episode.post(ben, 'Three')
    await assertTold(fan, [{ id, postId: third.id, count: 1, readAt: null, quiet: true }])
  })
})

describe('who is told', () => {
  it('is nobody of their own posts, replies and reactions, or of a reaction taken back', async () => {
    const { ann, ben, episode, post, reply } = await room()
    await ann.put(`/programs/${episode.programId}/follow`)
    await reply(ann)
    await react(ann, post)
    await assertTold(ann, [])
    await react(ben, post)
    await assertTold(ann, [{ handles: [ben.handle], count: 1 }])
    await unreact(ben, post)
    await assertTold(ann, [])
  })

  it('is nobody who has switched that kind off', async () => {
    const { ann, ben, fan, post, reply } = await room()
    await ann.patch('/me/notification-settings', { reactions: false })
    await fan.patch('/me/notification-settings', { programPosts: false })
    await react(ben, post)
    await reply(ben)
    await assertTold(ann, [{ type: 'reply' }])
    await assertTold(fan, [])
  })

  it('is nobody of a blocked person, in old or new notifications, names or counts', async () => {
    const { ann, ben, cal, fan, episode, post, reply } = await room()
    await reply(ben)
    for (const one of [cal, ben]) await react(one, post)
    await assertTold(ann, [{ handles: [ben.handle, cal.handle] }, { type: 'reply' }])

    await ann.put(`/me/blocks/${ben.id}`)
    await ben.put(`/me/blocks/${fan.id}`)
    await assertTold(ann, [{ handles: [cal.handle], peopleCount: 1, count: 1 }])
    const socket = await openSocket(server.url, fan.token)
    await episode.post(ben, 'Still here')
    await assertTold(fan, [])
    const kept = await episode.post(cal, 'Me too')
    await assertTold(fan, [{ handles: [cal.handle], count: 1, postId: kept.id }])
    assert.ok(!JSON.stringify(socket.heard).includes(ben.handle))
  })

  const WAYS_TO_VANISH = {
    'was reported': ({ ann }, { id }) =>
      ann.post('/reports', { targetType: 'post', targetId: id, reason: 'spam' }),
    'was removed': (_, { id }) => server.db.transaction(tx => removePosts(tx, [id])),
    'was deleted': ({ ben }, { id }) => ben.delete(`/posts/${id}`),
    'is by a deleted account': ({ ben }) => ben.delete('/me'),
    'is in a reported program': ({ ann }, { programId }) =>
      ann.post('/reports', { targetType: 'program', targetId: programId, reason: 'spam' })
  }
  for (const [way, vanish] of Object.entries(WAYS_TO_VANISH)) {
    it(`is nobody, any longer, of a reply that ${way}`, async () => {
      const people = await room()
      await people.ann.put(`/programs/${people.episode.programId}/follow`)
      const reply = await people.reply(people.ben)
      await assertTold(people.ann, [{ type: 'program_posts' }, { type: 'reply' }])
      await vanish(people, reply)
      assert.deepEqual(await typesOf(people.ann), [])
    })
  }
})

describe('the list', () => {
  it('reads past a page on which everything is hidden', async () => {
    const { ann, ben, cal, reply } = await room()
    for (const author of [cal, ben, ben]) await reply(author)
    await server.runJobs()
    await ann.put(`/me/blocks/${ben.id}`)
    const { items, next } = (await ann.get('/notifications?limit=1')).body
    assert.deepEqual([items[0].handles, next], [[cal.handle], null])
  })

  it('keeps a notification for 90 days, and an old one does not come back', async () => {
    const { ann, ben, post, reply } = await room()
    await reply(ben)
    await react(ben, post)
    await server.runJobs()
    await server.db.query(
      `UPDATE notifications SET created_at = now() - make_interval(days => CASE type WHEN 'reply' THEN 89 ELSE 91 END)
       WHERE user_id = $1`,
      [ann.id]
    )
    await server.db.query(`UPDATE reactions SET created_at = now() - interval '91 days'`)
    await server.runJob('sweep_notifications')
    await react(ann, post)
    await assertTold(ann, [{ type: 'reply' }])
  })
})

describe('a push', () => {
  const pushesTo = token => server.outbox.filter(({ pushToken }) => pushToken === token)
  const register = (listener, pushToken) =>
    listener.put('/me/device', { pushToken, platform: 'android' })

  it('leads to the post without quoting or naming anyone, once for a group', async () => {
    const { ann, ben, cal, post } = await room()
    await register(ann, 'token-a')
    for (const one of [ben, cal]) {
      await react(one, post)
      await server.runJobs()
    }
    const [push, ...others] = pushesTo('token-a')
    assert.deepEqual([push.data.postId, others], [post.id, []])
    assert.doesNotMatch(JSON.stringify(push), new RegExp(`goat|${ben.handle}`))
  })

  it('stops at sign-out, and when another account takes the device over', async () => {
    const { ann, ben, cal, fan, reply } = await room()
    await register(ann, 'token-b')
    await ann.delete('/auth/session')
    await register(fan, 'token-c')
    await register(cal, 'token-c')
    await reply(ben)
    await assertTold(fan, [{ type: 'program_posts' }])
    assert.deepEqual([...pushesTo('token-b'), ...pushesTo('token-c')], [])
  })
})
