import pg from 'pg'

import { startProxy } from './proxy.js'

// Stands between a server and its database.
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl)
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const proxy = await startProxy(() => target)
  const credentials = new URLSearchParams({ user, ...(password && { password }) })
  return { ...proxy, databaseUrl: `postgres://127.0.0.1:${proxy.port}/${database}?${credentials}` }
}
