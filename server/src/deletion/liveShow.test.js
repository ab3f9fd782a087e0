import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'

import { EMOJI_KEYS } from '@dialglow/rules/posts'

import { columnsHolding, miscounts } from '../../../test/safety/audit.js'
import { untilItPasses } from '../../../test/support/eventually.js'
import { ok, openRoom } from '../../../test/safety/scenes.js'
import { startServer } from '../../../test/support/server.js'
import { startServerProcess } from '../../../test/support/serverProcess.js'
import { openSocket } from '../../../test/support/socket.js'
import { episodesTouchedBy, recountEpisode } from '../timeline/index.js'

const EPISODES = 4
const POSTS = 10_000
const REACTIONS = 50_000
const PAUSE_BETWEEN_WRITES_MS = 250

async function addPosts(db, episode, author, text, count) {
  const posts = await db.rows(
    `WITH feed AS (
       UPDATE episodes SET version = version + $4 WHERE id = $1 RETURNING version, program_id)
     INSERT INTO posts (episode_id, program_id, author_id, text, seq, version, moment)
     SELECT $1, program_id, $2, $3, seq, seq, seq % 1800
     FROM feed, generate_series(version - $4 + 1, version) seq RETURNING id`,
    [episode.id, author.id, text, count]
  )
  return posts.map(({ id }) => id)
}

// Gives the room with the ids of the other author's posts, all of which the leaver reacted to.
async function fillRoom(db, leaver, author) {
  const episode = await openRoom(author)
  await addPosts(db, episode, leaver, 'zephyr was here', POSTS / EPISODES)
  const loved = REACTIONS / EPISODES / EMOJI_KEYS.length
  const postIds = await addPosts(db, episode, author, 'Staying', loved)
  await db.query(
    `INSERT INTO reactions (post_id, user_id, emoji_key)
       SELECT post_id, $2, emoji_key FROM unnest($1::uuid[]) post_id, unnest($3::text[]) emoji_key`,
    [postIds, leaver.id, EMOJI_KEYS]
  )
  await db.query('ANALYZE posts, reactions')
  await recountEpisode(db, episode.id)
  return { ...episode, postIds }
}

// Replies and reacts in every room until stopped, and gives each write's status.
function startShow(rooms, crowd) {
  const statuses = []
  let onAir = true
  let turn = 0

  const talking = rooms.map(async ({ id, postIds }) => {
    while (onAir) {
      const listener = crowd[++turn % crowd.length]
      const postId = postIds[turn % postIds.length]
      const answers = await Promise.all([
        listener.post(`/episodes/${id}/posts`, { text: 'Live', replyToId: postId }),
        listener.put(`/posts/${postId}/reactions/laugh`)
      ])
      statuses.push(...answers.map(({ status }) => status))
      await delay(PAUSE_BETWEEN_WRITES_MS)
    }
  })

  return async function stop() {
    onAir = false
    await Promise.all(talking)
    return statuses
  }
}

test('a huge account is erased during a live show, though its server is killed halfway', async t => {
  const server = await startServer()
  const { db, databaseUrl } = server
  const cleanups = [server.close]
  t.after(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup()
  })
  async function startWorker() {
    const worker = await startServerProcess({ databaseUrl })
    cleanups.push(worker.kill)
    return worker
  }
  const count = async (rows, params) => (await db.row(`SELECT count(*) FROM ${rows}`, params)).count

  const [leaver, ...crowd] = await server.listeners(1000)
  const rooms = []
  for (const author of crowd.slice(0, EPISODES)) rooms.push(await fillRoom(db, leaver, author))
  const postsLeft = () => count('posts WHERE author_id = $1', [leaver.id])
  assert.deepEqual([await postsLeft(), await count('reactions')], [POSTS, REACTIONS])

  // The crowd talks to this process, which runs no jobs. The other one erases, and is killed.
  const doomed = await startWorker()
  const sockets = await Promise.all(
    [server, doomed].map(({ url }) => openSocket(url, leaver.token))
  )
  const stopShow = startShow(rooms, crowd)
  cleanups.push(stopShow)

  // Holding one post in the third room stops the job there, in the middle of a transaction.
  const thirdRoom = (await episodesTouchedBy(db, leaver.id))[2]
  await db.transaction(async tx => {
    const { pid } = await tx.row(
      `SELECT pg_backend_pid() AS pid FROM posts
       WHERE author_id = $1 AND episode_id = $2 LIMIT 1 FOR UPDATE`,
      [leaver.id, thirdRoom]
    )
    await ok(leaver.at(doomed.url).delete('/me'))
    await untilItPasses(async () =>
      assert.ok(await count('pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))', [pid]))
    )
    for (const { closed } of sockets) assert.equal(await closed, 'io server disconnect')
    await doomed.kill()
  })
  const left = await postsLeft()
  assert.ok(left > POSTS / 4 && left <= POSTS / 2, `${left} posts are left`)

  const successor = await startWorker()
  await untilItPasses(async () => assert.equal(await count('users WHERE id = $1', [leaver.id]), 0))
  const statuses = await stopShow()

  assert.deepEqual(new Set(statuses), new Set([200, 201]))
  assert.equal(await count(`posts WHERE text = 'Live'`), statuses.length / 2)
  assert.doesNotMatch(doomed.output() + successor.output(), /deadlock/)
  assert.equal(
    await count('pg_stat_database WHERE datname = current_database() AND deadlocks > 0'),
    0
  )
  assert.deepEqual(await columnsHolding(db, ['zephyr', leaver.handle, leaver.email]), [])
  assert.deepEqual(await miscounts(db), [])
})
