import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'

import { meetupSchema } from '../../server/src/meetups/read.js'
import { notificationSchema } from '../../server/src/notifications/read.js'
import { VENUE, hostMeetup, hoursFromNow } from '../support/meetups.js'
import { notificationsOf } from '../support/notifications.js'
import { forBothApis, nextEvent } from './bothApis.js'

const codeOf = ({ body }) => body.error.code

forBothApis(world => {
  async function gathering(fields) {
    const [host, ann, ben] = [
      await world.listener(),
      await world.listener(),
      await world.listener()
    ]
    const program = { name: randomUUID(), genre: 'talk', allowSimilar: true }
    const { id } = (await host.post('/programs', program)).body
    const { path } = await hostMeetup(host, id, { guests: [ann], ...fields })
    return { host, ann, ben, path, listPath: `/programs/${id}/meetups` }
  }

  it('counts the host, fills up, and shows the venue only while you are going', async () => {
    const { host, ann, ben, path, listPath } = await gathering({ capacity: 2 })
    const joined = meetupSchema.strict().parse((await ann.post(`${path}/join`)).body)
    assert.deepEqual([joined.attendeeCount, joined.venueDetail], [2, VENUE])
    assert.deepEqual((await ann.get('/me/meetups')).body, { items: [joined], next: null })
    assert.equal(codeOf(await ben.post(`${path}/join`)), 'meetup_full')
    assert.equal(codeOf(await host.post(`${path}/leave`)), 'host_cannot_leave')

    const left = { ...joined, attendeeCount: 1, attending: false, venueDetail: null }
    assert.deepEqual((await ann.post(`${path}/leave`)).body, left)
    assert.deepEqual((await ben.get(listPath)).body.items, [left])
  })

  it('lets only the host edit, within the rules and not below the number going', async () => {
    const { host, ann, ben, path } = await gathering()
    await ben.post(`${path}/join`)
    const ruleBrokenBy = async change =>
      Object.values((await host.patch(path, change)).body.error.problems)[0].rule
    assert.equal(await ruleBrokenBy({ capacity: 2 }), 'capacity_below_going')
    assert.equal(await ruleBrokenBy({ area: 'LS1 6PU' }), 'area_postcode')
    assert.equal(await ruleBrokenBy({ startsAt: hoursFromNow(5) }), 'meetup_too_soon')
    assert.equal(codeOf(await ann.patch(path, { title: 'Mine now' })), 'forbidden')
  })

  it('lists everyone who ever joined for the host alone, who can remove them', async () => {
    const { host, ann, ben, path } = await gathering()
    await ben.post(`${path}/join`)
    await ann.post(`${path}/leave`)
    assert.equal((await host.delete(`${path}/attendees/${ben.id}`)).status, 204)
    const { items } = (await host.get(`${path}/attendees`)).body
    assert.deepEqual(
      items.map(({ handle, status }) => `${handle} ${status}`),
      [`${host.handle} going`, `${ann.handle} left`, `${ben.handle} removed`]
    )
    assert.equal((await ben.get(path)).body.removedByHost, true)
    assert.equal(codeOf(await ann.get(`${path}/attendees`)), 'forbidden')
  })

  it('closes a cancelled meetup, and notifies attendees live and until they read it', async () => {
    const { host, ann, ben, path } = await gathering()
    const arrival = nextEvent(await world.connect(ann), 'notification:new')
    assert.equal((await host.post(`${path}/cancel`)).body.status, 'cancelled')
    assert.equal(codeOf(await ben.post(`${path}/join`)), 'meetup_closed')

    const notification = notificationSchema.strict().parse(await arrival)
    const unread = async () => (await ann.get('/notifications', { unread: true })).body.items
    await ben.post('/notifications/read', { ids: [notification.id] })
    assert.deepEqual(await unread(), [notification])
    assert.equal((await ann.post('/notifications/read', { ids: [notification.id] })).status, 204)
    assert.deepEqual(await unread(), [])
  })

  it('keeps and obeys notification settings', async () => {
    const { host, ann, path } = await gathering()
    await ann.patch('/me/notification-settings', { meetups: false, replies: false })
    const { body } = await ann.patch('/me/notification-settings', { replies: true })
    assert.deepEqual(
      Object.keys(body).filter(kind => !body[kind]),
      ['meetups']
    )
    await host.patch(path, { title: 'Tea' })
    assert.deepEqual(await notificationsOf(ann), [])
  })

  it('registers a device, and refuses a malformed token', async () => {
    const ann = await world.listener()
    const register = async pushToken =>
      (await ann.put('/me/device', { pushToken, platform: 'ios' })).status
    assert.deepEqual(
      [await register('abc'), await register('abc'), await register('a\0')],
      [204, 204, 400]
    )
  })
})
