import { seedAccounts } from '../../dev/seed/accounts.js'
import { buildServer } from '../../server/src/app.js'
import { clientFor } from './client.js'
import { createDatabase } from './database.js'
import { runJobs } from './jobs.js'

const TEST_SETTINGS = {
  // Several test files run at once within PostgreSQL's stock 100 connections.
  databasePoolSize: 5,
  databaseTimeoutMs: 120_000,
  smsRegions: ['JP', 'US', 'GB'],
  logLevel: 'error'
}

// The real server on loopback, with a database of its own. What it mails, texts or pushes lands in
// `outbox`. Jobs wait for `runJobs()`, unless the test calls `app.jobs.start()`.
export async function startServer({ settings, database, ...senders } = {}) {
  const { databaseUrl, drop } = database ?? (await createDatabase())
  const outbox = []
  const sender = channel => ({ send: async message => void outbox.push({ channel, ...message }) })

  const app = await buildServer({
    databaseUrl,
    mail: sender('mail'),
    sms: sender('sms'),
    push: sender('push'),
    ...senders,
    settings: { ...TEST_SETTINGS, ...settings }
  }).catch(async error => {
    await drop()
    throw error
  })
  const url = await app.listen({ host: '127.0.0.1', port: 0 })

  // `listener.at(otherUrl)` is the same person, talking to another process.
  const signedIn = (account, base = url) => ({
    ...account,
    ...clientFor(base, account.token),
    at: otherUrl => signedIn(account, otherUrl)
  })
  const listeners = async countOrList =>
    (await seedAccounts(app.db, countOrList)).map(account => signedIn(account))

  return {
    app,
    db: app.db,
    url,
    databaseUrl,
    outbox,
    guest: clientFor(url),
    listeners,
    listener: async (fields = {}) => (await listeners([fields]))[0],
    runJobs: options => runJobs(app, options),
    runJob: (name, payload = {}) => app.jobs.taskList[name](payload),
    ageLimits: (interval = '1 day') =>
      app.db.query(
        'UPDATE rate_limits SET hits = ARRAY(SELECT hit - $1::interval FROM unnest(hits) hit)',
        [interval]
      ),
    async close() {
      await app.close()
      await drop()
    }
  }
}
