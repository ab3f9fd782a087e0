import assert from 'node:assert/strict'
import { test } from 'node:test'

import Fastify from 'fastify'

import { createInbox } from './index.js'

test('the inbox shows each message as text, and only to this machine', async () => {
  const printed = []
  const { sender, routes } = createInbox(line => printed.push(line.trim()))
  const app = Fastify().register(routes)
  await sender.send({ to: '+819012345678', text: '<b>0123 4567</b>' })

  assert.deepEqual(printed, ['Text to +819012345678: <b>0123 4567</b>'])
  assert.match((await app.inject('/dev/inbox')).body, /&lt;b&gt;<mark>0123 4567<\/mark>/)
  const foreign = await app.inject({ url: '/dev/inbox', headers: { host: 'example.com' } })
  assert.equal(foreign.statusCode, 404)
})
