import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { addDays, wallClock } from '@dialglow/rules/clock'
import { countBy } from 'es-toolkit'

import { addProgram, MIDDAY_ZONE } from '../../../test/support/programs.js'
import { startServer } from '../../../test/support/server.js'
import { openSocket } from '../../../test/support/socket.js'
import { setEpisodeStatus } from './index.js'

const server = await startServer()
after(server.close)

const SATURDAY_NIGHT = { airDate: '2026-01-10', startTime: '25:00' }

const setStatus = (id, status) => server.db.transaction(tx => setEpisodeStatus(tx, id, status))

test('when 20 people add one episode at once there is one, and the rest are led to it', async () => {
  const { path, episodes } = await addProgram(server)
  const people = await server.listeners(20)
  const replies = await Promise.all(people.map(one => one.post(`${path}/episodes`, SATURDAY_NIGHT)))

  const [only, ...others] = await episodes()
  assert.deepEqual(others, [])
  assert.deepEqual(
    countBy(replies, ({ status }) => status),
    { 201: 1, 409: 19 }
  )
  assert.ok(replies.every(({ body }) => (body.existing ?? body).id === only.id))
})

test('an episode can be added or moved to 14 days ahead, and no further', async () => {
  const { creator, addEpisode } = await addProgram(server, { timeZone: MIDDAY_ZONE })
  const ahead = days => ({ airDate: addDays(wallClock(Date.now(), MIDDAY_ZONE).date, days) })
  const { id, startAt } = await addEpisode(ahead(14))
  assert.equal(startAt, null)
  assert.match((await addEpisode(ahead(15))).error.fields.airDate, /14 days/)
  assert.equal((await creator.patch(`/episodes/${id}`, ahead(15))).status, 400)
})

test('whoever added an episode, its program’s creator or an operator can correct it', async () => {
  const { creator, path } = await addProgram(server)
  const [adder, stranger, operator] = await server.listeners([{}, {}, { role: 'operator' }])
  const { id } = (await adder.post(`${path}/episodes`, SATURDAY_NIGHT)).body

  const outcomes = []
  for (const person of [adder, creator, operator, stranger]) {
    const { canEdit } = (await person.get(`/episodes/${id}`)).body
    outcomes.push(
      `${canEdit} ${(await person.patch(`/episodes/${id}`, { title: 'Goats' })).status}`
    )
  }
  assert.deepEqual(outcomes, ['true 200', 'true 200', 'true 200', 'false 403'])
})

test('a correction can clear the title and the time, but not take another episode’s date', async () => {
  const { creator, addEpisode } = await addProgram(server)
  const other = await addEpisode({ airDate: '2026-01-03' })
  const { id } = await addEpisode({ ...SATURDAY_NIGHT, title: 'Goats', durationMinutes: 30 })
  const correct = async changes => (await creator.patch(`/episodes/${id}`, changes)).body

  assert.equal((await correct({ airDate: other.airDate })).existing.id, other.id)
  const { title, startAt, durationMinutes } = await correct({ title: ' ', startTime: null })
  assert.deepEqual([title, startAt, durationMinutes], [null, null, 30])
})

test('correcting a program’s zone moves its episodes, and their rooms hear of it', async () => {
  const { creator, path, addEpisode } = await addProgram(server)
  const { id } = await addEpisode(SATURDAY_NIGHT)
  const socket = await openSocket(server.url, creator.token)
  await socket.join(id)

  await creator.patch(path, { timeZone: 'Asia/Tokyo' })
  const heard = await socket.untilItem('episode:update', one => one.timeZone === 'Asia/Tokyo')
  assert.equal(heard.startAt, '2026-01-10T16:00:00.000Z')
})

test('a removed episode frees its date, and comes back only while the date is free', async () => {
  const { creator, addEpisode, episodes } = await addProgram(server)
  const first = await addEpisode(SATURDAY_NIGHT)
  await setStatus(first.id, 'removed')
  assert.equal((await creator.get(`/episodes/${first.id}`)).status, 404)

  const second = await addEpisode(SATURDAY_NIGHT)
  await assert.rejects(setStatus(first.id, 'visible'), { code: 'duplicate_episode' })
  await setStatus(second.id, 'removed')
  await setStatus(first.id, 'visible')
  assert.deepEqual(await episodes(), [first])
})

test('followers are told once, when the show starts', async () => {
  const { creator, path, addEpisode } = await addProgram(server)
  const fan = await server.listener()
  await fan.put(`${path}/follow`)
  await addEpisode({ airDate: '2026-01-03', startTime: '20:00' })
  const { id } = await addEpisode(SATURDAY_NIGHT)

  async function noticesWhenStartIs(interval) {
    await server.db.query('UPDATE episodes SET start_at = now() + $2::interval WHERE id = $1', [
      id,
      interval
    ])
    await Promise.all([server.runJob('announce_episodes'), server.runJob('announce_episodes')])
    await server.runJobs()
    return (await fan.get('/notifications')).body.items.map(one => [one.type, one.episodeId])
  }
  assert.deepEqual(await noticesWhenStartIs('10 minutes'), [])
  assert.deepEqual(await noticesWhenStartIs('0 minutes'), [['on_air', id]])
  assert.deepEqual(await noticesWhenStartIs('-1 minute'), [['on_air', id]])
  assert.deepEqual((await creator.get('/notifications')).body.items, [])
})
