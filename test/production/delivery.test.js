import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { after, before, test } from 'node:test'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

import { createSmsGateway } from '../../server/delivery/smsGateway.js'
import { createSmtpMail } from '../../server/delivery/smtp.js'
import { DeliveryError } from '../../server/src/accounts/contact.js'
import { clientFor } from '../support/client.js'
import { codeIn } from '../support/codes.js'
import { createDatabase } from '../support/database.js'
import { startServerProcess } from '../support/serverProcess.js'

const mails = []
const texts = []
const secrets = []
const REFUSALS = { 'nobody@example.com': 550, 'later@example.com': 451 }

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo({ address }, session, done) {
    const responseCode = REFUSALS[address]
    done(responseCode && Object.assign(new Error(`<${address}> refused`), { responseCode }))
  },
  async onData(stream, session, done) {
    mails.push(await simpleParser(stream))
    done()
  }
})

const gateway = createServer(async (request, response) => {
  const text = { ...(await json(request)), authorization: request.headers.authorization }
  texts.push(text)
  response.writeHead(text.to.endsWith('0000') ? 502 : 200).end()
})

async function hostOf(listener) {
  await once(listener.listen(0, '127.0.0.1'), 'listening')
  return `127.0.0.1:${listener.address().port}`
}

let database, production, guest
before(async () => {
  database = await createDatabase()
  production = await startServerProcess({
    databaseUrl: database.databaseUrl,
    env: {
      SMTP_URL: `smtp://${await hostOf(smtp.server)}`,
      SMS_GATEWAY_URL: `http://radio:p%40ss@${await hostOf(gateway)}/send`,
      SMS_REGIONS: 'jp, us',
      CONTACT_EMAIL: 'help@example.com',
      LOG_LEVEL: 'info'
    }
  })
  guest = clientFor(production.url)
})
after(async () => {
  smtp.close()
  gateway.close()
  await production.close()
  await database.drop()
})

async function signIn(address, received) {
  const { challengeId } = (await guest.post('/auth/code', address)).body
  const code = codeIn(received.at(-1).text)
  const { token } = (await guest.post('/auth/session', { challengeId, code })).body
  secrets.push(challengeId, code, token)
  return (await clientFor(production.url, token).get('/me')).body
}

test('sign-in offers what the settings provide', async () => {
  assert.deepEqual((await guest.get('/auth/options')).body, {
    channels: ['email', 'phone'],
    smsRegions: ['JP', 'US'],
    contactEmail: 'help@example.com',
    publicUrl: null
  })
})

test('a person signs in with a code that came over SMTP', async () => {
  const user = await signIn({ email: 'Mika@example.com', language: 'ja' }, mails)
  assert.equal(user.email, 'mika@example.com')
  const [{ from, to, subject }] = mails
  assert.deepEqual([from.value[0].address, to.text], ['hello@example.com', 'mika@example.com'])
  assert.match(subject, /確認コード/)
})

test('a person signs in with a code that came through the SMS gateway', async () => {
  const user = await signIn({ phone: '090-1234-5678', region: 'JP' }, texts)
  assert.deepEqual([user.phone, texts[0].to], ['+819012345678', '+819012345678'])
  assert.equal(texts[0].authorization, `Basic ${btoa('radio:p@ss')}`)
})

test('a person is told whether the address or the service is at fault', async () => {
  const errorFor = async address => (await guest.post('/auth/code', address)).body.error
  const { problems } = await errorFor({ email: 'nobody@example.com' })
  assert.equal(problems.email.rule, 'undeliverable')
  assert.equal((await errorFor({ email: 'later@example.com' })).code, 'delivery_failed')
  assert.equal((await errorFor({ phone: '+819012340000' })).code, 'delivery_failed')
})

test('a mail server or gateway that never answers is given up on', async t => {
  const mute = createServer(() => {})
  t.after(() => mute.close().closeAllConnections())
  const host = await hostOf(mute)
  for (const sender of [
    createSmtpMail({ url: `smtp://${host}`, from: 'hello@example.com', timeoutMs: 50 }),
    createSmsGateway({ url: `http://${host}`, timeoutMs: 50 })
  ]) {
    await assert.rejects(
      sender.send({ to: 'mika@example.com', subject: 'Hello', text: 'Hello' }),
      error => new DeliveryError('it', error).mayHaveArrived
    )
  }
})

test('production has no inbox to read codes from', async () => {
  assert.equal((await guest.get('/dev/inbox')).status, 404)
})

test('after all that, the fullest log holds no address, code or token', async () => {
  await guest.get('/programs?q=mika@example.com')
  await production.close()
  const log = production.output()
  assert.match(log, /Could not send mail/)
  for (const secret of ['@example.com', '+8190', ...secrets])
    assert.ok(!log.includes(secret), secret)
})
