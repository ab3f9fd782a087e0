import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { after, test } from 'node:test'

import { difference, once } from 'es-toolkit'

import { codeIn } from '../support/codes.js'
import { startServer } from '../support/server.js'
import { ACCESS_RULES, CALLERS } from './accessRules.js'
import { ask, decide, hostMeetup, itemsOf, ok, openRoom, report } from './scenes.js'

const QUERIES = { '/programs': '?section=new', '/artwork': '?name=Mailbag' }

// Any folder with an index.html gives the server its routes for the browser app.
const appFolder = join(import.meta.dirname, '../../web')
const server = await startServer({ settings: { appFolder } })
after(() => server.close())

// People, and the owner's records, each made when a request first names it.
async function newScene() {
  const [owner, stranger, bystander, outcast, newcomer, operator] = await server.listeners([
    ...[{}, {}, {}],
    { status: 'suspended' },
    { onboarded: false },
    { role: 'operator' }
  ])
  const episode = once(() => openRoom(owner))
  const post = once(async () => ask(owner, await episode(), 'Well?'))
  const reported = once(async () => report(bystander, 'post', await post()))
  const meetupOf = async (host, guest) => {
    const meetup = await hostMeetup(host, (await episode()).programId)
    return ok(guest.post(`/meetups/${meetup.id}/join`))
  }

  return {
    bystander,
    callers: { guest: server.guest, newcomer, owner, stranger, suspended: owner, operator },
    // A host can't leave, so that is tried on someone else's meetup.
    meetupToLeave: once(() => meetupOf(bystander, owner)),
    records: {
      programs: async () => ({ id: (await episode()).programId }),
      episodes: episode,
      posts: post,
      polls: async () => (await post()).poll,
      meetups: once(() => meetupOf(owner, bystander)),
      requests: once(() => ok(owner.post('/requests', { name: randomUUID() }))),
      reports: reported,
      users: () => bystander,
      suspensions: () => outcast,
      log: once(async () => {
        await ok(decide(operator, await reported(), 'remove'))
        return (await itemsOf(operator.get('/moderation/log?limit=1')))[0]
      }),
      artwork: () =>
        server.db.row(`INSERT INTO artwork (name_normalized, jpeg) VALUES ($1, 'x') RETURNING id`, [
          randomUUID()
        ])
    },
    async challenge() {
      const email = `${randomUUID()}@example.com`
      const { challengeId } = await ok(server.guest.post('/auth/code', { email }))
      return { challengeId, code: codeIn(server.outbox.at(-1).text) }
    }
  }
}

async function pathFor({ method, url }, scene) {
  const kind = url.match(/(\w+)\/:id/)?.[1]
  const record = await (url.endsWith('/leave') ? scene.meetupToLeave() : scene.records[kind]?.())
  const params = { id: record?.id, userId: scene.bystander.id, emojiKey: 'laugh' }
  const query = (method === 'GET' && QUERIES[url]) || ''
  return url.replace(/:(\w+)/g, (_, name) => params[name]).replace('*', '') + query
}

const setStatus = ({ id }, status) =>
  server.db.query(`UPDATE users SET status = $2 WHERE id = $1 AND status <> 'deleted'`, [
    id,
    status
  ])

async function outcomeOf(route, body, scene, kind) {
  const caller = scene.callers[kind]
  const path = await pathFor(route, scene)
  const input = typeof body === 'function' ? await body(scene) : body

  if (kind === 'suspended') await setStatus(caller, 'suspended')
  const answer = await caller.request(route.method, path, input)
  if (kind === 'suspended') await setStatus(caller, 'active')
  return answer.status < 400 ? 'ok' : `${answer.status} ${answer.body.error.code}`
}

let scene = await newScene()

const nameOf = ({ method, url }) => `${method} ${url}`

test('no rule is left over from a route that has gone', () => {
  assert.deepEqual(difference(Object.keys(ACCESS_RULES), server.app.routeList.map(nameOf)), [])
})

for (const route of server.app.routeList) {
  test(`${nameOf(route)} answers each kind of caller by its rule`, async () => {
    const [rule, body] = ACCESS_RULES[nameOf(route)] ?? []
    assert.ok(rule, 'Say who may call this route in test/safety/accessRules.js')

    const outcomes = {}
    for (const kind of CALLERS) {
      outcomes[kind] = await outcomeOf(route, body, scene, kind)
      if (outcomes[kind] === 'ok' && route.method !== 'GET') scene = await newScene()
    }
    assert.deepEqual(outcomes, rule)
  })
}
