import { memoize, zipObject } from 'es-toolkit'
import pg from 'pg'

import { createPool } from './pool.js'

// Connection lost, out of resources, shut down or timed out, read-only after a failover, closed.
const UNAVAILABLE_STATES = /^(08|53|57|25P03|25006|55000)/

export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause })
  }
}

function rethrow(error) {
  const unavailable =
    error instanceof pg.DatabaseError
      ? UNAVAILABLE_STATES.test(error.code)
      : !(error instanceof TypeError)
  throw unavailable ? new DatabaseUnavailableError(error) : error
}

const keyOf = memoize(column => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()))

// `sql` is a string, or { name, text } for a hot statement that is worth preparing.
function queriesOn(connection) {
  const run = (sql, values, rowMode) =>
    connection.query({ name: sql.name, text: sql.text ?? sql, values, rowMode }).catch(rethrow)

  async function rows(sql, values) {
    const result = await run(sql, values, 'array')
    const keys = result.fields.map(field => keyOf(field.name))
    return result.rows.map(row => zipObject(keys, row))
  }

  return {
    query: (sql, values) => run(sql, values),
    rows,
    row: async (sql, values) => (await rows(sql, values))[0]
  }
}

export function openDatabase(databaseUrl, poolOptions) {
  const pool = createPool(databaseUrl, poolOptions)

  async function transaction(work) {
    const client = await pool.connect().catch(rethrow)
    const tx = queriesOn(client)
    let broken = false
    try {
      await tx.query('BEGIN')
      const result = await work(tx)
      await tx.query('COMMIT')
      return result
    } catch (error) {
      broken = error instanceof DatabaseUnavailableError
      if (!broken) await tx.query('ROLLBACK').catch(() => (broken = true))
      throw error
    } finally {
      client.release(broken)
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() }
}
