export default async function queueJobs(app) {
  // The queue keeps a job that has used up its tries for ever. A week is enough to look into it.
  app.jobs.define(
    'sweep_failed_jobs',
    () =>
      app.db.query(
        `SELECT FROM graphile_worker.complete_jobs(ARRAY(
           SELECT id FROM graphile_worker.jobs
           WHERE attempts >= max_attempts AND run_at < now() - interval '7 days'))`
      ),
    { cron: '17 4 * * *' }
  )
}
