import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'

import { nameKey, searchKey } from '@dialglow/rules/names'

// A zone where it is about noon, so that the date can't turn during a test.
const hoursPastNoon = new Date().getUTCHours() - 12
export const MIDDAY_ZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`

// A program that a new listener creates through the API.
export async function addProgram(server, fields) {
  const creator = await server.listener()
  const given = { name: randomUUID(), genre: 'talk', allowSimilar: true, ...fields }
  const { status, body } = await creator.post('/programs', given)
  assert.equal(status, 201, JSON.stringify(body))
  const path = `/programs/${body.id}`

  return {
    ...body,
    creator,
    path,
    addEpisode: async episode => (await creator.post(`${path}/episodes`, episode)).body,
    episodes: async () => (await creator.get(`${path}/episodes?limit=200`)).body.items
  }
}

// Many at once, each more popular than the one before.
export const insertPrograms = (db, names) =>
  db.query(
    `INSERT INTO programs (name, name_normalized, name_loose, score7d, genre)
     SELECT *, 'talk' FROM unnest($1::text[], $2::text[], $3::text[]) WITH ORDINALITY`,
    [names, names.map(nameKey), names.map(searchKey)]
  )

export async function readAllPages(listener, path, query) {
  const items = []
  let page = {}
  do {
    const after = page.next ? { cursor: page.next } : {}
    page = (await listener.get(`${path}?${new URLSearchParams({ ...query, ...after })}`)).body
    items.push(...page.items)
  } while (page.next)
  return items
}
