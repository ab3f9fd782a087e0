import { mapValues } from 'es-toolkit'

import { LIMITS } from './kinds.js'

export default async function limitJobs(app) {
  app.jobs.define(
    'sweep_rate_limits',
    () =>
      app.db.query(
        `DELETE FROM rate_limits WHERE (subject, kind) IN (
           SELECT subject, kind FROM rate_limits
           WHERE now() - make_interval(secs => ($1::jsonb ->> kind)::int) >= ALL (hits)
           FOR UPDATE SKIP LOCKED)`,
        [mapValues(LIMITS, limit => limit.seconds)]
      ),
    { cron: '*/10 * * * *' }
  )
}
