import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'

import { omit } from 'es-toolkit'

import { forBothApis, nextEvent } from './bothApis.js'

const viewOf = async listener => (await listener.get('/me')).body.view
const blockedBy = async listener =>
  (await listener.get('/me/blocks')).body.items.map(({ id, handle }) => ({ id, handle }))

forBothApis(world => {
  const pair = async () => [await world.listener(), await world.listener()]

  it('a block hides two people from each other until its maker lifts it', async () => {
    const [ann, ben] = await pair()
    const told = nextEvent(await world.connect(ben), 'account:changed')

    assert.equal((await ann.put(`/me/blocks/${ben.id}`)).status, 204)
    assert.equal((await ann.put(`/me/blocks/${ben.id}`)).status, 204)
    await told
    assert.deepEqual([await viewOf(ann), await viewOf(ben)], [1, 1])
    assert.deepEqual(await blockedBy(ann), [{ id: ben.id, handle: ben.handle }])
    assert.deepEqual(await blockedBy(ben), [])

    assert.equal((await ben.delete(`/me/blocks/${ann.id}`)).status, 204)
    assert.equal((await ann.get(`/users/${ben.id}`)).status, 404)
    assert.equal((await ben.get(`/users/${ann.id}`)).status, 404)

    assert.equal((await ann.delete(`/me/blocks/${ben.id}`)).status, 204)
    assert.deepEqual([await viewOf(ann), await viewOf(ben)], [2, 2])
    const { body: profile } = await ben.get(`/users/${ann.id}`)
    assert.deepEqual(omit(profile, ['createdAt']), { id: ann.id, handle: ann.handle })
  })

  it('a report hides its target from the reporter alone, and a second one revises it', async () => {
    const [ann, ben] = await pair()
    const input = { targetType: 'user', targetId: ben.id, reason: 'spam', note: ' All night ' }

    const first = await ann.post('/reports', input)
    assert.equal(first.status, 201)
    assert.deepEqual(omit(first.body, ['id', 'createdAt']), {
      ...input,
      note: 'All night',
      reporterId: ann.id,
      authorId: ben.id,
      status: 'open',
      reviewedAt: null,
      reviewerId: null
    })
    assert.equal((await ann.get(`/users/${ben.id}`)).status, 404)
    assert.equal((await ben.get(`/users/${ann.id}`)).status, 200)

    const second = await ann.post('/reports', { ...input, reason: 'harassment', note: '' })
    assert.equal(second.status, 200)
    assert.deepEqual(second.body, { ...first.body, reason: 'harassment' })
    assert.deepEqual([await viewOf(ann), await viewOf(ben)], [1, 0])
  })

  it('nobody can report or block themselves, or what does not exist', async () => {
    const [ann, ben] = await pair()
    const report = (targetId, reason = 'spam') =>
      ann.post('/reports', { targetType: 'user', targetId, reason })

    for (const [id, status] of Object.entries({ [ann.id]: 400, [randomUUID()]: 404, nope: 404 })) {
      assert.equal((await report(id)).status, status)
      assert.equal((await ann.put(`/me/blocks/${id}`)).status, status)
    }
    assert.equal((await report(ben.id, 'boring')).body.error.problems.reason.rule, 'report_reason')
  })

  it('a suspended listener can still report, block and leave', async () => {
    const ann = await world.listener({ status: 'suspended' })
    const ben = await world.listener()
    const report = { targetType: 'user', targetId: ben.id, reason: 'other' }

    assert.equal((await ann.post('/reports', report)).status, 201)
    assert.equal((await ann.put(`/me/blocks/${ben.id}`)).status, 204)
    assert.equal((await ann.delete('/me')).status, 204)
  })

  it('a deleted account is signed out and gone for others at once', async () => {
    const [ann, ben] = await pair()
    const cat = await world.listener()
    await ben.put(`/me/blocks/${ann.id}`)

    assert.equal((await ann.delete('/me')).status, 204)
    assert.equal((await ann.get('/me')).status, 401)
    assert.equal((await cat.get(`/users/${ann.id}`)).status, 404)
    assert.deepEqual(await blockedBy(ben), [])
  })
})
