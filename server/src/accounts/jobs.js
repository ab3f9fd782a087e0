import { wakeAccount } from '../realtime/wake.js'
import { sessionExpired } from './sessions.js'

const SESSIONS_AT_ONCE = 1000

async function sweepSessions(tx) {
  const ended = await tx.rows(
    `DELETE FROM sessions WHERE id IN (
       SELECT id FROM sessions WHERE ${sessionExpired('sessions')}
       LIMIT ${SESSIONS_AT_ONCE} FOR UPDATE SKIP LOCKED)
     RETURNING user_id`
  )
  for (const { userId } of ended) await wakeAccount(tx, userId)
}

export default async function accountJobs(app) {
  app.jobs.define(
    'sweep_accounts',
    async () => {
      await app.db.query('DELETE FROM sign_in_codes WHERE expires_at <= now()')
      await app.db.query('DELETE FROM handle_holds WHERE expires_at <= now()')
      await app.db.transaction(sweepSessions)
    },
    { cron: '*/10 * * * *' }
  )
}
