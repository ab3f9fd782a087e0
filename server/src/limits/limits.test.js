import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { range } from 'es-toolkit'

import { startServer } from '../../../test/support/server.js'
import { spend, spendEach } from './index.js'

let server
before(async () => (server = await startServer()))
after(() => server.close())

const spendPosts = subjects => server.db.transaction(tx => spendEach(tx, 'posts', subjects))
const granted = outcomes => outcomes.flat().filter(outcome => outcome === null).length

test('a shared commit refuses only those past their limit, and says when to come back', async () => {
  await spendPosts(Array(9).fill('ann'))
  const outcomes = await spendPosts(['ann', 'bo', 'ann', 'bo'])
  assert.deepEqual(
    outcomes.map(outcome => outcome?.status),
    [undefined, undefined, 429, undefined]
  )
  assert.ok(outcomes[2].retryAfter >= 1 && outcomes[2].retryAfter <= 60)
})

test('overlapping batches in any order let exactly the limit through', async () => {
  const crowd = range(50).map(index => `crowd${index}`)
  const batches = range(30).map(index => (index % 2 ? crowd : crowd.toReversed()))
  assert.equal(granted(await Promise.all(batches.map(spendPosts))), 50 * 10)
})

test('the window rolls: only what has aged out is given back', async () => {
  const request = count =>
    server.db.transaction(tx => spendEach(tx, 'requests', Array(count).fill('cy')))
  await request(2)
  await server.ageLimits('20 hours')
  assert.equal(granted(await request(5)), 3)
  await server.ageLimits('5 hours')
  assert.equal(granted(await request(5)), 2)
})

test('a write that is refused afterwards costs nothing', async () => {
  const refused = server.db.transaction(async tx => {
    await spend(tx, 'posts', 'dee')
    throw new Error('refused')
  })
  await assert.rejects(refused, /refused/)
  assert.equal(granted(await spendPosts(Array(11).fill('dee'))), 10)
})

test('windows that have run out are swept, and the others stay', async () => {
  await server.db.transaction(async tx => {
    await spend(tx, 'posts', 'eve')
    await spend(tx, 'programs', 'eve')
  })
  await server.ageLimits('2 minutes')
  await server.runJob('sweep_rate_limits')
  const left = await server.db.rows(`SELECT kind FROM rate_limits WHERE subject = 'eve'`)
  assert.deepEqual(left, [{ kind: 'programs' }])
})
