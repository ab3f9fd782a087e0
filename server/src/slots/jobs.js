import { openDueEpisodes } from './open.js'

export default async function slotJobs(app) {
  app.jobs.define('open_slot_episodes', () => openDueEpisodes(app.db), {
    cron: '* * * * *',
    atStart: true
  })
}
