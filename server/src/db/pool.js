import pg from 'pg'

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ)

const types = new pg.TypeOverrides()
types.setTypeParser(DATE, String)
types.setTypeParser(INT8, Number)
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString())

const timeouts = timeoutMs => ({
  connectionTimeoutMillis: timeoutMs,
  statement_timeout: timeoutMs,
  // A process that was cut off must not keep its locks.
  idle_in_transaction_session_timeout: timeoutMs,
  // A database that has gone silent cannot report its own timeout.
  query_timeout: timeoutMs * 1.2
})

export function createPool(databaseUrl, { size = 4, timeoutMs } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    keepAlive: true,
    // Compiling a query takes far longer than any of ours takes to run.
    options: '-c jit=off -c timezone=UTC',
    types,
    ...(timeoutMs && timeouts(timeoutMs))
  })
  // A broken connection fails its next query and leaves the pool. Unheard, it ends the process.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  return pool
}
