import { afterEach, beforeEach, jest } from '@jest/globals'

import { openTimeline, selectPost, selectPostIds } from '../../src/store/timeline/index.js'
import { createMemoryBackend } from '../memory/index.js'
import { startDevice } from './device.js'

const NOW = Date.parse('2026-03-08T09:00:00Z')

// Lets `ms` go by on the test's clock, and everything that was due happen.
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

// For Jest: stores on the in-memory API, with a clock that moves only when the test says so.
export function setUpWorld() {
  const devices = []

  const world = {
    addEpisode: ({ minutesAgo = 600 } = {}) =>
      world.backend.insert('episodes', {
        programId: world.backend.insert('programs', { name: 'Night Owls' }).id,
        startAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
        durationMinutes: 120
      }),

    say: (text, rest) =>
      world.backend.feed.addPost(world.bob.user, world.episode, { text, ...rest }),

    sayMany: (count, restOf) =>
      Array.from({ length: count }, (_, at) => world.say(`${at}`, restOf?.(at))),

    callsTo: pattern =>
      world.backend.calls.filter(({ method, path }) => pattern.test(`${method} ${path}`)),

    // Ann's, unless another `session` (or null) is given.
    async startDevice(options) {
      const { api, emitter } = world.backend
      const link = emitter.createLink()
      const device = await startDevice({ api, link, session: world.ann, ...options })
      devices.push(device)
      await pass()
      const post = id => device.select(selectPost, world.episode.id, id)
      return {
        ...device,
        post,
        inRoom: selector => device.select(selector, world.episode.id),
        texts: () => device.select(selectPostIds, world.episode.id).map(id => post(id).text),
        async open(at) {
          const close = device.dispatch(openTimeline(world.episode.id, at))
          await pass()
          return close
        }
      }
    },

    async enterRoom(at, options) {
      const device = await world.startDevice(options)
      return { ...device, close: await device.open(at) }
    },

    // Nothing answers until the returned function is called.
    killServer() {
      const revive = world.backend.fail(/./)
      world.backend.emitter.setUp(false)
      return () => {
        revive()
        world.backend.emitter.setUp(true)
      }
    }
  }

  beforeEach(() => {
    jest.useFakeTimers({ now: NOW })
    world.backend = createMemoryBackend()
    world.ann = world.backend.addListener({ handle: 'ann' })
    world.bob = world.backend.addListener({ handle: 'bob' })
    world.episode = world.addEpisode()
  })

  afterEach(async () => {
    await Promise.all(devices.splice(0).map(device => device.stop()))
    jest.useRealTimers()
  })

  return world
}

// The same API, but answers to matching calls pass through `meddle`, after the server has acted.
export const meddling = (api, pattern, meddle) => ({
  async request(call) {
    const answer = await api.request(call)
    return pattern.test(`${call.method} ${call.path}`) ? meddle(answer, call) : answer
  }
})
