import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { countBy } from 'es-toolkit'

import { addProgram } from '../../../test/support/programs.js'
import { startServer } from '../../../test/support/server.js'
import { eraseFromPrograms, setProgramStatus } from './index.js'

const server = await startServer()
after(server.close)

const create = (listener, name, rest) =>
  listener.post('/programs', { name, genre: 'talk', ...rest })
const setStatus = (id, status) => server.db.transaction(tx => setProgramStatus(tx, id, status))

test('when 20 people create one name at once there is one, and the rest are led to it', async () => {
  const people = await server.listeners(20)
  const replies = await Promise.all(
    people.map((person, index) => create(person, `Night${' '.repeat(index)}Ferry`))
  )
  assert.deepEqual(
    countBy(replies, ({ body }) => body.error?.code ?? 'created'),
    {
      created: 1,
      duplicate_program: 19
    }
  )
  assert.equal(new Set(replies.map(({ body }) => (body.existing ?? body).id)).size, 1)
})

test('a fourth program in a day is refused, and warnings do not count', async () => {
  const keen = await server.listener()
  const statuses = []
  for (const name of ['Tide Tables', 'tide tables', 'Tide Fables', 'Wren FM', 'Fog Horn', 'Lido']) {
    statuses.push((await create(keen, name)).status)
  }
  assert.deepEqual(statuses, [201, 409, 409, 201, 201, 429])
  assert.deepEqual((await keen.get('/programs?q=lido')).body.items, [])
})

test('a new name is checked as on creation, frees the old one, and is what search finds', async () => {
  const other = await addProgram(server, { name: 'Porch Sessions' })
  const { id, creator, path } = await addProgram(server, { name: 'Atic Tapes' })
  const rename = async name => (await creator.patch(path, { name })).body

  assert.equal((await rename('porch sessions!')).existing.id, other.id)
  assert.equal((await rename('Porch Session')).error.code, 'similar_program')
  assert.equal((await rename('Loft Reels')).name, 'Loft Reels')
  assert.equal((await creator.get('/programs?q=reel')).body.items[0].id, id)
  assert.deepEqual((await creator.get('/programs?q=ctapes')).body.items, [])
  assert.equal((await create(creator, 'Atic Tapes')).status, 201)
})

test('an operator may correct any program, and that is logged', async () => {
  const { id, creator, path } = await addProgram(server)
  const operator = await server.listener({ role: 'operator' })
  await creator.patch(path, { dayNote: 'Sundays' })
  assert.equal((await operator.patch(path, { genre: 'drama' })).body.genre, 'drama')
  assert.deepEqual(
    await server.db.rows('SELECT operator_id FROM moderation_actions WHERE target_id = $1', [id]),
    [{ operatorId: operator.id }]
  )
})

test('the catalog’s artwork is used when it is asked for, and can be taken off again', async () => {
  const { id } = await server.db.row(
    `INSERT INTO artwork (name_normalized, jpeg) VALUES ('paperboats', '') RETURNING id`
  )
  const { artworkUrl, creator, path } = await addProgram(server, {
    name: 'Paper Boats',
    useArtwork: true
  })
  assert.equal(artworkUrl, `/artwork/${id}`)
  assert.equal((await creator.patch(path, { genre: 'music' })).body.artworkUrl, artworkUrl)
  assert.equal((await creator.patch(path, { useArtwork: false })).body.artworkUrl, null)
})

test('a program that you reported is gone for you until the report is dismissed', async () => {
  const { id, path } = await addProgram(server, { name: 'Quarrel Corner' })
  const reporter = await server.listener()
  await reporter.put(`${path}/follow`)
  await reporter.post('/reports', { targetType: 'program', targetId: id, reason: 'spam' })

  for (const list of [
    '/programs?section=new',
    '/programs?q=quarrel',
    '/programs?q=quarrle',
    '/me/follows'
  ]) {
    assert.ok(
      (await reporter.get(list)).body.items.every(program => program.id !== id),
      list
    )
  }
  assert.equal((await reporter.get(`${path}/episodes`)).status, 404)
  const { body } = await create(reporter, 'quarrel corner')
  assert.deepEqual([body.error.code, body.existing], ['duplicate_program', undefined])
  assert.match(body.error.message, /you reported it/)

  await server.db.query(`UPDATE reports SET status = 'dismissed' WHERE target_id = $1`, [id])
  assert.equal((await create(reporter, 'quarrel corner')).body.existing.id, id)
})

test('a removed program frees its name, and comes back only while the name is free', async () => {
  const first = await addProgram(server, { name: 'Second Wind' })
  assert.equal(await setStatus(first.id, 'removed'), true)
  assert.equal(await setStatus(first.id, 'removed'), false)
  assert.equal((await first.creator.get(first.path)).status, 404)

  const second = await addProgram(server, { name: 'Second Wind' })
  await assert.rejects(setStatus(first.id, 'visible'), { code: 'duplicate_program' })
  await setStatus(second.id, 'removed')
  await setStatus(first.id, 'visible')
  assert.equal((await first.creator.get(first.path)).status, 200)
})

test('after a storm of follows and unfollows the count equals the followers', async () => {
  const { id, creator, path } = await addProgram(server)
  const taps = (await server.listeners(8)).flatMap(fan =>
    ['put', 'put', 'delete', 'put'].map(method => fan[method](`${path}/follow`))
  )
  assert.ok((await Promise.all(taps)).every(({ status }) => status === 200))
  const { count } = await server.db.row('SELECT count(*) FROM follows WHERE program_id = $1', [id])
  assert.equal((await creator.get(path)).body.followerCount, count)
})

test('a program and its episodes outlive their creator, who no longer counts as a follower', async () => {
  const { creator, path, addEpisode, episodes } = await addProgram(server)
  await addEpisode({ airDate: '2026-01-10' })
  await creator.put(`${path}/follow`)
  await server.db.transaction(tx => eraseFromPrograms(tx, creator.id))

  const { creatorId, followerCount, canEdit } = (await creator.get(path)).body
  const [episode] = await episodes()
  assert.deepEqual([creatorId, followerCount, canEdit], [null, 0, false])
  assert.deepEqual([episode.createdBy, episode.canEdit], [null, false])
})

test('malformed input is refused with the field to blame', async () => {
  const listener = await server.listener()
  for (const [field, request] of [
    ['name', create(listener, 'Half \ud83d')],
    ['genre', create(listener, 'Fine', { genre: 'polka' })],
    ['dayNote', create(listener, 'Fine', { dayNote: 'x'.repeat(41) })],
    ['timeZone', create(listener, 'Fine', { timeZone: 'Mars/Olympus' })],
    ['slot.startTime', create(listener, 'Fine', { slot: { weekdays: [1], startTime: '30:00' } })],
    ['section', listener.get('/programs?section=best')],
    ['q', listener.get(`/programs?q=${'a'.repeat(61)}`)],
    ['cursor', listener.get('/programs?section=new&cursor=WyJhIiwiYiJd')],
    ['cursor', listener.get('/programs?q=a&cursor=LTE')]
  ]) {
    assert.deepEqual(Object.keys((await request).body.error.fields), [field])
  }
})
