import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { test } from 'node:test'
import { promisify } from 'node:util'

import { difference, sum, sumBy } from 'es-toolkit'

import { createDatabase } from '../support/database.js'
import { eventually } from '../support/eventually.js'
import { startServer } from '../support/server.js'
import { startServerProcess } from '../support/serverProcess.js'
import { addEpisode, react } from '../support/timeline.js'

const run = promisify(execFile)

// The two commands of docs/deploy.md.
async function backUpAndRestore(fromUrl, toUrl) {
  const dump = await run('pg_dump', ['--format=custom', fromUrl], {
    encoding: 'buffer',
    maxBuffer: Infinity
  })
  const restoring = run('pg_restore', ['--no-owner', '--single-transaction', '--dbname', toUrl])
  restoring.child.stdin.end(dump.stdout)
  await restoring
}

async function wholeTimeline(episode, viewer, query) {
  const { items, older } = await episode.read(viewer, query)
  return older ? [...(await wholeTimeline(episode, viewer, { before: older })), ...items] : items
}

test('a backup taken during a live show restores whole, and the show goes on from it', async t => {
  const live = await startServer()
  t.after(live.close)
  const spare = await createDatabase()
  t.after(spare.drop)
  await live.app.jobs.start()
  const episode = await addEpisode(live.db)
  const ann = await live.listener()

  const answered = []
  let onAir = true
  const show = ['laugh', 'clap'].map(async emojiKey => {
    while (onAir) {
      const fan = await live.listener()
      const post = await episode.post(fan, 'こんばんは 📻')
      await react(fan, post, emojiKey)
      answered.push(post.id)
    }
  })
  await eventually(() => answered.length >= 10)
  const beforeBackup = [...answered]
  await backUpAndRestore(live.databaseUrl, spare.databaseUrl).finally(() => (onAir = false))
  await Promise.all(show)

  const restored = await startServerProcess({ databaseUrl: spare.databaseUrl })
  t.after(restored.kill)
  const annAgain = ann.at(restored.url)
  const posts = await wholeTimeline(episode, annAgain)
  const ids = posts.map(post => post.id)
  assert.deepEqual(difference(beforeBackup, ids), [])

  const { postCount, programName } = (await annAgain.get(episode.path)).body
  assert.equal(postCount, posts.length)
  assert.equal(
    sumBy((await episode.heatmap(annAgain)).buckets, bucket => bucket.count),
    sumBy(posts, post => sum(Object.values(post.reactionCounts)))
  )
  const found = await annAgain.get(`/programs?q=${programName.slice(0, 8)}`)
  assert.equal(found.body.items[0].id, episode.programId)
  assert.ok((await episode.post(annAgain, 'Still here')).seq > posts.at(-1).seq)
})
