import { EventEmitter } from 'node:events'

import { Logger, runOnce } from 'graphile-worker'

import { createPool } from '../../server/src/db/pool.js'

const MAX_ROUNDS = 50

async function runDueJobs(app) {
  const failures = []
  const pgPool = createPool(app.settings.databaseUrl, { size: 1 })
  await runOnce({
    pgPool,
    taskList: app.jobs.taskList,
    noHandleSignals: true,
    events: new EventEmitter().on('job:error', ({ error }) => failures.push(error)),
    logger: new Logger(() => () => {})
  }).finally(() => pgPool.end())
  if (failures.length > 0) throw failures[0]
}

// Runs, one at a time, the jobs due within `ahead` and those that they queue. Throws if one fails.
export async function runJobs(app, { ahead = '10 seconds' } = {}) {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const { rowCount } = await app.db.query(
      `SELECT FROM graphile_worker.reschedule_jobs(run_at => now(), job_ids => ARRAY(
         SELECT id FROM graphile_worker.jobs
         WHERE run_at <= now() + $1::interval AND task_identifier = ANY($2)))`,
      [ahead, Object.keys(app.jobs.taskList)]
    )
    if (rowCount === 0) return
    await runDueJobs(app)
  }
  throw new Error('Jobs keep queueing one another')
}
