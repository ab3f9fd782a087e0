import { EventEmitter, once } from 'node:events'
import { getHeapStatistics } from 'node:v8'

import underPressure from '@fastify/under-pressure'
import { randomInt } from 'es-toolkit'
import fp from 'fastify-plugin'

import { unavailable } from '../http/errors.js'

// The waits differ, so that those turned away together do not come back together.
const busy = () =>
  unavailable('unavailable', 'Dialglow is busy. Try again shortly.', randomInt(1, 6))

// Turns new requests away while the process is overloaded or stopping, and lets open ones finish.
export const admission = fp(async app => {
  await app.register(underPressure, {
    // A mean over five seconds: one long pause is not overload.
    sampleInterval: 5000,
    maxEventLoopDelay: 2000,
    maxHeapUsedBytes: getHeapStatistics().heap_size_limit * 0.9,
    pressureHandler: busy
  })

  const requests = new EventEmitter()
  let open = 0
  let draining = false

  app.addHook('onRequest', (request, reply, done) => {
    if (draining || open >= app.settings.maxOpenRequests) return done(busy())
    open++
    reply.raw.once('close', () => --open === 0 && requests.emit('drained'))
    done()
  })

  app.addHook('preClose', async () => {
    draining = true
    if (open > 0) await once(requests, 'drained')
  })
})
