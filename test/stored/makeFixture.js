// node test/stored/makeFixture.js NUMBER keeps what this release stores as test/fixtures/database-NUMBER.
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'

import { startServer } from '../support/server.js'
import { storeBelongings } from './belongings.js'

const fixture = `${import.meta.dirname}/../fixtures/database-${process.argv[2]}`

const server = await startServer()
try {
  writeFileSync(`${fixture}.json`, JSON.stringify(await storeBelongings(server)), { flag: 'wx' })
  execFileSync('pg_dump', ['--format=custom', '--file', `${fixture}.dump`, server.databaseUrl])
} finally {
  await server.close()
}
