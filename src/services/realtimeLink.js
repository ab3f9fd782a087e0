import { io } from 'socket.io-client'

const TIMEOUT_MS = 10_000

// The server's events, plus `link:up`, `link:down` and `link:refused`. A lost link comes back by
// itself, with backoff. A refused one waits for the next `connect`.
export function createRealtimeLink({ baseUrl }) {
  const socket = io(baseUrl || undefined, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: TIMEOUT_MS,
    reconnectionDelay: 1000,
    reconnectionDelayMax: 15_000
  })

  const linkEvents = {
    'link:up': handler => ({ connect: handler }),
    'link:down': handler => ({ disconnect: handler }),
    'link:refused': handler => ({
      disconnect: reason => reason === 'io server disconnect' && handler(),
      connect_error: () => !socket.active && handler()
    })
  }

  return {
    // Also cuts a backoff short.
    connect(token) {
      if (socket.connected && socket.auth.token === token) return
      socket.auth = { token }
      socket.disconnect().connect()
    },
    disconnect() {
      socket.disconnect()
    },
    join: episodeId => socket.timeout(TIMEOUT_MS).emitWithAck('episode:join', { episodeId }),
    leave(episodeId) {
      if (socket.connected) socket.emit('episode:leave', { episodeId }, () => {})
    },
    on(event, handler) {
      const handlers = Object.entries(linkEvents[event]?.(handler) ?? { [event]: handler })
      handlers.forEach(entry => socket.on(...entry))
      return () => handlers.forEach(entry => socket.off(...entry))
    }
  }
}
