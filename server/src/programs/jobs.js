import { scorePrograms } from './score.js'

export default async function programJobs(app) {
  app.jobs.define('score_programs', () => scorePrograms(app.db), {
    cron: '*/5 * * * *',
    atStart: true
  })
}
