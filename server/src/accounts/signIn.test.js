import assert from 'node:assert/strict'
import { after, before, beforeEach, test } from 'node:test'

import { countBy, range } from 'es-toolkit'

import { clientFor } from '../../../test/support/client.js'
import { codeIn } from '../../../test/support/codes.js'
import { startServer } from '../../../test/support/server.js'
import { contactUser } from './contact.js'
import { hashCode, sha256 } from './hash.js'

let server
before(async () => (server = await startServer({ settings: { smsDailyLimit: 4 } })))
beforeEach(() => server.ageLimits())
after(() => server.close())

const ask = (body, ip) => server.guest.post('/auth/code', body, ip && { 'x-forwarded-for': ip })
const enter = attempt => server.guest.post('/auth/session', attempt)
const statuses = replies => countBy(replies, reply => reply.status)
const atOnce = (count, action) => Promise.all(range(count).map(action))
const another = code => String((Number(code.replace(' ', '')) + 1) % 1e8).padStart(8, '0')

async function challenge(body) {
  const { challengeId } = (await ask(body)).body
  return { challengeId, code: codeIn(server.outbox.at(-1).text) }
}
const signIn = async body => (await enter(await challenge(body))).body

test('an address reaches one account however it is typed', async () => {
  for (const spellings of [
    [{ email: 'mika@example.com' }, { email: ' Ｍika＠Example.COM\u200b ' }],
    [{ phone: '+81 90-1234-5678' }, { phone: '０９０ー１２３４ー５６７８', region: 'jp' }]
  ]) {
    const [first, second] = [await signIn(spellings[0]), await signIn(spellings[1])]
    assert.equal(second.user.id, first.user.id)
    assert.notEqual(second.token, first.token)
  }
})

test('a code with a leading zero works pasted with a space, a dash or in full-width digits', async () => {
  for (const code of ['00123456', ' 0012 3456\n', '0012-3456', '００１２\u3000３４５６']) {
    const { challengeId } = await challenge({ email: 'zero@example.com' })
    await server.db.query('UPDATE sign_in_codes SET code_hash = $2 WHERE challenge_hash = $1', [
      sha256(challengeId),
      hashCode(challengeId, '00123456')
    ])
    assert.equal((await enter({ challengeId, code })).status, 200)
  }
})

test('a code works once, even when it is sent ten times at once', async () => {
  const attempt = await challenge({ email: 'once@example.com' })
  assert.deepEqual(statuses(await atOnce(10, () => enter(attempt))), { 200: 1, 400: 9 })
})

test('a code works on the fifth try but not on the sixth', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400]
  ]) {
    const attempt = await challenge({ email: 'tries@example.com' })
    const wrong = await atOnce(wrongTries, () => enter({ ...attempt, code: another(attempt.code) }))
    assert.ok(wrong.every(reply => reply.body.error.code === 'invalid_code'))
    assert.equal((await enter(attempt)).status, status)
  }
})

test('a code lasts ten minutes, and is then swept with its address', async () => {
  for (const [age, status] of [
    ['8 minutes', 200],
    ['10 minutes', 400]
  ]) {
    const attempt = await challenge({ email: 'late@example.com' })
    await server.db.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [age])
    assert.equal((await enter(attempt)).status, status)
  }
  await server.runJob('sweep_accounts')
  assert.deepEqual(await server.db.rows('SELECT email FROM sign_in_codes'), [])
})

test('a stranger who asks for your address can neither spend nor replace your code', async () => {
  const mine = await challenge({ email: 'mine@example.com' })
  const theirs = await challenge({ email: 'mine@example.com' })
  const guesses = await atOnce(6, () => enter({ ...theirs, code: mine.code }))
  assert.deepEqual(statuses(guesses), { 400: 6 })
  assert.equal((await enter(mine)).status, 200)
})

