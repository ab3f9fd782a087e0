import assert from 'node:assert/strict'
import { after, before, describe, it } from 'node:test'

import { countBy } from 'es-toolkit'

import { VENUE, hostMeetup, hoursFromNow, meetupPlan } from '../../../test/support/meetups.js'
import { notificationsOf, typesOf } from '../../../test/support/notifications.js'
import { startServer } from '../../../test/support/server.js'
import { startServerProcess } from '../../../test/support/serverProcess.js'
import { openSocket } from '../../../test/support/socket.js'
import { addEpisode } from '../../../test/support/timeline.js'

let server, programId
before(async () => {
  server = await startServer()
  programId = (await addEpisode(server.db)).programId
})
after(() => server.close())

const outcomeOf = ({ status, body }) => body?.error?.code ?? status
const lettersTo = ({ email, phone }) => server.outbox.filter(({ to }) => to === (email ?? phone))
const startIn = (meetup, interval) =>
  server.db.query('UPDATE meetups SET starts_at = now() + $2::interval WHERE id = $1', [
    meetup.id,
    interval
  ])

// A meetup with one guest, and a stranger who hasn't joined.
async function gathering(fields) {
  const [host, guest, stranger] = await server.listeners(3)
  const meetup = await hostMeetup(host, programId, { guests: [guest], ...fields })
  return { host, guest, stranger, meetup, path: meetup.path }
}

describe('planning a meetup', () => {
  it('takes a start just inside 24 hours and 90 days, and none just outside', async () => {
    const host = await server.listener()
    const planAt = async hours => {
      const plan = meetupPlan({ startsAt: hoursFromNow(hours) })
      const { status, body } = await host.post(`/programs/${programId}/meetups`, plan)
      return body.error?.problems.startsAt.rule ?? status
    }
    assert.equal(await planAt(24 - 1 / 3600), 'meetup_too_soon')
    assert.equal(await planAt(24 + 1 / 60), 201)
    assert.equal(await planAt(90 * 24 - 1 / 3600), 201)
    assert.equal(await planAt(90 * 24 + 1 / 60), 'meetup_too_far')
  })

  it('stops at five a day, however many are sent at once', async () => {
    const host = await server.listener()
    const plan = () => host.post(`/programs/${programId}/meetups`, meetupPlan())
    const answers = await Promise.all(Array.from({ length: 7 }, plan))
    assert.deepEqual(countBy(answers, outcomeOf), { 201: 5, rate_limited: 2 })
  })
})

describe('seats', () => {
  it('gives the last seat to one of 30 people on two processes', async t => {
    const second = await startServerProcess({ databaseUrl: server.databaseUrl })
    t.after(() => second.close())
    const { host, path } = await gathering({ capacity: 3 })
    const crowd = await server.listeners(30)

    const answers = await Promise.all(
      crowd.map((fan, index) => fan.at(index % 2 ? second.url : server.url).post(`${path}/join`))
    )
    assert.deepEqual(countBy(answers, outcomeOf), { 200: 1, meetup_full: 29 })
    assert.equal((await host.get(path)).body.attendeeCount, 3)
    assert.equal((await host.get(`${path}/attendees`)).body.items.length, 3)
  })

  it('are closed from the moment a meetup starts, and it then becomes done', async () => {
    const { stranger, meetup, path } = await gathering()
    await startIn(meetup, '-1 second')
    assert.equal(outcomeOf(await stranger.post(`${path}/join`)), 'meetup_closed')
    const { items } = (await stranger.get(`/programs/${programId}/meetups`)).body
    assert.ok(items.every(({ id }) => id !== meetup.id))

    await server.runJob('advance_meetups')
    const stored = await server.db.row('SELECT status FROM meetups WHERE id = $1', [meetup.id])
    assert.equal(stored.status, 'done')
  })

  it('are lost for good by someone whom the host removes, who is told', async () => {
    const { host, guest, path } = await gathering()
    assert.equal(outcomeOf(await guest.delete(`${path}/attendees/${host.id}`)), 'forbidden')
    await host.delete(`${path}/attendees/${guest.id}`)
    await guest.post(`${path}/leave`)
    assert.equal(outcomeOf(await guest.post(`${path}/join`)), 'forbidden')
    assert.deepEqual(await typesOf(guest), ['meetup_removed'])
  })

  it('are listed for their holder, the next first and the past ones last', async () => {
    const host = await server.listener()
    for (const title of ['2 days', '-2 days', '5 days', '-5 days']) {
      await startIn(await hostMeetup(host, programId, { title }), title)
    }
    const first = (await host.get('/me/meetups?limit=3')).body
    const second = (await host.get(`/me/meetups?cursor=${first.next}`)).body
    const titles = [...first.items, ...second.items].map(({ title }) => title)
    assert.deepEqual(titles, ['2 days', '5 days', '-2 days', '-5 days'])
  })
})

