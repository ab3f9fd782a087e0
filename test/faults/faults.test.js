import assert from 'node:assert/strict'
import { it } from 'node:test'

import { faultRun } from '../../bench/faults/faultRun.js'

it('through twenty seconds of faults no post is lost or doubled, and all timelines agree', async () => {
  const { posts, problems } = await faultRun({ seed: 1, seconds: 20, clients: 40, faults: 20 })
  assert.equal(posts, 120)
  assert.deepEqual(problems, { lost: 0, doubled: 0, outOfOrder: 0, wrongTimelines: 0 })
})
