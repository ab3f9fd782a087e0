import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { decide, ok, report } from '../../../test/safety/scenes.js'
import { startServer } from '../../../test/support/server.js'
import { CHECK_REPORTS } from './alerts.js'

const server = await startServer({ settings: { publicUrl: 'https://radio.example' } })
after(() => server.close())

const [byMail, byText] = await server.listeners([
  { role: 'operator' },
  { role: 'operator', phone: '+819012345678', language: 'ja' },
  { role: 'operator', status: 'suspended' }
])

async function sent() {
  await server.runJobs()
  return server.outbox.splice(0).sort((a, b) => a.channel.localeCompare(b.channel))
}

async function sentAfter(interval) {
  await server.db.query('UPDATE reports SET created_at = now() - $1::interval', [interval])
  await Promise.all([server.runJob(CHECK_REPORTS), server.runJob(CHECK_REPORTS)])
  return sent()
}

test('a report of danger alerts each operator at once, and a pile-on adds nothing', async () => {
  const [ann, ben, accused] = await server.listeners(3)
  await report(ann, 'user', accused)
  assert.deepEqual(await sent(), [])

  await report(ann, 'user', accused, { reason: 'danger', note: 'Private words' })
  assert.deepEqual(await sent(), [
    {
      channel: 'mail',
      to: byMail.email,
      subject: 'Dialglow: someone may be in danger',
      text: 'New reports of danger: 1.\nPlease review them in moderator mode.\nhttps://radio.example/app/moderator'
    },
    {
      channel: 'sms',
      to: byText.phone,
      text: '危険を知らせる通報が1件届きました。\nモデレーターモードで確認してください。\nhttps://radio.example/app/moderator'
    }
  ])

  await report(ann, 'user', accused, { reason: 'spam' })
  await report(ann, 'user', accused, { reason: 'danger' })
  await report(ben, 'user', accused, { reason: 'danger' })
  assert.deepEqual(await sent(), [])
})

test('any other report alerts them once, when it has waited 20 hours unreviewed', async () => {
  const [ann, waiting, reviewed] = await server.listeners(3)
  await report(ann, 'user', waiting)
  await ok(decide(byMail, await report(ann, 'user', reviewed), 'dismiss'))

  assert.deepEqual(await sentAfter('19:58'), [])
  const alerts = await sentAfter('20:01')
  assert.equal(alerts.length, 2)
  assert.match(alerts[0].text, /waited 20 hours: 1\./)
  assert.deepEqual(await sentAfter('23:00'), [])
})
