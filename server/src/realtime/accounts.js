// Who each socket is, for as long as their session lasts.
import { isEqual, keyBy, pick } from 'es-toolkit'

import { findSession, isOnboarded, sessionExpired } from '../accounts/sessions.js'
import { every, paced } from './paced.js'

const RECHECK_MS = 50
const EXPIRY_CHECK_MS = 1000

export const roomOf = userId => `user:${userId}`
const standingOf = user => pick(user, ['status', 'role', 'view', 'suspensionReason'])
const refusal = code => Object.assign(new Error(code), { data: { code } })

const readLiveSessions = (db, sessionIds) =>
  db.rows(
    `SELECT sessions.id, status, role, view, suspension_reason
     FROM sessions JOIN users ON users.id = user_id
     WHERE sessions.id = ANY($1) AND status <> 'deleted' AND NOT ${sessionExpired('sessions')}`,
    [sessionIds]
  )

const EXPIRED = {
  name: 'users-with-expired-sessions',
  text: `SELECT user_id FROM sessions WHERE ${sessionExpired('sessions')}`
}

async function admit({ db, log }, socket) {
  const user = await findSession(db, socket.handshake.auth.token).catch(error => {
    log.warn(`A socket could not sign in: ${error.message}`)
    throw refusal('unavailable')
  })
  if (!user) throw refusal('unauthorized')
  if (!isOnboarded(user)) throw refusal('onboarding_required')
  socket.data = { userId: user.id, sessionId: user.sessionId, standing: standingOf(user) }
}

export function watchAccounts(hub) {
  const { io, db } = hub
  const { sockets, adapter } = io.of('/')
  const unchecked = new Set()

  const checkSessions = paced(
    hub,
    () => RECHECK_MS,
    async () => {
      const checking = [...unchecked].filter(socket => socket.connected)
      unchecked.clear()
      if (checking.length === 0) return

      const sessionIds = checking.map(socket => socket.data.sessionId)
      const sessions = await readLiveSessions(db, sessionIds).catch(error => {
        checking.forEach(socket => unchecked.add(socket))
        throw error
      })
      const live = keyBy(sessions, session => session.id)
      // A batch that was read before a block must not arrive after the word to reload.
      await hub.airtime.untilSent()
      for (const socket of checking) {
        const session = live[socket.data.sessionId]
        if (!session) socket.disconnect(true)
        else if (!isEqual(socket.data.standing, standingOf(session))) {
          socket.data.standing = standingOf(session)
          socket.emit('account:changed', socket.data.standing)
        }
      }
    }
  )

  function recheck(socketIds = []) {
    for (const id of socketIds) unchecked.add(sockets.get(id))
    if (unchecked.size > 0) checkSessions()
  }
  const recheckUser = userId => recheck(adapter.rooms.get(roomOf(userId)))

  io.use((socket, next) => admit(hub, socket).then(() => next(), next))
  io.on('connection', socket => {
    socket.join(roomOf(socket.data.userId))
    // A wake-up that came while it was signing in found no socket.
    recheck([socket.id])
  })

  // Time ends a session without any write, so nothing wakes us for it.
  const checkExpiry = paced(
    hub,
    () => 0,
    async () => {
      if (sockets.size === 0) return
      for (const { userId } of await db.rows(EXPIRED)) recheckUser(userId)
    }
  )
  every(hub, EXPIRY_CHECK_MS, checkExpiry)

  return { recheckUser, recheckAll: () => recheck(sockets.keys()) }
}
