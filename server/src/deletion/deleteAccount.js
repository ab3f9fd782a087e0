import { eraseAccount } from '../accounts/index.js'
import { enqueue } from '../jobs/enqueue.js'
import { cancelMeetupsHostedBy, eraseFromMeetups } from '../meetups/index.js'
import { eraseFromNotifications } from '../notifications/index.js'
import { eraseDayNotes, eraseFromPrograms } from '../programs/index.js'
import { wakeAccount } from '../realtime/wake.js'
import { eraseFromRequests } from '../requests/index.js'
import { episodesTouchedBy, eraseFromEpisode } from '../timeline/index.js'
import { eraseFromReports } from './eraseFromReports.js'

export const ERASE_USER = 'erase_user'

// The account itself goes last, so that a job that was cut short still finds what is left.
const ERASURES = [
  eraseFromMeetups,
  eraseFromRequests,
  eraseFromPrograms,
  eraseFromNotifications,
  eraseAccount
]

// From this commit on, everything of theirs is hidden, and they can write nothing more.
export async function markDeleted(tx, userId) {
  const { rowCount } = await tx.query(
    `UPDATE users SET status = 'deleted' WHERE id = $1 AND status <> 'deleted'`,
    [userId]
  )
  if (rowCount === 0) return
  await tx.query('DELETE FROM sessions WHERE user_id = $1', [userId])
  await eraseFromReports(tx, userId)
  await cancelMeetupsHostedBy(tx, userId)
  await eraseDayNotes(tx, userId)
  await wakeAccount(tx, userId)
  await enqueue(tx, ERASE_USER, { userId })
}

// Each step commits by itself, so no live room waits long, and each is harmless to repeat.
export async function eraseUser(db, userId) {
  for (const episodeId of await episodesTouchedBy(db, userId)) {
    let more = true
    while (more) more = await db.transaction(tx => eraseFromEpisode(tx, episodeId, userId))
  }
  for (const erase of ERASURES) await db.transaction(tx => erase(tx, userId))
}
