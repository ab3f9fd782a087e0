import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import fc from 'fast-check'

import { createApiClient } from '../../src/services/apiClient.js'
import { createRealtimeLink } from '../../src/services/realtimeLink.js'
import { openTimeline, selectPost, selectPostIds } from '../../src/store/timeline/index.js'
import { startDevice } from '../store/device.js'
import { startServer } from '../support/server.js'
import { miscounts } from './audit.js'
import { untilItPasses } from '../support/eventually.js'
import { createModel } from './model.js'
import { MOVES } from './moves.js'
import { ok, openRoom } from './scenes.js'

const SEEDS = [1, 2]
const STEPS = 140
const STEPS_BETWEEN_CHECKS = 5
const LISTENERS = 5

// How much likelier than the rarest a move is. A night's posts must fit in one page.
const WEIGHTS = {
  ...{ post: 3, ask: 3, reply: 5, react: 14, vote: 7 },
  ...{ block: 2, unblock: 2, reportPost: 5, remove: 4, restore: 3 }
}

const step = fc.record({
  move: fc.constantFrom(
    ...Object.keys(MOVES).flatMap(move => Array(WEIGHTS[move] ?? 1).fill(move))
  ),
  dice: fc.array(fc.nat(), { minLength: 4, maxLength: 4 })
})

const server = await startServer()
await server.app.jobs.start()
const devices = []
after(async () => {
  await Promise.all(devices.map(device => device.stop()))
  await server.close()
})

const asModelled = ({ id, status, text, replyTo, reactionCounts, myReactions, poll }) =>
  status === 'removed'
    ? { id, status }
    : {
        id,
        status,
        text,
        quote: replyTo?.text ?? null,
        reactionCounts,
        myReactions,
        myVote: poll?.myVote ?? null,
        results: poll?.counts ?? null
      }

// Follows a room with `since` alone, as a client with no socket does.
function pollFeed(listener, episode) {
  let posts, cursor, view
  return async function read() {
    const query = cursor ? `?since=${cursor}` : ''
    const page = await ok(listener.get(`/episodes/${episode.id}/posts${query}`))
    if (!cursor) [posts, view] = [new Map(), page.view]
    cursor = page.view === view && page.cursor
    for (const id of page.removedIds ?? []) posts.delete(id)
    for (const post of page.items) posts.set(post.id, post)
    return !cursor || page.more ? read() : [...posts.values()].sort((a, b) => a.seq - b.seq)
  }
}

// A new listener with the room open twice: in the app's own store, and by polling.
async function arriveAt(episode) {
  const listener = await server.listener()
  const device = await startDevice({
    api: createApiClient({ baseUrl: server.url }),
    link: createRealtimeLink({ baseUrl: server.url }),
    session: { token: listener.token, user: await ok(listener.get('/me')) }
  })
  devices.push(device)
  device.dispatch(openTimeline(episode.id))

  const inStore = () =>
    device.select(selectPostIds, episode.id).map(id => device.select(selectPost, episode.id, id))
  return { ...listener, device, timelines: [pollFeed(listener, episode), inStore] }
}

// Gives the moves that were made.
async function playNight(seed) {
  const operator = await server.listener({ role: 'operator' })
  const episode = await openRoom(operator)
  const arrive = () => arriveAt(episode)
  const users = await Promise.all(Array.from({ length: LISTENERS }, arrive))
  const model = createModel()
  const night = { model, operator, episode, users, arrive, cases: new Map(), removals: new Set() }
  const made = []

  const steps = fc.sample(step, { seed, numRuns: STEPS, unbiased: true })
  for (const [index, { move, dice }] of steps.entries()) {
    const pick = list => list[dice.pop() % list.length]
    const user = pick(users)
    const other = pick(users.filter(one => one !== user))
    if ((await MOVES[move]({ ...night, user, other, pick })) !== false) made.push(move)

    if ((index + 1) % STEPS_BETWEEN_CHECKS > 0) continue
    for (const { id, timelines } of users) {
      await server.db.query('DELETE FROM rate_limits WHERE subject = $1', [id])
      for (const read of timelines) {
        await untilItPasses(async () =>
          assert.deepEqual((await read()).map(asModelled), model.timelineOf(id))
        )
      }
    }
  }
  return made
}

test('whatever happens in a room, everyone’s timeline is what the rules say', async () => {
  const made = await Promise.all(SEEDS.map(playNight))
  assert.deepEqual(new Set(made.flat()), new Set(Object.keys(MOVES)))
  assert.deepEqual(await miscounts(server.db), [])
})
