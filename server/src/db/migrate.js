import { fileURLToPath } from 'node:url'

import { Logger, runMigrations } from 'graphile-worker'
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate'

import { createPool } from './pool.js'

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url))

// Failures are thrown, so neither tool's narration is needed.
const quiet = () => {}

export async function migrate(databaseUrl) {
  const pool = createPool(databaseUrl)
  const client = await pool.connect()
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID])
    await runMigrations({ pgPool: pool, logger: new Logger(() => quiet) })
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet
    })
  } finally {
    client.release()
    await pool.end()
  }
}
