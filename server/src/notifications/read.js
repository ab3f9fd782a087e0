// Turns rows of ids into what each row's reader may see of them now.

import { NOTIFICATION_TYPES } from '@dialglow/rules/notifications'
import { z } from 'zod'

import { describedFor } from './described.js'

const maybe = z.string().nullable()

export const notificationSchema = z.object({
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  createdAt: z.string(),
  readAt: maybe,
  quiet: z.boolean().describe('The group grew, but its reader was alerted only lately'),
  programId: maybe,
  episodeId: maybe,
  postId: maybe,
  meetupId: maybe,
  requestId: maybe,
  programName: maybe,
  airDate: maybe,
  episodeTitle: maybe,
  postText: maybe,
  handles: z.array(z.string()).describe('The latest two of the people in it'),
  peopleCount: z.int(),
  count: z.int().describe('Posts or reactions in the group'),
  countCapped: z.boolean().describe('There are at least this many'),
  emojiKey: maybe.describe('The latest reaction'),
  meetupTitle: maybe.describe('Null once the meetup is hidden or gone'),
  meetupStartsAt: maybe,
  meetupTimeZone: maybe,
  requestName: maybe,
  requestReason: maybe
})

const DESCRIBE_OWN = { name: 'describe-own-notifications', text: describedFor('$3::uuid') }
const DESCRIBE_DELIVERY = { name: 'describe-delivery', text: describedFor('told.user_id') }

const describe = async (db, sql, rows, ...params) =>
  rows.length === 0 ? [] : db.rows(sql, [rows.map(({ id }) => id), ...params])

// Leaves out those with nothing to show. A group of posts is counted up to `postCap`.
export const describeNotifications = (db, userId, rows, postCap) =>
  describe(db, DESCRIBE_OWN, rows, postCap, userId)

// Thousands are described at once when a show starts, so fewer posts are counted than in the list.
const DELIVERY_POST_CAP = 10

export async function readDelivery(db, deliveryId, isRecipient) {
  const rows = await db.rows('SELECT id, user_id FROM notifications WHERE delivery_id = $1', [
    deliveryId
  ])
  const wanted = rows.filter(({ userId }) => isRecipient(userId))
  const described = await describe(db, DESCRIBE_DELIVERY, wanted, DELIVERY_POST_CAP)
  return described.map(({ userId, ...notification }) => ({ userId, notification }))
}
