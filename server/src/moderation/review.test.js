import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { pick } from 'es-toolkit'

import { miscounts } from '../../../test/safety/audit.js'
import {
  addProgram,
  ask,
  decide,
  hostMeetup,
  itemsOf,
  ok,
  openRoom,
  report,
  say,
  timelineOf
} from '../../../test/safety/scenes.js'
import { startServer } from '../../../test/support/server.js'

const server = await startServer()
after(() => server.close())

async function scene() {
  await server.db.query('DELETE FROM reports; DELETE FROM moderation_actions')
  const [author, ann, ben, operator] = await server.listeners([{}, {}, {}, { role: 'operator' }])
  const log = () => itemsOf(operator.get('/moderation/log'))
  return {
    author,
    ann,
    ben,
    operator,
    episode: await openRoom(author),
    log,
    queue: () => itemsOf(operator.get('/moderation/reports')),
    caseOf: ({ id }) => ok(operator.get(`/moderation/reports/${id}`)),
    async restore(targetType) {
      const entry = (await log()).find(one => one.restorable && one.targetType === targetType)
      return operator.post(`/moderation/log/${entry.id}/restore`)
    }
  }
}

const age = ({ id }, interval) =>
  server.db.query('UPDATE reports SET created_at = now() - $2::interval WHERE id = $1', [
    id,
    interval
  ])

const toldOf = async (listener, type) =>
  (await itemsOf(listener.get('/notifications'))).filter(told => told.type === type).length

test('the queue has one entry for each target, oldest first, overdue after 24 hours', async () => {
  const { author, ann, ben, operator, episode, queue } = await scene()
  const post = await say(author, episode, 'Buy my hats')
  await age(await report(ann, 'user', author), '23:59')
  await age(await report(ann, 'post', post), '24:01')
  await report(ben, 'post', post, { reason: 'danger' })

  const items = await queue()
  assert.deepEqual(
    items.map(item => [item.targetId, item.overdue, item.reportCount]),
    [
      [post.id, true, 2],
      [author.id, false, 1]
    ]
  )
  assert.deepEqual(items[0].reasons, [
    { reason: 'danger', count: 1 },
    { reason: 'spam', count: 1 }
  ])
  assert.deepEqual(await ok(operator.get('/moderation/summary')), {
    reports: 2,
    overdue: 1,
    requests: 0
  })

  const { next } = await ok(operator.get('/moderation/reports?limit=1'))
  assert.deepEqual(await itemsOf(operator.get(`/moderation/reports?cursor=${next}`)), [items[1]])
})

test('a review shows a post as it was, in its place, whoever has blocked whom', async () => {
  const { author, ann, ben, operator, episode, caseOf } = await scene()
  const parent = await say(ann, episode, 'Long before')
  for (const text of ['1', '2', '3', '4']) await say(ben, episode, text)
  const post = await say(author, episode, 'Something cruel', { replyToId: parent.id })
  await say(author, episode, 'And more')
  const first = await report(ann, 'post', post, { reason: 'harassment', note: 'Aimed at me' })
  await ok(author.put(`/me/blocks/${operator.id}`))

  const { context, reports } = await caseOf(first)
  const texts = posts => posts.map(({ text }) => text)
  assert.deepEqual(texts(context.before), ['Long before', '2', '3', '4'])
  assert.deepEqual(texts(context.after), ['And more'])
  assert.deepEqual(pick(reports[0], ['reason', 'note', 'reporterHandle']), {
    reason: 'harassment',
    note: 'Aimed at me',
    reporterHandle: ann.handle
  })

  await ok(author.delete(`/posts/${post.id}`))
  assert.deepEqual((await caseOf(first)).versions, [{ text: 'Something cruel' }])

  await ok(decide(operator, first, 'remove'))
  assert.doesNotMatch(JSON.stringify(await caseOf(first)), /cruel/)
})

