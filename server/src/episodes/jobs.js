import { notifyFollowers } from '../notifications/index.js'
import { episodeOnAir } from './onAir.js'

async function announceEpisodes(db) {
  const started = await db.rows(
    `SELECT e.id, e.program_id FROM episodes e JOIN programs p ON p.id = e.program_id
     WHERE ${episodeOnAir('e')} AND NOT e.announced AND p.status = 'visible'`
  )
  // One at a time, since an episode's row is its room's write lock.
  for (const { id, programId } of started) {
    await db.transaction(async tx => {
      const { rowCount } = await tx.query(
        'UPDATE episodes SET announced = true WHERE id = $1 AND NOT announced',
        [id]
      )
      if (rowCount > 0) await notifyFollowers(tx, { programId, episodeId: id, type: 'on_air' })
    })
  }
}

export default async function episodeJobs(app) {
  // Shows start on the minute, and so does this.
  app.jobs.define('announce_episodes', () => announceEpisodes(app.db), {
    cron: '* * * * *',
    atStart: true
  })
}
