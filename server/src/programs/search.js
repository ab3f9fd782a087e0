import { forgivesTypo, matchWithTypo } from '@dialglow/rules/likeness'
import { nameKey, searchKey } from '@dialglow/rules/names'
import { z } from 'zod'

import { decodeCursor, encodeCursor } from '../http/paging.js'
import { holding, holdingAny, MOST_HOLDERS, nearest, typoProofParts } from './nameIndex.js'
import { PROGRAM_COLUMNS, VISIBLE } from './queries.js'
import { POPULARITY } from './sections.js'

const MOST_POPULAR = POPULARITY.map(key => `p.${key} DESC`)
const offsetSchema = z.int32().nonnegative()

// Exact, then prefix, then popular, among the best that each condition gives. Unless it is `mixed`
// of these kinds, its best are simply its most popular, which an index has in order.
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

async function findWithTypo(db, key) {
  const candidates = await db.rows(
    `SELECT id, name_loose FROM programs
     WHERE id = ANY (ARRAY(${nearest('$1')} UNION ${holdingAny('$2', '$3', '$4')}))`,
    [key, ...typoProofParts(key)]
  )
  const matches = matchWithTypo(key)
  return candidates.filter(program => matches(program.nameLoose)).map(program => program.id)
}

// A few matches are simply sorted. When there are many, walking down from the most popular program
// fills a page sooner. Either way the work hardly grows with the number of programs.
async function find(db, search) {
  const { viewerId, key } = search
  if (key === '') return []
  const { ids } = await db.row(
    `WITH holders AS ${holding('$2')}
     SELECT CASE WHEN count(*) < ${MOST_HOLDERS} THEN ARRAY(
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
