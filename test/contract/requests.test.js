import assert from 'node:assert/strict'
import { it } from 'node:test'

import { omit } from 'es-toolkit'

import { forBothApis } from './bothApis.js'

const ask = async (listener, name, note) => (await listener.post('/requests', { name, note })).body
const mine = async listener => (await listener.get('/me/requests')).body.items

forBothApis(world => {
  it('adds a vote to a matching request, once for each listener, and keeps notes apart', async () => {
    const [ann, bo] = [await world.listener(), await world.listener()]
    const first = await ann.post('/requests', { name: 'Harbour Lights', note: 'Fridays at 2' })
    const second = await bo.post('/requests', { name: 'ＨＡＲＢＯＵＲ lights!' })
    const again = await bo.post('/requests', { name: 'harbourlights' })
    assert.deepEqual([first.status, second.status, again.status], [201, 200, 200])
    assert.deepEqual(omit(again.body, ['createdAt']), {
      id: first.body.id,
      name: 'Harbour Lights',
      nameNormalized: 'harbourlights',
      note: null,
      voteCount: 2,
      status: 'open',
      programId: null,
      reason: null
    })
    assert.equal((await mine(ann))[0].note, 'Fridays at 2')
  })

  it('shows operators the most wanted first, with what each voter wrote', async () => {
    const operator = await world.listener({ role: 'operator' })
    await ask(operator, 'Quiet Corner')
    const notes = []
    for (const text of ['one', 'two', 'three', 'four']) {
      const fan = await world.listener()
      await ask(fan, 'Crowd Pleaser', text)
      notes.push({ id: fan.id, handle: fan.handle, text })
    }
    const [top] = (await operator.get('/moderation/requests')).body.items
    assert.deepEqual(
      [top.name, top.notes, top.moreNotes],
      ['Crowd Pleaser', notes.slice(0, 3), true]
    )
    assert.deepEqual((await operator.get(`/moderation/requests/${top.id}`)).body, top)
    assert.deepEqual((await operator.get(`/moderation/requests/${top.id}/notes`)).body.items, notes)
  })

  it('creates the program on approval, and links to it from then on', async () => {
    const [ann, operator] = [await world.listener(), await world.listener({ role: 'operator' })]
    const { id } = await ask(ann, 'Dawn Chorus')
    await operator.post(`/moderation/requests/${id}/approve`, {
      genre: 'music',
      dayNote: 'Sundays'
    })
    const [{ status, programId }] = await mine(ann)
    const { name, genre, dayNote } = (await ann.get(`/programs/${programId}`)).body
    assert.deepEqual(
      [status, name, genre, dayNote],
      ['approved', 'Dawn Chorus', 'music', 'Sundays']
    )

    const { error, existing } = await ask(ann, 'dawn chorus')
    assert.deepEqual([error.code, existing.id], ['duplicate_program', programId])
  })

  it('gives voters the reason for a rejection, which is final but lets the name be asked again', async () => {
    const [ann, operator] = [await world.listener(), await world.listener({ role: 'operator' })]
    const { id } = await ask(ann, 'Test Card')
    await operator.post(`/moderation/requests/${id}/reject`, { reason: 'It is on television.' })
    const late = await operator.post(`/moderation/requests/${id}/approve`, { genre: 'other' })
    assert.deepEqual([late.status, late.body.error.code], [409, 'request_settled'])

    await ask(ann, 'Test Card')
    assert.deepEqual(
      (await mine(ann)).map(request => [request.status, request.reason]),
      [
        ['open', null],
        ['rejected', 'It is on television.']
      ]
    )
  })

  it('offers no artwork for a name that the catalog lacks', async () => {
    const ann = await world.listener()
    assert.deepEqual((await ann.get('/artwork', { name: 'Unseen' })).body, { artworkUrl: null })
  })
})
