// graphile-worker leaves a dead worker's jobs locked for four hours. So each worker puts its id on
// a connection, and a job whose worker has no such connection is handed back to the queue.

export const showAlive = (client, workerId) =>
  client.query(
    `SELECT set_config('application_name', $1, false),
       set_config('tcp_keepalives_idle', '10', false),
       set_config('tcp_keepalives_interval', '5', false),
       set_config('tcp_keepalives_count', '3', false)`,
    [workerId]
  )

export const rescueAbandonedJobs = db =>
  db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
     WHERE locked_at < now() - interval '2 seconds'
       AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = locked_by)
     HAVING count(*) > 0`
  )
