import assert from 'node:assert/strict'
import { it } from 'node:test'

import { createWriteQueue } from './queue.js'

it('shares a commit among one episode’s waiting writes, and keeps repeats in order', async () => {
  const commits = []
  const submit = createWriteQueue(async (episodeId, writes) => {
    commits.push(`${episodeId}: ${writes.map(write => write.name)}`)
  })
  await Promise.all([
    ...['a1', 'b1', 'a2', 'c1', 'a3', 'b2'].map(name => submit('late', { key: name[0], name })),
    submit('early', { key: 'a', name: 'a1' })
  ])
  assert.deepEqual(commits, ['late: a1,b1,c1', 'early: a1', 'late: a2,b2', 'late: a3'])
})

it('fails the writes of a commit that failed, and goes on with the next', async () => {
  const submit = createWriteQueue(async (_, [write]) => {
    write.reply = 'done'
    if (write.fails) throw new Error('Lost the database')
  })
  const [first, second] = [true, false].map(fails => submit('late', { key: 'a', fails }))
  await assert.rejects(first, /Lost the database/)
  assert.equal(await second, 'done')
})
