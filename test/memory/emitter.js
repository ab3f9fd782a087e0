import { EventEmitter } from 'node:events'

export const overTheWire = value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value))

// Stands in for Socket.IO. `createLink` gives what the app's realtime link gives.
export function createEmitter({ userOf, canJoin }) {
  const sockets = new Set()
  let up = true

  const send = (accepts, event, payload) => {
    for (const socket of sockets) {
      if (up && accepts(socket)) socket.events.emit(event, overTheWire(payload))
    }
  }

  function createLink() {
    const socket = { events: new EventEmitter(), rooms: new Set() }
    return {
      async connect(token) {
        socket.user = await userOf(token)
        if (!socket.user) return socket.events.emit('link:refused')
        sockets.add(socket)
        if (up) socket.events.emit('link:up')
      },
      disconnect() {
        sockets.delete(socket)
        socket.rooms.clear()
      },
      async join(episodeId) {
        if (!up || !sockets.has(socket)) throw new Error('The link is down.')
        if (!canJoin(socket.user, episodeId)) return { error: { code: 'not_found' } }
        socket.rooms.add(episodeId)
        return {}
      },
      leave: episodeId => void socket.rooms.delete(episodeId),
      on(event, listener) {
        socket.events.on(event, listener)
        return () => void socket.events.off(event, listener)
      }
    }
  }

  return {
    createLink,
    toRoom: (episodeId, event, batch, acceptsUser = () => true) =>
      send(({ rooms, user }) => rooms.has(episodeId) && acceptsUser(user), event, {
        episodeId,
        ...batch
      }),
    toUser: (userId, event, payload) => send(({ user }) => user.id === userId, event, payload),
    setUp(isUp) {
      up = isUp
      for (const socket of sockets) {
        socket.rooms.clear()
        socket.events.emit(up ? 'link:up' : 'link:down')
      }
    }
  }
}
