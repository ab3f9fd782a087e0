import { existsSync, readFileSync } from 'node:fs'

import closeWithGrace from 'close-with-grace'
import dotenv from 'dotenv'

import { openDatabase } from './db/index.js'
import { readSettings, SetupError } from './settings.js'

const DRAIN_MS = 20_000

// Runs an entry point with the settings. A mistake in the set-up is one line, not a stack.
export async function runEntry(main) {
  dotenv.config({ quiet: true })
  try {
    if (existsSync('.env') && readFileSync('.env').includes(0)) {
      throw new SetupError('.env is saved as UTF-16. Save it as UTF-8.')
    }
    await main(readSettings(process.env))
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error)
    process.exit(1)
  }
}

export async function checkDatabase({ databaseUrl, databaseTimeoutMs }) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new SetupError('Set DATABASE_URL, as in postgres://user:password@host/dialglow.')
  }
  const db = openDatabase(databaseUrl, { timeoutMs: databaseTimeoutMs })
  const { encoding, canCreate } = await db
    .row(
      `SELECT current_setting('server_encoding') AS encoding,
         has_database_privilege(current_database(), 'CREATE') AS can_create`
    )
    .catch(error => {
      throw new SetupError(
        error.code === 'ERR_INVALID_URL'
          ? 'DATABASE_URL cannot be read. Percent-encode any sign in its password, as in %23 for #.'
          : `Check DATABASE_URL, and that PostgreSQL is running. ${error.message}`
      )
    })
    .finally(db.close)
  if (!canCreate) {
    throw new SetupError('The role in DATABASE_URL must own its database: see createdb --owner.')
  }
  if (encoding !== 'UTF8') {
    throw new SetupError('The database must use UTF8. Make it with: createdb -E UTF8 -T template0')
  }
}

export function explainListenError(error) {
  if (error.syscall !== 'listen') throw error
  throw new SetupError(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is taken. Stop what uses it, or set PORT to another.`
      : `Check HOST and PORT: ${error.message}`
  )
}

// Listens and runs jobs. On SIGTERM or SIGINT, finishes what has begun and exits.
export async function serve(app, { host, port }) {
  // After a restart a whole room reconnects at once, which overflows the default backlog of 511.
  const address = await app.listen({ host, port, backlog: 8192 }).catch(explainListenError)
  await app.jobs.start()
  closeWithGrace({ delay: DRAIN_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an unexpected error')
    await app.close()
  })
  return address
}
