import { randomUUID } from 'node:crypto'

import { memoize } from 'es-toolkit'
import { match } from 'path-to-regexp'

import { createEmitter, overTheWire } from './emitter.js'
import { Refusal, checkAccess, found, parse } from './refusals.js'
import { accountRoutes } from './routes/accounts.js'
import { meetupRoutes } from './routes/meetups.js'
import { notificationRoutes } from './routes/notifications.js'
import { programRoutes } from './routes/programs.js'
import { requestRoutes } from './routes/requests.js'
import { safetyRoutes } from './routes/safety.js'
import { timelineRoutes } from './routes/timeline.js'
import { createTroubles } from './troubles.js'

const AREAS = [
  accountRoutes,
  programRoutes,
  timelineRoutes,
  requestRoutes,
  meetupRoutes,
  notificationRoutes,
  safetyRoutes
]

// An API that lives in memory, with the API client's interface. The contract tests hold it to
// what the real server answers.
export function createMemoryBackend() {
  const routes = []
  const calls = []
  const table = memoize(name => Object.assign(new Map(), { name }))
  const userOf = token => table('users').get(table('sessions').get(token))
  const { strike, ...troubles } = createTroubles()

  async function answer({ method = 'GET', path, query = {}, body, token }) {
    calls.push({ method, path, query, body })
    await strike(`${method} ${path}`)
    const route = found(routes.find(one => one.method === method && one.matches(path)))
    const user = userOf(token)
    checkAccess(route.access, user)
    const reply = { status: route.status ?? 200 }
    const input = route.body ? parse(route.body, overTheWire(body) ?? {}) : body
    const result = await route.handler(
      { user, token, query, params: route.matches(path).params, body: input },
      reply
    )
    return result === undefined ? { status: 204 } : { ...reply, body: result }
  }

  const backend = {
    ...troubles,
    calls,
    table,
    emitter: createEmitter({
      userOf,
      canJoin: (user, episodeId) => table('episodes').has(episodeId)
    }),

    api: {
      async request(request) {
        const reply = await answer(request).catch(error => {
          if (error instanceof Refusal) return error.answer
          throw error
        })
        return { ...overTheWire(reply), serverTime: Date.now() }
      }
    },

    route(call, options, handler) {
      const [method, path] = call.split(' ')
      routes.push({ ...options, method, matches: match(path), handler })
    },

    insert(name, fields) {
      const record = { id: randomUUID(), createdAt: new Date().toISOString(), ...fields }
      table(name).set(record.id, record)
      return record
    },

    all: name => [...table(name).values()],

    isHidden: (viewerId, targetId) =>
      backend
        .all('reports')
        .some(one => one.reporterId === viewerId && one.targetId === targetId) ||
      backend
        .all('blocks')
        .some(
          ({ blockerId, blockedId }) =>
            (blockerId === viewerId && blockedId === targetId) ||
            (blockerId === targetId && blockedId === viewerId)
        ),

    openSession(user) {
      const token = randomUUID()
      table('sessions').set(token, user.id)
      return { token, user }
    },

    addListener: fields =>
      backend.openSession(
        backend.insert('users', {
          handle: `listener_${table('users').size + 1}`,
          role: 'listener',
          status: 'active',
          view: 0,
          guidelinesAcceptedAt: new Date().toISOString(),
          ...fields
        })
      )
  }

  for (const addRoutes of AREAS) addRoutes(backend)
  return backend
}
