// A write never emits. It names what changed, and when its transaction commits every server
// process hears the ids and reads the rest for itself.
import { chunk } from 'es-toolkit'

export const CHANNELS = {
  episode: 'dialglow_episode',
  account: 'dialglow_account',
  notification: 'dialglow_notification'
}

// Keeps a payload under PostgreSQL's 8,000 bytes.
const KEYS_PER_PAYLOAD = 100

async function wake(tx, channel, keys) {
  if (keys.length === 0) return
  const payloads = chunk(keys, KEYS_PER_PAYLOAD).map(some => some.join(' '))
  await tx.query('SELECT pg_notify($1, unnest($2::text[]))', [channel, payloads])
}

// After an episode was corrected or removed, or its feed moved on.
export const wakeEpisodeRecord = (tx, episodeId) => wake(tx, CHANNELS.episode, [episodeId])

// After a session ended, or the user's status, role or view changed.
export const wakeAccount = (tx, userId) => wake(tx, CHANNELS.account, [userId])

// After notifications, each `{ id, userId }`, were written or grew.
export function wakeNotified(tx, notifications) {
  const keys = notifications.map(({ id, userId }) => `${userId}/${id}`)
  return wake(tx, CHANNELS.notification, keys)
}
