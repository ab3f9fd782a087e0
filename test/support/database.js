import { randomBytes } from 'node:crypto'

import { dropDatabase, ensureDatabase } from '../../dev/postgres.js'

// An empty database of the caller's own. A server migrates it when it starts.
export async function createDatabase() {
  const name = `dialglow_test_${randomBytes(6).toString('hex')}`
  return { name, databaseUrl: await ensureDatabase(name), drop: () => dropDatabase(name) }
}
