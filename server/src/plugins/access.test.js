import assert from 'node:assert/strict'
import { test } from 'node:test'

import Fastify from 'fastify'

import { access } from './access.js'

test('a route that does not say who may call it stops the server from starting', async () => {
  const app = Fastify()
  await app.register(access)
  for (const options of [{}, { config: { access: 'friends' } }]) {
    assert.throws(() => app.get('/open', options, () => 'secret'), /must set config\.access/)
  }
})
