import { problem } from '@dialglow/rules/problems'
import { storableString } from '@dialglow/rules/text'
import { z } from 'zod'

import { limitTo } from '../db/planning.js'
import { invalid } from './errors.js'

const badCursor = field => invalid(field, problem('invalid', 'Not a cursor that this list gave.'))

export const encodeCursor = value => Buffer.from(JSON.stringify(value)).toString('base64url')

export function decodeCursor(cursor, schema, field = 'cursor') {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw badCursor(field)
  }
}

// One page of `sql`, which has no ORDER BY or LIMIT of its own. `keys` name columns of its result
// that are never null and together unique. They travel as text, so times keep their microseconds.
export async function readPage(db, { sql, params = [], keys, descending }, { cursor, limit }) {
  const after = cursor ? decodeCursor(cursor, z.array(storableString).length(keys.length)) : []
  const placeholders = after.map((_, index) => `$${params.length + index + 2}`)
  const rows = await db
    .rows(
      `SELECT page.*, ARRAY[${keys.map(key => `${key}::text`)}] AS page_key FROM (${sql}) page
       ${cursor ? `WHERE (${keys}) ${descending ? '<' : '>'} (${placeholders})` : ''}
       ORDER BY ${keys.map(key => (descending ? `${key} DESC` : key))}
       ${limitTo(`$${params.length + 1}`)}`,
      [...params, limit + 1, ...after]
    )
    .catch(error => {
      // Class 22 means that a key did not fit its column's type.
      throw cursor && error.code?.startsWith('22') ? badCursor('cursor') : error
    })
  return {
    items: rows.slice(0, limit).map(({ pageKey, ...item }) => item),
    next: rows.length > limit ? encodeCursor(rows[limit - 1].pageKey) : null
  }
}
