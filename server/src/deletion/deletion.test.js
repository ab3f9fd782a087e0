import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { columnsHolding, miscounts } from '../../../test/safety/audit.js'
import {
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

// Everything of the leaver's that must go holds this word.
const MARK = 'zephyr'

const server = await startServer()
after(() => server.close())

const [leaver, ann, ben, operator] = await server.listeners([
  { handle: `${MARK}_before`, email: `${MARK}@example.com`, role: 'operator' },
  {},
  {},
  { role: 'operator' }
])

async function talk(episode) {
  const [theirs, annsPoll] = [
    await ask(leaver, episode, `${MARK} asks`, [`${MARK} 1`, `${MARK} 2`]),
    await ask(ann, episode, 'Ann asks')
  ]
  await say(ann, episode, 'Ann replies', { replyToId: theirs.id })
  for (const one of [leaver, ann]) {
    await ok(one.put(`/programs/${episode.programId}/follow`))
    for (const post of [theirs, annsPoll]) {
      await ok(one.put(`/posts/${post.id}/reactions/laugh`))
      await ok(one.post(`/polls/${post.poll.id}/vote`, { optionIndex: 1 }))
    }
  }
  const last = await say(leaver, episode, `${MARK} replies`, { replyToId: annsPoll.id })
  return { theirs, last }
}

async function liveAFullLife() {
  await ok(leaver.put('/me/handle', { handle: `${MARK}_owl` }))
  await ok(leaver.put('/me/device', { pushToken: `${MARK}-token`, platform: 'android' }))
  await ok(server.guest.post('/auth/code', { email: leaver.email }))

  const episode = await openRoom(leaver, { name: 'Last Train Home', dayNote: `${MARK} nights` })
  const { programId } = episode
  const { theirs, last } = await talk(episode)
  // With no start time, this one's dial starts at its first post: the leaver's.
  const untimed = await ok(ann.post(`/programs/${programId}/episodes`, { airDate: '2026-01-03' }))
  await talk(untimed)

  // A day note is its last writer's, whoever made the program.
  const annsShow = await ok(ann.post('/programs', { name: 'Dawn Chorus', genre: 'music' }))
  await ok(leaver.patch(`/programs/${annsShow.id}`, { dayNote: `${MARK} mornings` }))
  await ok(ann.patch(`/programs/${annsShow.id}`, { genre: 'talk' }))
  const corrected = await ok(leaver.post('/programs', { name: 'Extra Time', genre: 'sports' }))
  await ok(operator.patch(`/programs/${corrected.id}`, { dayNote: 'Match nights' }))

  await ok(leaver.post('/requests', { name: `${MARK} alone`, note: `${MARK} wants it` }))
  await ok(leaver.post('/requests', { name: 'Shared wish', note: `${MARK} too` }))
  await ok(ann.post('/requests', { name: 'Shared wish' }))

  const texts = ['title', 'area', 'venueDetail', 'description'].map(key => [key, `${MARK} ${key}`])
  const hosted = await hostMeetup(leaver, programId, Object.fromEntries(texts))
  const joined = await hostMeetup(ann, programId)
  await ok(ann.post(`/meetups/${hosted.id}/join`))
  await ok(leaver.post(`/meetups/${joined.id}/join`))

  await ok(decide(operator, await report(ben, 'post', last), 'remove'))
  await report(ben, 'post', theirs, { note: `${MARK}_owl is at it again` })
  await report(ben, 'meetup', hosted)
  await report(ben, 'user', leaver)
  await report(ben, 'program', { id: programId })
  await report(leaver, 'user', ben, { reason: 'harassment', note: `${MARK} complains` })
  await ok(decide(leaver, await report(operator, 'user', ann), 'dismiss'))
  await ok(leaver.put(`/me/blocks/${ben.id}`))
  await ok(ben.put(`/me/blocks/${leaver.id}`))
  await server.runJobs()
  return { episode, joined, corrected }
}

test('leaving leaves nothing behind', async t => {
  const { episode, joined, corrected } = await liveAFullLife()
  const before = await columnsHolding(server.db, [MARK])
  assert.ok(before.length >= 15, `The search must see what is there, but found only ${before}`)

  await ok(leaver.delete('/me'))

  await t.test('everything is hidden at once, from operators too', async () => {
    const queue = await itemsOf(operator.get('/moderation/reports'))
    const seen = await Promise.all([
      ok(ann.get(`/episodes/${episode.id}/posts`)),
      ok(ann.get(`/episodes/${episode.id}/highlights`)),
      ok(ann.get('/me/meetups')),
      ok(ann.get('/notifications')),
      ok(ben.get('/me/blocks')),
      ok(operator.get('/moderation/log')),
      ...queue.map(({ id }) => ok(operator.get(`/moderation/reports/${id}`)))
    ])
    assert.doesNotMatch(JSON.stringify([queue, seen]), new RegExp(MARK))
    assert.equal((await leaver.get('/me')).status, 401)
  })

  await t.test('no column of any table holds their address, handle or words', async () => {
    // The other jobs are still queued at this point, so their payloads are searched as well.
    await server.runJob('erase_user', { userId: leaver.id })
    assert.deepEqual(await columnsHolding(server.db, [MARK]), [])
    await server.runJobs()
    assert.deepEqual(await columnsHolding(server.db, [MARK, leaver.id]), ['reports.target_id'])
  })

  await t.test('every count equals a recount', async () => {
    assert.deepEqual(await miscounts(server.db), [])
    const [asked, replied] = await itemsOf(ann.get(`/episodes/${episode.id}/posts`))
    assert.deepEqual([asked.reactionCounts.laugh, asked.poll.counts], [1, [0, 1]])
    assert.equal(replied.replyTo, null)
    assert.equal((await ok(ann.get(`/meetups/${joined.id}`))).attendeeCount, 1)

    const program = await ok(ann.get(`/programs/${episode.programId}`))
    assert.deepEqual([program.followerCount, program.lastPostAt === null], [1, false])
  })

  await t.test('what belongs to everyone stays, and so does their report on another', async () => {
    assert.equal((await ok(ann.get(`/programs/${episode.programId}`))).creatorId, null)
    assert.equal((await ok(ann.get(`/programs/${corrected.id}`))).dayNote, 'Match nights')
    assert.deepEqual(await timelineOf(ann, episode), ['Ann asks', 'Ann replies'])
    assert.deepEqual(
      (await itemsOf(operator.get('/moderation/requests'))).map(one => [one.name, one.voteCount]),
      [['Shared wish', 1]]
    )

    const queue = await itemsOf(operator.get('/moderation/reports'))
    const onBen = queue.find(({ targetId }) => targetId === ben.id)
    assert.deepEqual([onBen.reason, onBen.reporterId, onBen.note], ['harassment', null, null])

    const onLeaver = queue.find(({ targetId }) => targetId === leaver.id)
    const { body } = await decide(operator, onLeaver, 'suspend', { reason: 'Too late' })
    assert.equal(body.error.code, 'no_author')
    for (const open of queue) {
      await ok(operator.get(`/moderation/reports/${open.id}`))
      await ok(decide(operator, open, open.targetType === 'program' ? 'dismiss' : 'remove'))
    }
  })

  await t.test('their guests are told of the cancellation, by program and date', async () => {
    const told = await itemsOf(ann.get('/notifications'))
    const notice = told.find(({ type }) => type === 'meetup_cancelled')
    assert.equal(notice.programName, 'Last Train Home')
    assert.ok(Date.parse(notice.meetupStartsAt) > Date.now())
    assert.match(server.outbox.findLast(({ to }) => to === ann.email).text, /Last Train Home/)
  })

  await t.test('their handle is refused on day 29 and free on day 31', async () => {
    async function claimAfter(days) {
      await server.db.query(
        'UPDATE handle_holds SET expires_at = expires_at - make_interval(days => $1)',
        [days]
      )
      return (await ann.put('/me/handle', { handle: `${MARK}_OWL` })).status
    }
    assert.equal(await claimAfter(29), 409)
    assert.equal(await claimAfter(2), 200)
  })
})
