import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import pg from 'pg'

// Stands between a server and its database, so that a test can break the line.
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl)
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = new Set()
  let state = 'open'

  function relay(from, to) {
    sockets.add(from.setNoDelay())
    // A connection that has lost bytes stays silent for good, as after a router forgets it.
    let lost = false
    from.on('data', bytes => (lost ||= state === 'silent') || to.write(bytes))
    from.on('error', () => {})
    from.on('close', () => {
      sockets.delete(from)
      to.destroy()
    })
  }

  const proxy = createServer(client => {
    if (state === 'refusing') return client.destroy()
    const upstream = connect(target)
    relay(client, upstream)
    relay(upstream, client)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  const credentials = new URLSearchParams({ user, ...(password && { password }) })
  const cut = () => sockets.forEach(socket => socket.destroy())

  return {
    databaseUrl: `postgres://127.0.0.1:${proxy.address().port}/${database}?${credentials}`,
    cut,
    refuse() {
      state = 'refusing'
      cut()
    },
    silence: () => (state = 'silent'),
    restore: () => (state = 'open'),
    close() {
      proxy.close()
      cut()
    }
  }
}
