import assert from 'node:assert/strict'
import { it } from 'node:test'
import { setImmediate as nextPass } from 'node:timers/promises'

import { range } from 'es-toolkit'

import { shareAirtime } from './airtime.js'

const crowdOf = size => new Set(range(size).map(id => ({ id })))

it('lets crowds take turns, also after a failure, and keeps no small room waiting', async () => {
  const steps = []
  const { broadcast } = shareAirtime({ to: () => ({ emit: name => steps.push(`send ${name}`) }) })
  function tick(name, size, read = () => steps.push(`read ${name}`)) {
    const crowd = crowdOf(size)
    return broadcast(crowd, async () => {
      await read()
      return [{ sockets: [...crowd].slice(0, 1), events: [[name]] }]
    })
  }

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

it('gives way while it sends to a crowd, and sends nothing to those who leave meanwhile', async () => {
  const slices = []
  const { broadcast, untilSent } = shareAirtime({ to: ids => ({ emit: () => slices.push(ids) }) })
  const crowd = crowdOf(1000)
  const sockets = [...crowd]
  broadcast(crowd, async () => [{ sockets, events: [['post:new']] }])

  await nextPass()
  for (const socket of sockets.slice(450, 950)) crowd.delete(socket)
  await untilSent()

  assert.deepEqual(slices.flat(), [...range(450), ...range(950, 1000)])
  assert.ok(slices.every(ids => ids.length > 0))
})
