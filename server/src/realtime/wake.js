// A write never emits. It names what changed, and when its transaction commits every server
// process hears the id and reads the rest for itself.

export const CHANNELS = {
  episode: 'dialglow_episode',
  account: 'dialglow_account',
  delivery: 'dialglow_delivery'
}

const wake = (tx, channel, id) => tx.query('SELECT pg_notify($1, $2::uuid::text)', [channel, id])

// SQL, for the statement that moves an episode's feed on.
export const wakingEpisode = id => `pg_notify('${CHANNELS.episode}', ${id}::text)`

// After an episode was corrected or removed.
export const wakeEpisodeRecord = (tx, episodeId) => wake(tx, CHANNELS.episode, episodeId)

// After a program was renamed, removed or restored.
export const wakeEpisodesOf = (tx, programId) =>
  tx.query(`SELECT count(${wakingEpisode('id')}) FROM episodes WHERE program_id = $1`, [programId])

// After a session ended, or the user's status, role or view changed.
export const wakeAccount = (tx, userId) => wake(tx, CHANNELS.account, userId)

// After notifications were written under one delivery id.
export const wakeNotified = (tx, deliveryId) => wake(tx, CHANNELS.delivery, deliveryId)
