import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'

// This folder has no PostgreSQL socket, so the developer's own database is never reached.
const NO_DATABASE = `postgres:///?${new URLSearchParams({ host: import.meta.dirname })}`

const startDev = port =>
  promisify(execFile)(process.execPath, [join(import.meta.dirname, 'main.js')], {
    env: { DATABASE_URL: NO_DATABASE, PORT: String(port) }
  })

test('with PostgreSQL down, one line says what to do', () =>
  assert.rejects(startDev(0), { code: 1, stderr: /^PostgreSQL does not answer.*Start it.*\n$/ }))

test('with the port taken, one line says what to do', async t => {
  const other = createServer().listen(0, '127.0.0.1')
  t.after(() => other.close())
  await once(other, 'listening')
  await assert.rejects(startDev(other.address().port), {
    code: 1,
    stderr: /^Port \d+ is taken.*set PORT.*\n$/
  })
})
