import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, test } from 'node:test'

import { pick } from 'es-toolkit'
import { z } from 'zod'

import { startServer } from '../../../test/support/server.js'
import { addEpisode } from '../../../test/support/timeline.js'
import { encodeCursor } from './paging.js'

const BROKEN_TEXTS = ['night\0owl', 'night\ud83dowl']
const ODD_TEXTS = [
  ...['', `'"\\%_{,}`, '-1', '1.5', '1e400', '2147483648', '9'.repeat(30), 'x'.repeat(5000)],
  ...['2027-02-30', '0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '30:00']
]
const ODD_VALUES = [null, true, -1, 0.5, 2 ** 31, 1e300, [], [null], { toString: 1 }]
const ODD_CURSORS = [null, -1, 2 ** 40, {}]
  .concat(['x', '\0', '1e999'].flatMap(key => [1, 2, 3].map(length => Array(length).fill(key))))
  .map(encodeCursor)

// Valid for every route, so that the one field under test is what decides the answer.
const GOOD_BODY = {
  email: 'ann@example.com',
  challengeId: randomUUID(),
  code: '12345678',
  handle: 'night_owl',
  language: 'en',
  name: 'Night Owls',
  genre: 'talk',
  airDate: '2026-01-10',
  text: 'Hello',
  optionIndex: 0,
  title: 'Tea',
  startsAt: new Date(Date.now() + 3 * 86_400_000).toISOString(),
  area: 'Leeds',
  capacity: 4,
  safetyAccepted: true,
  targetType: 'user',
  targetId: randomUUID(),
  reason: 'spam',
  pushToken: 'token',
  platform: 'android'
}

let server, operator, ids, routes
before(async () => {
  server = await startServer()
  operator = await server.listener({ role: 'operator' })
  routes = server.app.routeList.filter(route => !route.schema.hide)
  const [ann, bo] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  const post = await episode.post(ann, 'Tea?', { poll: { options: ['Yes', 'No'], duration: '1h' } })
  const create = async (person, path, fields) =>
    (await person.post(path, { ...GOOD_BODY, ...fields })).body.id
  ids = {
    programs: episode.programId,
    episodes: episode.id,
    posts: post.id,
    polls: post.poll.id,
    meetups: await create(operator, `/programs/${episode.programId}/meetups`),
    requests: await create(ann, '/requests', { name: 'Wanted' }),
    reports: await create(ann, '/reports', { targetId: bo.id }),
    users: bo.id
  }
})
after(() => server.close())

const pathOf = (route, id) =>
  route.url.replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${id ?? ids[kind] ?? randomUUID()}`)

async function call(route, { url = pathOf(route), headers, ...rest }) {
  const reply = await server.app.inject({
    method: route.method,
    url,
    headers: { authorization: `Bearer ${operator.token}`, ...headers },
    ...rest
  })
  if (reply.statusCode < 300 && route.method !== 'GET') await server.ageLimits()
  return { status: reply.statusCode, error: reply.statusCode >= 400 && reply.json().error }
}

const fieldsOf = schema =>
  schema ? Object.keys(z.toJSONSchema(schema, { io: 'input' }).properties ?? {}) : []

// Sends each value in each field of each route, and lists the answers that `isRight` turns down.
async function wrongAnswers(part, values, isRight) {
  const wrong = []
  for (const route of routes) {
    const fields = fieldsOf(route.schema[part])
    for (const [field, value] of fields.flatMap(name => values.map(one => [name, one]))) {
      const answer = await call(
        route,
        part === 'body'
          ? { body: { ...pick(GOOD_BODY, fields), [field]: value } }
          : { query: { ...(field === 'cursor' && { section: 'new' }), [field]: value } }
      )
      if (isRight(answer, field)) continue
      const shown = JSON.stringify(value).slice(0, 40)
      wrong.push(`${route.method} ${route.url} ${field}=${shown}: ${answer.status}`)
    }
  }
  return wrong
}

const namesTheField = ({ status, error }, field) =>
  status === 400
    ? error.code === 'invalid_code' || field in error.fields
    : status === 404 && field.endsWith('Id')
const isExplained = ({ status, error }) => status < 400 || (status < 500 && error.message)

test('a NUL or half a surrogate pair is refused in every field, by name', async () => {
  assert.deepEqual(await wrongAnswers('body', BROKEN_TEXTS, namesTheField), [])
  assert.deepEqual(await wrongAnswers('querystring', ['night\0owl'], namesTheField), [])
})

test('no odd cursor, number or date in a query is a server error', async () => {
  assert.deepEqual(
    await wrongAnswers('querystring', [...ODD_TEXTS, ...ODD_CURSORS], isExplained),
    []
  )
})

test('a malformed id is not found, on every route', async () => {
  for (const route of routes.filter(({ url }) => url.includes(':'))) {
    for (const id of ['42x', '%00', '%ED%A0%BD', '%', 'a'.repeat(500)]) {
      const { status, error } = await call(route, { url: pathOf(route, id) })
      assert.deepEqual([status, error.code], [404, 'not_found'], `${route.url} with ${id}`)
    }
  }
})

test('a body that is too large, not JSON or not an object is refused with the cause', async () => {
  for (const route of routes.filter(({ schema }) => schema.body)) {
    for (const [body, type, status, message] of [
      [JSON.stringify({ text: 'x'.repeat(65_536) }), 'application/json', 413, /64 KB/],
      ['{"text":', 'application/json', 400, /not valid JSON/],
      ['{"__proto__":{}}', 'application/json', 400, /not valid JSON/],
      [Buffer.from('{"text":"\xe9"}', 'latin1'), 'application/json', 400, /UTF-8/],
      ['[]', 'application/json', 400, /^body/],
      ['text=hello', 'text/plain', 415, /application\/json/]
    ]) {
      const answer = await call(route, { body, headers: { 'content-type': type } })
      assert.equal(answer.status, status, route.url)
      assert.match(answer.error.message, message)
    }
  }
})

test('an empty body is answered with the fields that it lacks', async () => {
  for (const route of routes.filter(({ schema }) => schema.body?.safeParse({}).error)) {
    for (const headers of [{}, { 'content-type': 'application/json' }]) {
      const { status, error } = await call(route, { headers })
      assert.equal(status, 400, route.url)
      assert.ok(fieldsOf(route.schema.body).includes(Object.keys(error.fields)[0]), route.url)
    }
  }
})

test('no odd value in a body is a server error', async () => {
  assert.deepEqual(await wrongAnswers('body', [...ODD_TEXTS, ...ODD_VALUES], isExplained), [])
})
