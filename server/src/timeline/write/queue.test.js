import assert from 'node:assert/strict'
import { it } from 'node:test'

import { createWriteQueue } from './queue.js'

const writeTo = episodeId => name => ({ episodeId, key: name[0], name })
const namesOf = writes => writes.map(write => write.name).join()

it('shares a commit among the waiting writes, and keeps repeats in order', async () => {
  const commits = []
  const submit = createWriteQueue(async writes => {
    commits.push(namesOf(writes))
  })
  const late = ['a1', 'b1', 'a2', 'c1', 'a3', 'b2'].map(writeTo('late'))
  await Promise.all([...late, writeTo('early')('d1')].map(submit))
  assert.deepEqual(commits, ['a1,b1,c1,d1', 'a2,b2', 'a3'])
})

it('lets an episode that was passed over wait alone, with its later writes behind it', async () => {
  const commits = []
  let unlock
  const locked = new Promise(resolve => (unlock = resolve))
  const submit = createWriteQueue(async writes => {
    commits.push(namesOf(writes))
    if (writes.length > 1) return ['late']
    if (writes[0].episodeId === 'late') await locked
  })
  const [late, early] = ['late', 'early'].map(writeTo)

  const first = submit(late('a'))
  await submit(early('b'))
  const second = submit(late('c'))
  await submit(early('d'))
  unlock()
  await Promise.all([first, second])
  assert.deepEqual(commits, ['a,b', 'a', 'd', 'c'])
})

it('fails the writes of a commit that failed, and goes on with the next', async () => {
  const submit = createWriteQueue(async ([write]) => {
    write.reply = 'done'
    if (write.fails) throw new Error('Lost the database')
  })
  const [first, second] = [true, false].map(fails => submit({ episodeId: 'late', key: 'a', fails }))
  await assert.rejects(first, /Lost the database/)
  assert.equal(await second, 'done')
})
