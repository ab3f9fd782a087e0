import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

import dotenv from 'dotenv'
import pg from 'pg'

import { SetupError } from '../server/src/settings.js'

dotenv.config({ quiet: true })

// A stock install on Linux trusts the current user on its socket, but wants a password over TCP.
function localServerUrl() {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env
  const hasSocket = folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)
  const host = PGHOST ?? ['/var/run/postgresql', '/tmp'].find(hasSocket) ?? 'localhost'
  return `postgres:///?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`
}

// DATABASE_URL lends its server and credentials, never its database.
export const urlOfDatabase = name =>
  (process.env.DATABASE_URL || localServerUrl()).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)

function adviceFor(error, { host, port, user }) {
  if (error.code === '42501') {
    return `The PostgreSQL role "${user}" may not create databases. Run: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`
  }
  if (error.code === '28000') {
    return `PostgreSQL does not accept the role "${user}". Create it with: sudo -u postgres createuser --createdb ${user}`
  }
  if (error.code === '28P01' || error.message.startsWith('SASL')) {
    return `PostgreSQL wants the right password for "${user}". Put it in DATABASE_URL, in .env.`
  }
  if (!(error instanceof pg.DatabaseError)) {
    return `PostgreSQL does not answer at ${host}:${port}. Start it (sudo service postgresql start), or set DATABASE_URL.`
  }
}

async function administer(work) {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 30_000
  })
  try {
    await client.connect()
    return await work(client)
  } catch (error) {
    const advice = adviceFor(error, client)
    throw advice ? new SetupError(advice) : error
  } finally {
    await client.end()
  }
}

// Creates the database if it is missing, and gives its address. The C locale is the least helpful
// one that a deployment may have, so what works here works anywhere.
export async function ensureDatabase(name) {
  await administer(async client => {
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [name])
    if (found.rowCount > 0) return
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`
    )
  })
  return urlOfDatabase(name)
}

export const dropDatabase = name =>
  administer(async client => {
    // WITH (FORCE) is refused to an ordinary role whenever autovacuum is at work there.
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name]
    )
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`)
  })