describe('the venue', () => {
  it('reaches nobody but attendees by REST, socket, push or mail, also after leaving', async () => {
    const { host, guest, stranger, path } = await gathering()
    const [leaver, removed, operator] = await server.listeners([{}, {}, { role: 'operator' }])
    for (const one of [leaver, removed]) await one.post(`${path}/join`)
    await host.patch(path, { venueDetail: `${VENUE}, by the fire` })

    const outsiders = [stranger, leaver, removed, operator]
    const sockets = await Promise.all(outsiders.map(({ token }) => openSocket(server.url, token)))
    for (const one of outsiders) await one.put('/me/device', { pushToken: one.id, platform: 'ios' })
    const received = [await leaver.post(`${path}/leave`)]
    await host.delete(`${path}/attendees/${removed.id}`)
    await host.patch(path, { venueDetail: `${VENUE}, upstairs`, capacity: 2 })

    const lists = [
      '/me/meetups',
      '/me/hidden-seats',
      '/notifications',
      `/programs/${programId}/meetups`
    ]
    for (const one of outsiders) {
      for (const read of [path, `${path}/attendees`, ...lists]) received.push(await one.get(read))
      for (const action of ['join', 'leave']) received.push(await one.post(`${path}/${action}`))
      received.push(await one.patch(path, {}), await one.post(`${path}/cancel`))
    }
    await server.runJobs()
    await sockets[outsiders.indexOf(removed)].until('notification:new')

    const everything = JSON.stringify([received, sockets.map(({ heard }) => heard), server.outbox])
    assert.match(everything, /Coffee and the goat story/)
    assert.ok(!everything.includes(VENUE))
    assert.equal((await guest.get(path)).body.venueDetail, `${VENUE}, upstairs`)
  })
})

describe('changes', () => {
  it('can be made on the last day, as long as the start stays', async () => {
    const { host, meetup, path } = await gathering()
    await startIn(meetup, '2 hours')
    const { startsAt } = (await host.get(path)).body
    assert.equal((await host.patch(path, { title: 'Tea', startsAt })).status, 200)
    assert.equal((await host.patch(path, { startsAt: hoursFromNow(3) })).status, 400)
  })

  it('are told to attendees, and mailed too only if the time or place is new', async () => {
    const { host, guest, path } = await gathering()
    await host.patch(path, { area: ' Leeds ' })
    assert.deepEqual(await typesOf(guest), [])
    await host.patch(path, { title: 'Tea' })
    await server.runJobs()
    assert.deepEqual([await typesOf(guest), lettersTo(guest)], [['meetup_changed'], []])

    await host.patch(path, { area: 'York' })
    await server.runJobs()
    assert.match(lettersTo(guest)[0].subject, /New time or place/)
    assert.deepEqual([await typesOf(host), lettersTo(host)], [[], []])
  })

  it('cannot flood attendees with mail, while a cancellation still goes at once', async () => {
    const { host, guest, path } = await gathering()
    for (const area of ['York', 'Hull', 'Ripon', 'Selby', 'Otley']) {
      await host.patch(path, { area })
      await server.runJobs()
    }
    assert.equal(lettersTo(guest).length, 3)
    await host.post(`${path}/cancel`)
    await server.runJobs()
    assert.match(lettersTo(guest)[3].subject, /^Cancelled/)
  })

  it('bring one reminder the day before', async () => {
    const { guest, meetup } = await gathering()
    await server.runJob('advance_meetups')
    assert.deepEqual(await typesOf(guest), [])
    await startIn(meetup, '23 hours 59 minutes')
    await server.runJob('advance_meetups')
    await guest.post('/notifications/read')
    await server.runJob('advance_meetups')
    const [reminder, ...others] = await notificationsOf(guest)
    assert.deepEqual(
      [reminder.type, Boolean(reminder.readAt), others],
      ['meetup_reminder', true, []]
    )
  })
})

