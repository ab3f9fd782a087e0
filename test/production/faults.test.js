import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { range } from 'es-toolkit'

import { buildServer } from '../../server/src/app.js'
import { enqueue } from '../../server/src/jobs/enqueue.js'
import { createDatabase } from '../support/database.js'
import { startDatabaseProxy } from '../support/databaseProxy.js'
import { eventually } from '../support/eventually.js'
import { startServer } from '../support/server.js'
import { startServerProcess } from '../support/serverProcess.js'

let server
before(async () => (server = await startServer({ settings: { maxOpenRequests: 2 } })))
after(() => server.close())

async function startProcess(t, options) {
  const started = await startServerProcess({ databaseUrl: server.databaseUrl, ...options })
  t.after(started.kill)
  return started
}

// Whatever needs the table is caught in mid-flight until `work` ends.
const whileLocked = (table, work) =>
  server.db.transaction(async tx => {
    await tx.query(`LOCK ${table}`)
    const waiting = `SELECT FROM pg_locks WHERE relation = '${table}'::regclass AND NOT granted`
    return work(count => eventually(async () => (await tx.query(waiting)).rowCount >= count))
  })

const queueJob = jobKey => enqueue(server.db, 'sweep_accounts', {}, { jobKey })
const jobDone = key =>
  eventually(
    async () => !(await server.db.row('SELECT FROM graphile_worker.jobs WHERE key = $1', [key]))
  )

function assertComeBackLater({ status, body, headers }) {
  assert.deepEqual([status, body.error.code], [503, 'unavailable'])
  assert.ok(headers['retry-after'] >= 1)
}

test('several servers can start at once on an empty database', async t => {
  const { databaseUrl, drop } = await createDatabase()
  t.after(drop)
  for (const app of await Promise.all(range(3).map(() => buildServer({ databaseUrl })))) {
    const { statusCode } = await app.inject('/health')
    await app.close()
    assert.equal(statusCode, 200)
  }
})

test('an overloaded server turns new requests away, and finishes those it took', async () => {
  const ann = await server.listener()
  const taken = await whileLocked('artwork', async caught => {
    const slow = range(2).map(() => ann.get('/artwork?name=Slow'))
    await caught(2)
    assertComeBackLater(await ann.get('/me'))
    return slow
  })
  for (const reply of taken) assert.equal((await reply).status, 200)
  assert.equal((await ann.get('/me')).status, 200)
})

test('on SIGTERM a write under way is finished and answered before the process ends', async t => {
  const stopping = await startProcess(t)
  const ann = (await server.listener()).at(stopping.url)
  const { write, exit } = await whileLocked('program_requests', async caught => {
    const write = ann.post('/requests', { name: 'Last Orders' })
    await caught(1)
    const exit = stopping.close()
    await eventually(async () => (await ann.get('/health')).status === 503)
    return { write, exit }
  })
  assert.equal((await write).status, 201)
  assert.equal(await exit, 0)
})

test('a job is finished although its process was killed in the middle of it', async t => {
  const doomed = await startProcess(t)
  await whileLocked('handle_holds', async caught => {
    await queueJob('interrupted')
    await caught(1)
    await doomed.kill()
  })
  await startProcess(t)
  await jobDone('interrupted')
})

test('a job that has used up its tries is kept for a week', async () => {
  await server.db.query(
    `SELECT graphile_worker.reschedule_jobs(attempts => 1, job_ids => ARRAY[(graphile_worker.add_job(
       'hopeless', job_key => age, max_attempts => 1, run_at => now() - age::interval)).id])
     FROM unnest(ARRAY['6 days', '8 days']) age`
  )
  await server.runJob('sweep_failed_jobs')
  assert.deepEqual(
    await server.db.rows(`SELECT key FROM graphile_worker.jobs WHERE task_identifier = 'hopeless'`),
    [{ key: '6 days' }]
  )
})

test('a database that is lost, or goes silent, gives 503s, and then requests and jobs recover', async t => {
  const proxy = await startDatabaseProxy(server.databaseUrl)
  t.after(proxy.close)
  const survivor = await startProcess(t, {
    databaseUrl: proxy.databaseUrl,
    env: { DATABASE_TIMEOUT_MS: '3000' }
  })
  const ann = (await server.listener()).at(survivor.url)

  for (const fault of ['refuse', 'silence']) {
    const write = () => ann.post('/requests', { name: fault })
    await whileLocked('handle_holds', async caught => {
      await queueJob(fault)
      await caught(1)
      proxy[fault]()
    })
    const replies = await Promise.all([ann.get('/health'), write()])
    replies.forEach(assertComeBackLater)

    proxy.restore()
    await eventually(async () => (await write()).body.voteCount === 1)
    await jobDone(fault)
  }
})
