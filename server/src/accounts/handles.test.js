import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { countBy } from 'es-toolkit'

import { startServer } from '../../../test/support/server.js'
import { eraseAccount } from './index.js'

let server
before(async () => (server = await startServer()))
after(() => server.close())

const take = async (listener, handle) => (await listener.put('/me/handle', { handle })).status
const passDays = days =>
  server.db.query(`UPDATE handle_holds SET expires_at = expires_at - $1 * interval '1 day'`, [days])

test('twenty people reach for one handle in different spellings, and one gets it', async () => {
  const spellings = ['nightowl', 'NightOwl', 'ＮＩＧＨＴＯＷＬ', ' @nightowl ']
  const crowd = await server.listeners(20)
  const statuses = await Promise.all(crowd.map((fan, n) => take(fan, spellings[n % 4])))
  assert.deepEqual(countBy(statuses, String), { 200: 1, 409: 19 })
})

test('a handle given up is kept from others for 30 days, but its owner can take it back', async () => {
  const [ann, bo] = await server.listeners(['first_name', 'someone'])
  await take(ann, 'second_name')
  assert.equal(await take(bo, 'First_Name'), 409)
  assert.equal(await take(ann, 'first_name'), 200)
  await passDays(29)
  await server.runJob('sweep_accounts')
  assert.equal(await take(bo, 'second_name'), 409)
  await passDays(2)
  assert.equal(await take(bo, 'second_name'), 200)
})

test('nobody can snatch a handle in the moment it is given up', async () => {
  const owner = await server.listener({ handle: 'coveted' })
  const crowd = await server.listeners(8)
  const [changed, ...grabs] = await Promise.all([
    take(owner, 'moved_on'),
    ...crowd.map(fan => take(fan, 'coveted'))
  ])
  assert.deepEqual([changed, ...new Set(grabs)], [200, 409])
})

test('one account cannot hold handles without end', async () => {
  const ann = await server.listener()
  for (let n = 0; n < 10; n++) assert.equal(await take(ann, `hoard${n}`), 200)
  assert.equal(await take(ann, 'hoard10'), 429)
  assert.equal(await take(ann, 'Hoard9'), 200)
})

test('an erased account leaves only holds that name nobody, and those are swept in time', async () => {
  await server.db.query('TRUNCATE handle_holds, rate_limits')
  const ann = await server.listener({ handle: 'leaver' })
  await take(ann, 'leaving')
  await server.guest.post('/auth/code', { email: ann.email })
  await server.db.transaction(tx => eraseAccount(tx, ann.id))

  const holders = () => server.db.rows('SELECT user_id FROM handle_holds')
  assert.deepEqual(await holders(), [{ userId: null }, { userId: null }])
  assert.deepEqual(await server.db.rows('SELECT kind FROM rate_limits'), [{ kind: 'codesFromIp' }])
  assert.deepEqual(await server.db.rows('SELECT FROM sign_in_codes'), [])
  await passDays(31)
  await server.runJob('sweep_accounts')
  assert.deepEqual(await holders(), [])
})