describe('a cancellation', () => {
  it('is texted once, in the attendee’s language and the meetup’s zone, whatever their settings', async () => {
    const guest = await server.listener({ phone: '+819012345678', language: 'ja' })
    await guest.patch('/me/notification-settings', { meetups: false })
    const startsAt = `${hoursFromNow(72).slice(0, 10)}T19:30:00+09:00`
    const { host, path } = await gathering({ guests: [guest], startsAt, timeZone: 'Asia/Tokyo' })
    await Promise.all([host.post(`${path}/cancel`), host.post(`${path}/cancel`)])
    await server.runJobs()
    assert.equal(lettersTo(guest).length, 1)
    assert.match(lettersTo(guest)[0].text, /19:30.*中止になりました/)
  })

  it('by an operator, even a blocked one, is logged and told to the host', async () => {
    const { host, stranger, meetup, path } = await gathering()
    assert.equal(outcomeOf(await stranger.post(`${path}/cancel`)), 'forbidden')
    const operator = await server.listener({ role: 'operator' })
    await host.put(`/me/blocks/${operator.id}`)
    await operator.post(`${path}/cancel`)
    assert.deepEqual(await typesOf(host), ['meetup_cancelled'])
    const log = await server.db.rows('SELECT action FROM moderation_actions WHERE target_id = $1', [
      meetup.id
    ])
    assert.deepEqual(log, [{ action: 'cancel' }])
  })

  it('outlives the meetup of a deleted host, naming only its program and date', async () => {
    const { host, guest, meetup, path } = await gathering()
    await host.patch(path, { title: 'Tea' })
    await host.delete('/me')
    await server.runJobs()

    assert.equal((await guest.get(path)).status, 404)
    const [{ type, meetupTitle, programName, meetupStartsAt }, ...others] =
      await notificationsOf(guest)
    assert.deepEqual(
      [type, meetupTitle, programName, meetupStartsAt, others],
      ['meetup_cancelled', null, meetup.programName, meetup.startsAt, []]
    )
    assert.ok(lettersTo(guest)[0].text.includes(meetup.programName))
  })
})

describe('what is hidden', () => {
  it('after a block ends the attendance, and leaves the host someone unnamed to report', async () => {
    const { host, guest, path } = await gathering()
    await host.patch(path, { title: 'Tea' })
    await guest.put(`/me/blocks/${host.id}`)

    assert.equal((await guest.post(`${path}/join`)).status, 404)
    assert.deepEqual(await typesOf(guest), [])
    assert.equal((await host.get(path)).body.attendeeCount, 1)
    const [, { id, handle, status }] = (await host.get(`${path}/attendees`)).body.items
    assert.deepEqual([id, handle, status], [guest.id, null, 'left'])
  })

  it('leaves no seat to someone who joins just as the host blocks them', async () => {
    const { host, path } = await gathering({ guests: [], capacity: 20 })
    const crowd = await server.listeners(8)
    await Promise.all(
      crowd.flatMap(fan => [fan.post(`${path}/join`), host.put(`/me/blocks/${fan.id}`)])
    )
    assert.equal((await host.get(path)).body.attendeeCount, 1)
  })

  it('by a report can still be left, and its cancellation is still told', async () => {
    const { host, guest, stranger: leaver, meetup, path } = await gathering()
    await leaver.post(`${path}/join`)
    for (const one of [guest, leaver]) {
      await one.post('/reports', { targetType: 'meetup', targetId: meetup.id, reason: 'spam' })
    }
    assert.equal((await leaver.get(path)).status, 404)
    assert.equal((await leaver.get('/me/hidden-seats')).body.items[0].id, meetup.id)
    assert.deepEqual((await leaver.post(`${path}/leave`)).body, { id: meetup.id, attending: false })

    await host.post(`${path}/cancel`)
    assert.deepEqual([await typesOf(guest), await typesOf(leaver)], [['meetup_cancelled'], []])
  })
})