test('two operators deciding at once make one review, and each reporter is told once', async () => {
  const { author, ann, ben, operator, episode, queue, log } = await scene()
  const colleague = await server.listener({ role: 'operator' })
  const post = await say(author, episode, 'Borderline')
  const reports = [await report(ann, 'post', post), await report(ben, 'post', post)]

  const answers = await Promise.all([
    decide(operator, reports[0], 'remove'),
    decide(colleague, reports[1], 'dismiss')
  ])
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409])
  assert.deepEqual(await queue(), [])
  assert.equal((await log()).length, 1)
  for (const reporter of [ann, ben]) {
    assert.equal(await toldOf(reporter, 'report_reviewed'), 1)
    assert.deepEqual(await timelineOf(reporter, episode), [])
  }
})

test('a removed post shows as removed to its author alone, and Restore brings it back', async () => {
  const { author, ann, ben, operator, episode, log, restore } = await scene()
  const post = await ask(author, episode, 'Rude?')
  await ok(ben.put(`/posts/${post.id}/reactions/wow`))

  const reviewed = await ok(decide(operator, await report(ann, 'post', post), 'remove'))
  assert.deepEqual([reviewed.status, reviewed.reviewerId], ['actioned', operator.id])
  assert.deepEqual(await timelineOf(author, episode), ['(removed)'])
  assert.deepEqual(await timelineOf(ben, episode), [])
  assert.deepEqual(await miscounts(server.db), [])

  await ok(restore('post'))
  assert.deepEqual(await timelineOf(ben, episode), ['Rude?'])
  assert.deepEqual(await timelineOf(ann, episode), [])
  assert.deepEqual(await miscounts(server.db), [])
  assert.deepEqual(
    (await log()).map(entry => [entry.action, entry.operatorHandle, entry.restorable]),
    [
      ['restore', operator.handle, false],
      ['remove', operator.handle, false]
    ]
  )
})

test('one review suspends, cancels meetups and removes the last day, and can be undone', async () => {
  const { author, ann, ben, operator, episode, caseOf, restore } = await scene()
  const old = await say(author, episode, 'Yesterday')
  await server.db.query(`UPDATE posts SET created_at = now() - interval '25 hours' WHERE id = $1`, [
    old.id
  ])
  await say(author, episode, 'Tonight')
  const worst = await say(author, episode, 'The worst')
  const meetup = await hostMeetup(author, episode.programId)
  await ok(ben.post(`/meetups/${meetup.id}/join`))
  const first = await report(ann, 'post', worst)

  assert.equal((await decide(operator, first, 'suspend', { reason: ' ' })).status, 400)
  const decision = { reason: 'Threats', removeContent: true, removeRecent: true }
  await ok(decide(operator, first, 'suspend', decision))

  const { error } = (await author.post(`/episodes/${episode.id}/posts`, { text: 'Hey' })).body
  assert.deepEqual([error.code, error.reason], ['suspended', 'Threats'])
  assert.deepEqual(await timelineOf(author, episode), ['Yesterday', '(removed)', '(removed)'])
  assert.equal(await toldOf(ben, 'meetup_cancelled'), 1)
  const [suspension] = await itemsOf(operator.get('/moderation/suspensions'))
  assert.deepEqual([suspension.handle, suspension.reason], [author.handle, 'Threats'])

  await ok(operator.post(`/moderation/suspensions/${author.id}/lift`))
  await ok(restore('user'))
  await say(author, episode, 'Sorry')
  assert.deepEqual(await timelineOf(ben, episode), ['Yesterday', 'Tonight', 'Sorry'])

  const { author: record, context } = await caseOf(await report(ben, 'user', author))
  assert.deepEqual([record.upheldCount, record.dismissedCount, record.suspensionCount], [1, 0, 1])
  assert.deepEqual(
    record.actions.map(({ action }) => action),
    ['restore', 'lift', 'remove', 'remove', 'suspend']
  )
  assert.equal(context.recent.length, 4)
})

