import { notifyAttendees } from './announce.js'
import { contactAttendee } from './letters.js'

// A meetup that is busy right now is left for the next minute.
const markDone = db =>
  db.query(
    `UPDATE meetups SET status = 'done' WHERE id IN (
       SELECT id FROM meetups WHERE status = 'planned' AND starts_at <= now()
       FOR NO KEY UPDATE SKIP LOCKED)`
  )

const remindAttendees = db =>
  db.transaction(async tx => {
    const due = await tx.rows(
      `UPDATE meetups SET reminded = true WHERE id IN (
         SELECT id FROM meetups
         WHERE status = 'planned' AND NOT reminded AND starts_at <= now() + interval '24 hours'
         FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING *`
    )
    for (const meetup of due) await notifyAttendees(tx, meetup, 'meetup_reminder')
  })

export default async function meetupJobs(app) {
  app.jobs.define('contact_attendee', payload => contactAttendee(app, payload))
  app.jobs.define(
    'advance_meetups',
    async () => {
      await markDone(app.db)
      await remindAttendees(app.db)
    },
    { cron: '* * * * *', atStart: true }
  )
}
