import assert from 'node:assert/strict'
import { after, before, describe, it } from 'node:test'

import { miscounts } from '../../test/safety/audit.js'
import { clientFor } from '../../test/support/client.js'
import { startServer } from '../../test/support/server.js'
import { ensureOnAir, seedCommunity } from './community.js'

describe('the sample community', () => {
  let server, people
  const read = async (handle, path) =>
    (await clientFor(server.url, people[handle].token).get(path)).body

  before(async () => {
    server = await startServer()
    people = await seedCommunity(server.db)
    await ensureOnAir(server.db)
    await server.runJobs()
  })
  after(() => server.close())

  it('gives every list something to show', async () => {
    const own = ['posts', 'meetups', 'requests', 'follows', 'blocks'].map(list => `/me/${list}`)
    for (const path of [...own, '/notifications', '/programs?section=onair']) {
      assert.ok((await read('nightbaker', path)).items.length > 0, path)
    }
    for (const path of ['/moderation/reports', '/moderation/requests']) {
      assert.equal((await read('night_desk', path)).items.length, 2, path)
    }
    const told = (await read('nightbaker', '/notifications')).items.map(item => item.type)
    for (const type of ['reply', 'reaction', 'meetup_cancelled', 'request_approved']) {
      assert.ok(told.includes(type), type)
    }
    assert.deepEqual(await miscounts(server.db), [])
  })

  it('has a past episode of a few hundred posts, whose dial peaks where the room laughed', async () => {
    const busiest = await server.db.row('SELECT * FROM episodes ORDER BY post_count DESC')
    const { buckets } = await read('nightbaker', `/episodes/${busiest.id}/heatmap`)
    assert.ok(busiest.postCount > 300)
    assert.equal(buckets.find(bucket => bucket.intensity === 1).index, 11)
  })

  it('puts another episode on air only once the last has ended', async () => {
    const count = async () => (await server.db.rows('SELECT FROM episodes')).length
    const atFirst = await count()
    await ensureOnAir(server.db)
    assert.equal(await count(), atFirst)

    await server.db.query("UPDATE episodes SET start_at = start_at - interval '5 hours'")
    await ensureOnAir(server.db)
    assert.equal(await count(), atFirst + 1)
  })
})
