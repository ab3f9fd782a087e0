import { raise } from './raise.js'

export { noteTimelineActivity } from './digest.js'
export { notifyFollowers } from './followers.js'

export async function notify(tx, { userIds, type, actorId, ...about }) {
  const recipients = [...new Set(userIds)].filter(userId => userId && userId !== actorId)
  if (recipients.length === 0) return
  const { programId, episodeId, postId, meetupId, requestId, reportId } = about
  await raise(tx, {
    type,
    columns: [
      'program_id',
      'episode_id',
      'post_id',
      'meetup_id',
      'request_id',
      'report_id',
      'meetup_starts_at',
      'meetup_time_zone'
    ],
    select: `
      SELECT recipient, $2::uuid, $3::uuid, $4::uuid, $5::uuid, $6::uuid, $7::uuid,
             meetup.starts_at, meetup.time_zone
      FROM unnest($1::uuid[]) recipient LEFT JOIN meetups meetup ON meetup.id = $5`,
    params: [recipients, programId, episodeId, postId, meetupId, requestId, reportId]
  })
}

// Other people's notifications hold nothing of this user: their names are looked up when read.
export async function eraseFromNotifications(tx, userId) {
  await tx.query('DELETE FROM devices WHERE user_id = $1', [userId])
  await tx.query('DELETE FROM notifications WHERE user_id = $1', [userId])
}
