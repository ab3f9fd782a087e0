import { setImmediate as nextTurn } from 'node:timers/promises'

import { chunk } from 'es-toolkit'

import { readDelivery } from '../notifications/read.js'
import { roomOf } from './accounts.js'

// Each is encoded for one person, and a show's thousands must not hold up its room.
const SENT_IN_A_TURN = 50

// Sends new notifications to those who are connected here. A missed one is still in their list.
export async function deliver({ io, db, log }, deliveryId) {
  const { sockets, adapter } = io.of('/')
  if (sockets.size === 0) return
  try {
    const due = await readDelivery(db, deliveryId, userId => adapter.rooms.has(roomOf(userId)))
    for (const some of chunk(due, SENT_IN_A_TURN)) {
      for (const { userId, notification } of some) {
        io.to(roomOf(userId)).emit('notification:new', notification)
      }
      await nextTurn()
    }
  } catch (error) {
    log.warn(`Notifications were not sent live: ${error.message}`)
  }
}
