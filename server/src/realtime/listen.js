import { setTimeout as delay } from 'node:timers/promises'

import { noop } from 'es-toolkit'
import pg from 'pg'

const HEARTBEAT_MS = 1000
const SILENCE_MS = 5000
const RECONNECT_MS = 500

// Calls `handlers[channel](id)` for each wake-up. Those sent while the connection was down are
// gone, so `catchUp` is called after every attempt to connect, and stands in for them until one
// succeeds. Resolves after the first attempt.
export function listenForWakeUps({ databaseUrl, log, signal }, handlers, catchUp) {
  async function listenUntilLost(onListening) {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'dialglow wake-ups',
      connectionTimeoutMillis: SILENCE_MS,
      query_timeout: SILENCE_MS
    })
    const hangUp = () => client.end().catch(noop)
    signal.addEventListener('abort', hangUp)
    // The next heartbeat fails in its place.
    client.on('error', noop)
    client.on('notification', ({ channel, payload }) => handlers[channel](payload))
    try {
      await client.connect()
      for (const channel of Object.keys(handlers)) await client.query(`LISTEN ${channel}`)
      onListening()
      // A connection that only listens would never notice a database that has gone silent.
      for (;;) {
        await delay(HEARTBEAT_MS, undefined, { signal })
        await client.query('SELECT')
      }
    } finally {
      signal.removeEventListener('abort', hangUp)
      hangUp()
    }
  }

  async function keepListening(afterAttempt) {
    for (;;) {
      const error = await listenUntilLost(afterAttempt).catch(reason => reason)
      if (signal.aborted) return
      log.warn(`Lost the database's wake-ups: ${error.message || error.code}`)
      afterAttempt()
      await delay(RECONNECT_MS)
      if (signal.aborted) return
    }
  }

  return new Promise(resolve => keepListening(() => resolve(catchUp())))
}
