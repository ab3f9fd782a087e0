import { EventEmitter, once } from 'node:events'
import { setTimeout as delay } from 'node:timers/promises'

import { noop } from 'es-toolkit'
import { Logger, parseCronItems, run } from 'graphile-worker'

import { createPool } from '../db/pool.js'
import { rescueAbandonedJobs, showAlive } from './rescue.js'

const RESCUE_EVERY_MS = 3000
const RESTART_AFTER_MS = 1000

// Unbatched, a failure to record a job's outcome is an unhandled rejection that ends the process.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } }

// Runs jobs until the returned function is called.
export function startWorker({ db, log, settings }, { taskList, cronItems }) {
  const pgPool = createPool(settings.databaseUrl, {
    size: 3,
    timeoutMs: settings.databaseTimeoutMs
  })
  const warn = error => log.warn(`Jobs are paused: ${error.message}`)
  const options = {
    pgPool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: 3,
    pollInterval: 1000,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === 'error' && log.warn(message)),
    preset
  }
  let events
  let stopping = false

  // A worker that lost the database may hold a job that it never received, so it is replaced.
  async function workUntilInterrupted() {
    events = new EventEmitter()
    const interruptions = ['closing', 'stop', 'worker:getJob:error'].map(name => once(events, name))
    const signOfLife = await pgPool.connect()
    interruptions.push(once(signOfLife, 'error'))
    events.on('pool:create', ({ workerPool }) => showAlive(signOfLife, workerPool.id).catch(warn))
    try {
      const runner = await run({ ...options, events })
      await Promise.race(interruptions)
      // Stopping is refused when the runner has stopped by itself.
      await runner.stop().catch(noop)
      await runner.promise
    } finally {
      signOfLife.release(true)
    }
  }

  async function keepWorking() {
    while (!stopping) {
      await workUntilInterrupted().catch(warn)
      if (!stopping) await delay(RESTART_AFTER_MS)
    }
  }

  const working = keepWorking()
  const rescues = setInterval(() => rescueAbandonedJobs(db).catch(warn), RESCUE_EVERY_MS)

  return async function stop() {
    stopping = true
    clearInterval(rescues)
    events.emit('closing')
    await working
    await pgPool.end()
  }
}
