// The job exists only if `tx` commits. It may run more than once, and its payload holds ids only.
export async function enqueue(tx, name, payload = {}, { runAt, jobKey, jobKeyMode } = {}) {
  await tx.query(
    `SELECT FROM graphile_worker.add_job($1, $2::json,
       run_at => $3, job_key => $4, job_key_mode => $5)`,
    [name, JSON.stringify(payload), runAt, jobKey, jobKeyMode ?? 'replace']
  )
}
