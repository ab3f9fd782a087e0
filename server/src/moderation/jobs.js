import { ALERT_OPERATOR, alertOperator, CHECK_REPORTS, checkReports } from './alerts.js'

export default async function moderationJobs(app) {
  app.jobs.define(CHECK_REPORTS, () => app.db.transaction(checkReports), {
    cron: '* * * * *',
    atStart: true
  })
  app.jobs.define(ALERT_OPERATOR, payload => alertOperator(app, payload))
}
