import fp from 'fastify-plugin'

import { enqueue } from '../jobs/enqueue.js'
import { startWorker } from '../jobs/worker.js'

// Building the server defines its jobs. Like listening, running them is up to the entry point.
export const jobQueue = fp(async app => {
  const taskList = {}
  const cronItems = []
  const firstJobs = []
  let stopWorker

  app.decorate('jobs', {
    taskList,

    define(name, handler, { cron, atStart } = {}) {
      if (name in taskList) throw new Error(`The job ${name} is defined twice`)
      taskList[name] = handler
      if (cron) cronItems.push({ task: name, match: cron, options: { jobKey: name } })
      if (atStart) firstJobs.push(name)
    },

    async start() {
      for (const name of firstJobs) await enqueue(app.db, name, {}, { jobKey: name })
      stopWorker = startWorker(app, { taskList, cronItems })
    }
  })

  app.addHook('onClose', async () => stopWorker?.())
})
