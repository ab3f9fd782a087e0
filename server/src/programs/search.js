import { forgivesTypo, matchWithTypo } from '@dialglow/rules/likeness'
import { nameKey, searchKey } from '@dialglow/rules/names'
import { z } from 'zod'

import { decodeCursor, encodeCursor } from '../http/paging.js'
import { holding, nearest } from './nameIndex.js'
import { PROGRAM_COLUMNS, VISIBLE } from './queries.js'
import { POPULARITY } from './sections.js'

// Up to this many matches are simply sorted. With more, walking down from the most popular program
// fills a page sooner. Either way the work hardly grows with the number of programs.
const FEW = 300

const MOST_POPULAR = POPULARITY.map(key => `p.${key} DESC`)
const offsetSchema = z.int32().nonnegative()

// Exact, then prefix, then popular, among the best of each of the conditions.
function rank(db, { viewerId, text, key, offset, limit }, conditions, ...params) {
  const order = `p.name_normalized = $2 DESC, p.name_loose = $3 DESC, p.name_loose ^@ $3 DESC`
  const best = conditions.map(
    ({ where, mixed }) => `(SELECT p.id FROM programs p WHERE ${VISIBLE} AND ${where}
      ORDER BY ${mixed ? `${order},` : ''} ${MOST_POPULAR} LIMIT $4::bigint + $5::bigint)`
  )
  return db.rows(
    `SELECT ${PROGRAM_COLUMNS} FROM programs p WHERE p.id = ANY (ARRAY(${best.join(' UNION ')}))
     ORDER BY ${order}, ${MOST_POPULAR} OFFSET $4 LIMIT $5`,
    [viewerId, nameKey(text), key, offset, limit + 1, ...params]
  )
}

const rankAmong = (db, search, ids) =>
  rank(db, search, [{ where: 'p.id = ANY ($6)', mixed: true }], ids)

const rankAll = (db, search) =>
  rank(db, search, [
    { where: 'p.name_loose = $3', mixed: true },
    { where: 'p.name_loose ^@ $3' },
    { where: 'strpos(p.name_loose, $3) > 0' }
  ])

// One slip leaves one half of the query whole, unless it swaps the two characters in the middle.
async function findWithTypo(db, key) {
  const characters = [...key]
  const middle = Math.floor(characters.length / 2)
  const [front, back] = [characters.slice(0, middle), characters.slice(middle)]
  const swapped = [...front.slice(0, -1), back[0], front.at(-1), ...back.slice(1)]
  const sources = [nearest('$1'), ...['$2', '$3', '$4'].map(part => holding(part, FEW))]
  const candidates = await db.rows(
    `SELECT id, name_loose FROM programs WHERE id = ANY (ARRAY(${sources.join(' UNION ')}))`,
    [key, ...[front, back, swapped].map(part => part.join(''))]
  )
  const matches = matchWithTypo(key)
  return candidates.filter(program => matches(program.nameLoose)).map(program => program.id)
}

async function find(db, search) {
  const { viewerId, key } = search
  if (key === '') return []
  const { ids } = await db.row(
    `WITH holders AS ${holding('$2', FEW)}
     SELECT CASE WHEN count(*) < ${FEW} THEN ARRAY(
       SELECT p.id FROM programs p
       WHERE p.id = ANY (ARRAY(TABLE holders)) AND strpos(p.name_loose, $2) > 0 AND ${VISIBLE}
     ) END AS ids FROM holders`,
    [viewerId, key]
  )
  if (ids === null) return rankAll(db, search)
  const mistyped = ids.length === 0 && forgivesTypo(key)
  return rankAmong(db, search, mistyped ? await findWithTypo(db, key) : ids)
}

export async function searchPrograms(db, viewerId, text, { cursor, limit }) {
  const offset = cursor ? decodeCursor(cursor, offsetSchema) : 0
  const rows = await find(db, { viewerId, text, key: searchKey(text), offset, limit })
  return {
    items: rows.slice(0, limit),
    next: rows.length > limit ? encodeCursor(offset + limit) : null
  }
}
