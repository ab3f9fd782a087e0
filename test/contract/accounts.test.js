import assert from 'node:assert/strict'
import { it } from 'node:test'

import { codeIn } from '../support/codes.js'
import { forBothApis } from './bothApis.js'

const USER_FIELDS =
  'createdAt email guidelinesAcceptedAt handle id language phone role status suspensionReason view'
const fieldsOf = record => Object.keys(record).sort().join(' ')
const refusalOf = ({ status, body }) => `${status} ${body.error.code}`

forBothApis(world => {
  async function askForCode(address) {
    const { status, body } = await world.guest.post('/auth/code', address)
    assert.equal(status, 202)
    return { challengeId: body.challengeId, code: codeIn(world.outbox().at(-1).text) }
  }
  const signIn = async address =>
    (await world.guest.post('/auth/session', await askForCode(address))).body

  it('tells a guest that it is up, and how codes can be sent', async () => {
    assert.equal((await world.guest.get('/health')).status, 200)
    const { body } = await world.guest.get('/auth/options')
    assert.equal(fieldsOf(body), 'channels contactEmail publicUrl smsRegions')
    assert.deepEqual(body.channels, ['email', 'phone'])
  })

  it('takes a newcomer through the guidelines, and only then to a handle', async () => {
    const { token, user } = await signIn({ email: 'New@Example.com', language: 'ja' })
    assert.equal(fieldsOf(user), USER_FIELDS)
    assert.deepEqual(
      [user.email, user.language, user.handle, user.guidelinesAcceptedAt],
      ['new@example.com', 'ja', null, null]
    )

    const newcomer = world.caller(token)
    const choose = () => newcomer.put('/me/handle', { handle: ' @night_owl ' })
    assert.equal(refusalOf(await choose()), '403 onboarding_required')
    assert.ok((await newcomer.post('/me/guidelines')).body.guidelinesAcceptedAt)
    assert.equal((await choose()).body.handle, 'night_owl')
    assert.equal((await newcomer.put('/me/language', { language: 'en' })).body.language, 'en')
    assert.equal(fieldsOf((await newcomer.get('/me')).body), USER_FIELDS)
  })

  it('knows a phone number however it is written', async () => {
    const first = await signIn({ phone: '０９０-１２３４-５６７８', region: 'JP' })
    const second = await signIn({ phone: '+81 90 1234 5678' })
    assert.deepEqual([second.user.id, second.user.phone], [first.user.id, '+819012345678'])
  })

  it('refuses a malformed address, a wrong code and a used one', async () => {
    const malformed = await world.guest.post('/auth/code', { email: 'nobody' })
    assert.equal(malformed.body.error.problems.email.rule, 'email')

    const { challengeId, code } = await askForCode({ email: 'twice@example.com' })
    const enter = typed => world.guest.post('/auth/session', { challengeId, code: typed })
    assert.equal(refusalOf(await enter(code.replace(/\d/, digit => 9 - digit))), '400 invalid_code')
    assert.equal((await enter(code)).status, 200)
    assert.equal(refusalOf(await enter(code)), '400 invalid_code')
  })

  it('refuses a taken handle in any case, and any handle to the suspended', async () => {
    await world.listener({ handle: 'lighthouse' })
    const [other, suspended] = [
      await world.listener(),
      await world.listener({ status: 'suspended' })
    ]
    assert.equal(
      refusalOf(await other.put('/me/handle', { handle: 'LightHouse' })),
      '409 handle_taken'
    )
    assert.equal(refusalOf(await suspended.put('/me/handle', { handle: 'anew' })), '403 suspended')
  })

  it('ends the session at sign-out', async () => {
    const ann = await world.listener()
    assert.equal((await ann.delete('/auth/session')).status, 204)
    assert.equal((await ann.get('/me')).status, 401)
  })
})
