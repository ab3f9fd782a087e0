import assert from 'node:assert/strict'
import { it } from 'node:test'

import { shareAirtime } from './airtime.js'

it('lets crowds take turns, also after a failure, and keeps no small room waiting', async () => {
  const broadcast = shareAirtime()
  const steps = []
  const tick = (name, sockets, read = () => steps.push(`read ${name}`)) =>
    broadcast({ sockets, read, send: () => steps.push(`send ${name}`) })

  let fail
  const stuck = new Promise((_, reject) => (fail = reject))
  const crowds = Promise.allSettled([
    tick('a', 1000, () => stuck),
    tick('b', 1000),
    tick('c', 1000)
  ])
  await tick('few', 10)
  fail(new Error('Lost the database'))
  await crowds

  assert.deepEqual(steps, ['read few', 'send few', 'read b', 'send b', 'read c', 'send c'])
})
