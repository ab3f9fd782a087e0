import { z } from 'zod'

// Each type of notification, and the setting that switches it off.
export const KIND_OF_TYPE = {
  reply: 'replies',
  reaction: 'reactions',
  on_air: 'onAir',
  program_posts: 'programPosts',
  meetup_changed: 'meetups',
  meetup_cancelled: 'meetups',
  meetup_removed: 'meetups',
  meetup_reminder: 'meetupReminders',
  request_approved: 'requests',
  request_rejected: 'requests',
  report_reviewed: 'reports'
}

export const NOTIFICATION_TYPES = Object.keys(KIND_OF_TYPE)
export const NOTIFICATION_KINDS = [...new Set(Object.values(KIND_OF_TYPE))]

export const notificationSettingsInput = z.partialRecord(z.enum(NOTIFICATION_KINDS), z.boolean())

// Without ids, everything is marked.
export const readMarksInput = z.object({ ids: z.array(z.guid()).max(200).optional() })

export const deviceInput = z.object({
  pushToken: z.string().regex(/^[\x21-\x7e]{1,1024}$/, 'Use 1 to 1024 ASCII characters.'),
  platform: z.enum(['ios', 'android', 'web'])
})

// What a system notification or a push carries, so that a press can open the right place. A
// cancellation outlives its meetup, and then leads to the program.
export function linksOf({ id, type, programId, episodeId, postId, meetupId, meetupTitle }) {
  const links = { id, type, programId, episodeId, postId, meetupId: meetupTitle && meetupId }
  return Object.fromEntries(Object.entries(links).filter(([, value]) => value))
}
