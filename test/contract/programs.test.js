import assert from 'node:assert/strict'
import { it } from 'node:test'

import { omit } from 'es-toolkit'

import { forBothApis } from './bothApis.js'

const names = reply => reply.body.items.map(program => program.name)
const refusal = ({ status, body }) => [status, body.error.code, body.existing?.id]

forBothApis(world => {
  async function create(name, fields) {
    const creator = await world.listener()
    const { status, body } = await creator.post('/programs', { name, genre: 'talk', ...fields })
    assert.equal(status, 201)
    return { creator, program: body, path: `/programs/${body.id}` }
  }

  it('a new program can be read, leads New, and is found by a fragment or a typo', async () => {
    const { creator, program, path } = await create(' Owl Hours ', { dayNote: 'Fridays' })
    assert.deepEqual(omit(program, ['id', 'createdAt']), {
      name: 'Owl Hours',
      nameNormalized: 'owlhours',
      genre: 'talk',
      dayNote: 'Fridays',
      timeZone: 'UTC',
      slot: null,
      artworkUrl: null,
      creatorId: creator.id,
      status: 'visible',
      followerCount: 0,
      score7d: 0,
      lastPostAt: null,
      following: false,
      canEdit: true
    })
    assert.deepEqual((await creator.get(path)).body, program)
    for (const query of [
      { section: 'new' },
      { section: 'popular' },
      { q: 'L H' },
      { q: 'huors' }
    ]) {
      assert.deepEqual((await creator.get('/programs', query)).body, {
        items: [program],
        next: null
      })
    }
    for (const query of [{ section: 'recent' }, { section: 'onair' }, { q: 'lark' }, { q: '!' }]) {
      assert.deepEqual(names(await creator.get('/programs', query)), [])
    }
  })

  it('the same name is refused, and a similar one only warns', async () => {
    const { creator, program } = await create('Harbour Lights')
    const post = (name, allowSimilar) =>
      creator.post('/programs', { name, genre: 'news', allowSimilar })
    assert.deepEqual(refusal(await post('HARBOUR-LIGHTS', true)), [
      409,
      'duplicate_program',
      program.id
    ])
    assert.deepEqual(refusal(await post('The Harbour Lights')), [
      409,
      'similar_program',
      program.id
    ])
    assert.equal((await post('The Harbour Lights', true)).status, 201)
    assert.equal((await post('?!')).body.error.problems.name.rule, 'only_punctuation')
  })

  it('anyone follows a program, and only its creator corrects it', async () => {
    const { creator, path } = await create('Kettle On', { dayNote: 'Daily' })
    const fan = await world.listener()
    await fan.put(`${path}/follow`)
    const { body } = await fan.put(`${path}/follow`)
    assert.deepEqual([body.following, body.followerCount, body.canEdit], [true, 1, false])

    assert.equal((await fan.patch(path, { name: 'Mine Now' })).status, 403)
    assert.equal((await creator.patch(path, { name: 'Kettle’s On' })).body.dayNote, 'Daily')
    assert.deepEqual(names(await fan.get('/me/follows')), ['Kettle’s On'])
    assert.equal((await fan.delete(`${path}/follow`)).body.followerCount, 0)
    assert.equal((await fan.get('/programs/nothing')).status, 404)
  })

  it('episodes start by the program’s clock, one for each date, newest first', async () => {
    const { creator, program, path } = await create('星降る電波塔', { timeZone: 'Asia/Tokyo' })
    const add = fields => creator.post(`${path}/episodes`, fields)
    const { status, body: episode } = await add({ airDate: '2026-01-10', startTime: '25:00' })
    assert.equal(status, 201)
    assert.deepEqual(omit(episode, ['id', 'createdAt']), {
      programId: program.id,
      programName: '星降る電波塔',
      timeZone: 'Asia/Tokyo',
      airDate: '2026-01-10',
      title: null,
      startTime: '25:00',
      startAt: '2026-01-10T16:00:00.000Z',
      durationMinutes: 120,
      postCount: 0,
      status: 'visible',
      createdBy: creator.id,
      canEdit: true
    })
    assert.deepEqual(refusal(await add({ airDate: '2026-01-10' })), [
      409,
      'duplicate_episode',
      episode.id
    ])
    assert.equal(
      (await add({ airDate: '2099-01-01' })).body.error.problems.airDate.rule,
      'too_far_ahead'
    )

    const later = (await add({ airDate: '2026-01-17', title: 'Comets' })).body
    const moved = (await creator.patch(`/episodes/${episode.id}`, { airDate: '2026-01-03' })).body
    assert.equal(moved.startAt, '2026-01-03T16:00:00.000Z')
    assert.deepEqual((await creator.get(`/episodes/${episode.id}`)).body, moved)
    assert.deepEqual((await creator.get(`${path}/episodes`)).body, {
      items: [later, moved],
      next: null
    })
  })

  it('saving a slot opens its next episode', async () => {
    const slot = { weekdays: [6], startTime: '25:00', durationMinutes: 30 }
    const { creator, program, path } = await create('Weekly Wireless', { slot })
    const { items } = (await creator.get(`${path}/episodes`)).body
    assert.deepEqual(program.slot, slot)
    assert.deepEqual(
      items.map(one => [one.startTime, one.durationMinutes]),
      [['25:00', 30]]
    )
  })
})