test('the database holds no challenge, code or token', async () => {
  const { token } = await signIn({ email: 'secret@example.com' })
  const { challengeId, code } = await challenge({ email: 'secret@example.com' })
  const stored = JSON.stringify(
    await server.db.rows('SELECT c::text FROM sign_in_codes c UNION SELECT s::text FROM sessions s')
  )
  for (const secret of [token, challengeId, code.replace(' ', '')]) {
    assert.ok(!stored.includes(secret) && !stored.includes(Buffer.from(secret).toString('hex')))
  }
})

test('an address gets 5 codes an hour from one network, and 20 in all', async () => {
  const body = { email: 'flood@example.com' }
  const oneNetwork = await atOnce(8, host => ask(body, `2001:db8::${host + 1}`))
  assert.deepEqual(statuses(oneNetwork), { 202: 5, 429: 3 })
  assert.ok(oneNetwork.find(reply => reply.status === 429).headers['retry-after'] > 0)
  const many = await atOnce(18, host => ask(body, `192.0.2.${host}`))
  assert.deepEqual(statuses(many), { 202: 15, 429: 3 })
})

test('one network gets 300 codes an hour', async () => {
  const replies = await atOnce(302, n => ask({ email: `fan${n}@example.com` }, '192.0.2.200'))
  assert.deepEqual(statuses(replies), { 202: 300, 429: 2 })
})

test('texts go only to the chosen countries, and stop for the day while mail goes on', async () => {
  const abroad = await ask({ phone: '+33 6 39 98 12 34' })
  assert.equal(abroad.body.error.problems.phone.rule, 'sms_region')
  const texts = await atOnce(6, n => ask({ phone: `+1202555010${n}` }))
  assert.deepEqual(statuses(texts), { 202: 4, 429: 2 })
  const { id } = await server.listener({ phone: '+12025550199' })
  const notice = contactUser(server.app, id, () => ({ text: 'The meetup has moved.' }))
  await assert.rejects(notice, { code: 'rate_limited' })
  assert.equal((await ask({ email: 'still@example.com' })).status, 202)
})

test('tries made while the mail server is down do not use up the limit', async t => {
  const send = t.mock.method(server.app.mail, 'send', () => Promise.reject(new Error('down')))
  for (const body of Array(6).fill({ email: 'patient@example.com' })) {
    assert.equal((await ask(body)).body.error.code, 'delivery_failed')
  }
  send.mock.restore()
  assert.equal((await ask({ email: 'patient@example.com' })).status, 202)
})

test('the code comes in your language, in one text, and the account keeps that language', async () => {
  const phone = '+819011112222'
  assert.equal((await signIn({ phone, language: 'ja' })).user.language, 'ja')
  assert.match(server.outbox.at(-1).text, /^Dialglowの確認コード.{0,56}$/)
  assert.equal((await signIn({ phone })).user.language, 'ja')
})

test('signing out ends that session alone', async () => {
  const device = async () =>
    clientFor(server.url, (await signIn({ email: 'two@example.com' })).token)
  const [phone, tablet] = [await device(), await device()]
  assert.equal((await phone.delete('/auth/session')).status, 204)
  assert.equal((await phone.get('/me')).status, 401)
  assert.equal((await tablet.get('/me')).status, 200)
})

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const ann = await server.listener()
  const idleFor = days =>
    server.db.query(
      `UPDATE sessions SET last_used_at = last_used_at - $2 * interval '1 day' WHERE user_id = $1`,
      [ann.id, days]
    )
  for (const days of [89, 89, 91]) {
    await idleFor(days)
    assert.equal((await ann.get('/me')).status, days < 90 ? 200 : 401)
  }
  await server.runJob('sweep_accounts')
  assert.equal((await idleFor(0)).rowCount, 0)
})

test('someone who has just deleted their account starts afresh with the same address', async () => {
  const ann = await server.listener({ status: 'deleted' })
  const { user } = await signIn({ email: ann.email })
  assert.notEqual(user.id, ann.id)
  assert.equal(user.handle, null)
})