test('a reported operator cannot suspend themselves, or learn who reported them', async () => {
  const { ann, operator, queue, caseOf } = await scene()
  const first = await report(ann, 'user', operator)
  assert.equal((await decide(operator, first, 'suspend', { reason: 'Oops' })).status, 403)

  const seen = [await queue(), await caseOf(first), await ok(decide(operator, first, 'dismiss'))]
  assert.equal(seen[0].length, 1)
  assert.doesNotMatch(JSON.stringify(seen), new RegExp(`${ann.id}|${ann.handle}`))
})

test('a reported program comes back for its reporter when the report is dismissed', async () => {
  const { ann, operator, episode } = await scene()
  const first = await report(ann, 'program', { id: episode.programId })
  assert.equal((await ann.get(`/episodes/${episode.id}`)).status, 404)

  await ok(decide(operator, first, 'dismiss'))
  assert.equal((await ann.get(`/episodes/${episode.id}`)).status, 200)
  assert.equal((await ok(ann.get('/me'))).view, 2)
})

test('a removed program frees its name, and is restored only while that is still free', async () => {
  const { author, ann, ben, operator, restore, log } = await scene()
  const program = await addProgram(author, { name: 'Pirate Hour' })
  const meetup = await hostMeetup(author, program.id)
  await ok(ben.post(`/meetups/${meetup.id}/join`))

  await ok(decide(operator, await report(ann, 'program', program), 'remove'))
  assert.equal((await ben.get(`/programs/${program.id}`)).status, 404)
  assert.equal(await toldOf(ben, 'meetup_cancelled'), 1)
  await ok(restore('program'))
  assert.equal((await ben.get(`/programs/${program.id}`)).status, 200)

  await ok(decide(operator, await report(ann, 'program', program), 'remove'))
  await addProgram(ben, { name: 'pirate hour' })
  assert.equal((await restore('program')).body.error.code, 'duplicate_program')
  assert.equal((await log())[0].restorable, true)
})

test('an operator can remove an episode and restore it with its posts', async () => {
  const { author, ben, operator, episode, restore } = await scene()
  await say(author, episode, 'Still here')

  await ok(operator.post(`/moderation/episodes/${episode.id}/remove`))
  assert.equal((await operator.post(`/moderation/episodes/${episode.id}/remove`)).status, 404)
  assert.equal((await ben.get(`/episodes/${episode.id}/posts`)).status, 404)

  await ok(restore('episode'))
  assert.deepEqual(await timelineOf(ben, episode), ['Still here'])
})

test('a meetup is reviewed in each reported wording, without its venue', async () => {
  const { author, ann, ben, operator, episode, caseOf, restore } = await scene()
  const meetup = await hostMeetup(author, episode.programId, {
    title: 'Come alone',
    venueDetail: 'The cellar'
  })
  const first = await report(ann, 'meetup', meetup)
  await ok(author.patch(`/meetups/${meetup.id}`, { title: 'Tell no one' }))
  await report(ben, 'meetup', meetup)
  await ok(author.patch(`/meetups/${meetup.id}`, { title: 'Tea' }))

  const found = await caseOf(first)
  assert.deepEqual(
    [...found.versions, found.target.words].map(({ title }) => title),
    ['Come alone', 'Tell no one', 'Tea']
  )
  assert.doesNotMatch(JSON.stringify(found), /cellar/)

  await ok(decide(operator, first, 'remove'))
  assert.equal((await operator.get(`/meetups/${meetup.id}`)).status, 404)
  await ok(restore('meetup'))
  assert.equal((await ok(operator.get(`/meetups/${meetup.id}`))).status, 'cancelled')
})

test('one report sent many times at once counts once, and the 31st of a day waits', async () => {
  const { ann, queue } = await scene()
  const [last, ...others] = await server.listeners(31)
  await Promise.all(Array.from({ length: 5 }, () => report(ann, 'user', others[0])))
  assert.deepEqual(
    (await queue()).map(item => item.reportCount),
    [1]
  )

  for (const other of others) await report(ann, 'user', other)
  const over = { targetType: 'user', targetId: last.id, reason: 'spam' }
  assert.equal((await ann.post('/reports', over)).status, 429)
})
