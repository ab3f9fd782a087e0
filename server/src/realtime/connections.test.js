import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { it } from 'node:test'

import { Server } from 'socket.io'
import WebSocket from 'ws'

import { openSocket } from '../../../test/support/socket.js'
import { CONNECTION_OPTIONS, watchConnections } from './connections.js'

async function startHub(t) {
  const http = createServer().listen(0, '127.0.0.1')
  await once(http, 'listening')
  t.mock.timers.enable({ apis: ['setInterval'] })

  const closing = new AbortController()
  const io = new Server(http, CONNECTION_OPTIONS)
  io.on('connection', socket => socket.on('hello', (_, reply) => reply('hello')))
  watchConnections({ io, signal: closing.signal })
  t.after(() => {
    closing.abort()
    http.close()
  })
  return { io, url: `http://127.0.0.1:${http.address().port}` }
}

it('cuts off a socket that floods the server, and not one that is only busy', async t => {
  const { socket, closed } = await openSocket((await startHub(t)).url)
  for (let round = 0; round < 2; round++) {
    await Promise.all(Array.from({ length: 90 }, () => socket.emitWithAck('hello', '')))
    t.mock.timers.tick(5000)
  }
  for (let sent = 0; sent < 101; sent++) socket.emit('anything')
  assert.equal(await closed, 'transport close')
})

it('cuts off a socket that sends an oversized message', async t => {
  const { socket, closed } = await openSocket((await startHub(t)).url)
  socket.emit('anything', 'x'.repeat(2000))
  assert.equal(await closed, 'transport close')
})

it('drops a socket that has stopped reading, and keeps the one beside it', async t => {
  const { io, url } = await startHub(t)
  const reader = await openSocket(url)
  const stalled = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`)
  t.after(() => stalled.terminate())
  stalled.once('message', () => stalled.send('40'))
  const socket = await new Promise(resolve => io.once('connection', resolve))
  stalled.pause()

  // More than the system's buffers take.
  const dropped = once(socket, 'disconnect')
  const stream = socket.request.socket
  while (stream.writableLength === 0) {
    socket.emit('batch', 'x'.repeat(30_000_000))
    await reader.socket.emitWithAck('hello', '')
  }
  for (let check = 0; check < 3; check++) t.mock.timers.tick(5000)

  await dropped
  assert.equal(await reader.socket.emitWithAck('hello', ''), 'hello')
})
