import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync, readdirSync } from 'node:fs'
import { test } from 'node:test'

import { openDatabase } from '../../server/src/db/index.js'
import { createDatabase } from '../support/database.js'
import { startServer } from '../support/server.js'
import { missingBelongings } from './belongings.js'

const folder = `${import.meta.dirname}/../fixtures`

for (const dump of readdirSync(folder).filter(file => file.endsWith('.dump'))) {
  test(`everything in ${dump} is found again after the migrations`, async t => {
    const database = await createDatabase()
    execFileSync('pg_restore', [
      '--no-owner',
      '--single-transaction',
      '--dbname',
      database.databaseUrl,
      `${folder}/${dump}`
    ])

    // The fixture grows older, and its listeners must not look idle.
    const db = openDatabase(database.databaseUrl)
    await db.query('UPDATE sessions SET last_used_at = now()').finally(db.close)

    const server = await startServer({ database })
    t.after(server.close)
    const belongings = JSON.parse(readFileSync(`${folder}/${dump.replace(/dump$/, 'json')}`))
    assert.deepEqual(await missingBelongings(server.url, belongings), [])
  })
}
