import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { miscounts } from '../../../test/safety/audit.js'
import { untilItPasses } from '../../../test/support/eventually.js'
import {
  ask,
  hostMeetup,
  itemsOf,
  ok,
  openRoom,
  report,
  say,
  timelineOf
} from '../../../test/safety/scenes.js'
import { startServer } from '../../../test/support/server.js'
import { openSocket } from '../../../test/support/socket.js'

const server = await startServer()
after(() => server.close())

async function tuneIn({ token }, episode) {
  const { join, heard } = await openSocket(server.url, token)
  assert.deepEqual(await join(episode.id), {})
  return heard
}

const readingPaths = ({ id, programId }) => [
  `/episodes/${id}/posts`,
  `/episodes/${id}/posts?after=0`,
  `/episodes/${id}/posts?before=1000`,
  `/episodes/${id}/posts?around=2000-01-01T00:00:00Z`,
  `/episodes/${id}/posts?since=0`,
  `/episodes/${id}/posts?fromMoment=0&toMoment=7200`,
  `/episodes/${id}/highlights`,
  `/programs/${programId}/meetups`,
  '/me/posts',
  '/me/meetups',
  '/notifications'
]

// All that someone writes here holds their handle, so a search for it finds any trace of them.
async function pathsShowing(other, viewer, episode) {
  const paths = [...readingPaths(episode), `/meetups/${viewer.meetup.id}/attendees`]
  const answers = await Promise.all(paths.map(path => ok(viewer.get(path))))
  return paths.filter((_, index) => JSON.stringify(answers[index]).includes(other.handle))
}

test('after a block, nothing of the other person arrives by any path', async t => {
  const [ann, ben, cat] = await server.listeners(['ann_awake', 'ben_baking', 'cat_calling'])
  const directions = [
    [ann, ben],
    [ben, ann]
  ]
  const episode = await openRoom(cat)
  const neutral = await say(cat, episode, 'Evening, all')

  for (const [index, one] of [ann, ben].entries()) {
    await ok(one.put(`/programs/${episode.programId}/follow`))
    await ok(one.put('/me/device', { pushToken: one.id, platform: 'ios' }))
    one.said = await say(one, episode, `${one.handle} says`, { moment: index * 300 })
    one.asked = await ask(one, episode, `${one.handle} asks`)
    one.meetup = await hostMeetup(one, episode.programId, { title: `${one.handle} hosts` })
    await say(cat, episode, 'Quoting', { replyToId: one.said.id })
    await ok(cat.put(`/posts/${one.said.id}/reactions/clap`))
  }
  for (const [one, other] of directions) {
    await say(one, episode, `${one.handle} replies`, { replyToId: other.said.id })
    await ok(one.put(`/posts/${other.said.id}/reactions/heart`))
    await ok(one.post(`/meetups/${other.meetup.id}/join`))
  }
  await server.runJobs()

  await t.test('before it, every one of these paths shows them', async () => {
    for (const [one, other] of directions) {
      const shown = await pathsShowing(other, one, episode)
      assert.deepEqual(shown.slice(0, -1), readingPaths(episode))
    }
  })

  // A notification that is still on its way when the block comes must not arrive either.
  for (const [one, other] of directions) {
    await say(one, episode, `${one.handle} is late`, { replyToId: other.said.id })
  }
  for (const one of [ann, ben]) one.heard = await tuneIn(one, episode)
  await ok(ann.put(`/me/blocks/${ben.id}`))
  server.outbox.length = 0

  for (const one of [ann, ben]) {
    const fresh = await say(one, episode, `${one.handle} again`, { replyToId: neutral.id })
    await say(cat, episode, 'Quoting again', { replyToId: fresh.id })
    await ok(cat.put(`/posts/${one.said.id}/reactions/wow`))
    await ok(cat.put(`/posts/${fresh.id}/reactions/wow`))
    one.fresh = fresh
  }
  await server.runJobs()
  await ok(cat.put(`/posts/${neutral.id}/reactions/cry`))
  await say(cat, episode, 'Good night')

  await t.test('the socket brings everyone else, and no word of them', async () => {
    for (const [one, other] of directions) {
      const heard = await untilItPasses(() => {
        const blockedAt = one.heard.findIndex(([event]) => event === 'account:changed')
        const text = JSON.stringify(one.heard.slice(blockedAt))
        for (const sign of [/account:changed/, /notification:new/, /"cry":1/, /Good night/]) {
          assert.match(text, sign)
        }
        return text
      })
      assert.ok(!heard.includes(other.handle), heard)
      assert.ok(!JSON.stringify(one.heard).includes(other.fresh.id))

      const posts = one.heard.flatMap(([event, batch]) => (event === 'post:new' ? batch.items : []))
      assert.equal(posts.filter(({ text }) => text === 'Quoting again').length, 2)
    }
  })

  await t.test('no page, feed, quote, highlight, meetup or notification shows them', async () => {
    for (const [one, other] of directions) {
      assert.deepEqual(await pathsShowing(other, one, episode), [])

      const told = await itemsOf(one.get('/notifications'))
      const group = told.find(({ type, postId }) => type === 'reaction' && postId === one.said.id)
      assert.deepEqual([group.handles, group.peopleCount], [[cat.handle], 1])

      const pushed = server.outbox.filter(({ pushToken }) => pushToken === one.id)
      assert.ok(pushed.length > 0 && !JSON.stringify(pushed).includes(other.handle))
    }
    assert.equal((await timelineOf(cat, episode)).length, 16)
  })

  await t.test('neither can reach across it, except to report or block', async () => {
    for (const [one, { id, said, asked, meetup }] of directions) {
      const answers = await Promise.all([
        one.post(`/episodes/${episode.id}/posts`, { text: 'Hey', replyToId: said.id }),
        one.put(`/posts/${said.id}/reactions/laugh`),
        one.post(`/polls/${asked.poll.id}/vote`, { optionIndex: 0 }),
        one.post(`/meetups/${meetup.id}/join`),
        one.get(`/meetups/${meetup.id}`),
        one.get(`/episodes/${episode.id}/posts?aroundPost=${said.id}`),
        one.get(`/users/${id}`)
      ])
      assert.deepEqual(
        answers.map(({ status }) => status),
        answers.map(() => 404)
      )
      assert.equal((await ok(cat.get(`/meetups/${meetup.id}`))).attendeeCount, 1)
      await report(one, 'post', asked)
    }
    await ok(ben.put(`/me/blocks/${ann.id}`))
  })

  await t.test('they see each other again once both blocks are lifted', async () => {
    await ok(ann.delete(`/me/blocks/${ben.id}`))
    assert.deepEqual(await pathsShowing(ben, ann, episode), [])
    await ok(ben.delete(`/me/blocks/${ann.id}`))
    assert.ok((await timelineOf(ann, episode)).includes('ben_baking again'))
  })
})

test('people who block, report and join each other at once all end up apart', async () => {
  const [host, ...guests] = await server.listeners(6)
  const meetup = await hostMeetup(host, (await openRoom(host)).programId)

  await Promise.all(
    guests.flatMap(guest => [
      guest.post(`/meetups/${meetup.id}/join`),
      ok(host.put(`/me/blocks/${guest.id}`)),
      ok(guest.put(`/me/blocks/${host.id}`)),
      report(guest, 'user', host),
      report(host, 'user', guest)
    ])
  )
  assert.equal((await ok(host.get(`/meetups/${meetup.id}`))).attendeeCount, 1)
  assert.deepEqual(await miscounts(server.db), [])
})
