// What one connection may cost, whether or not it has signed in.
import { every } from './paced.js'
import { parser } from './parser.js'

const CHECK_MS = 5000
const PACKETS_PER_CHECK = 100
const STALLED_CHECKS = 2
const GOODBYE_MS = 1000

export const CONNECTION_OPTIONS = {
  transports: ['websocket'],
  serveClient: false,
  parser,
  maxHttpBufferSize: 1024,
  connectTimeout: 30_000
}

export function watchConnections(hub) {
  const { engine } = hub.io
  const watched = new Set()

  engine.on('connection', connection => {
    const { socket: stream } = connection.request
    if (hub.signal.aborted) return stream.destroy()

    const watch = { stream, packets: 0, bytesWritten: 0, stalledChecks: 0 }
    watched.add(watch)
    stream.once('close', () => watched.delete(watch))
    connection.on('packet', () => {
      if (++watch.packets > PACKETS_PER_CHECK) connection.close(true)
    })
  })

  // Engine.IO hands the stream nothing more until its last write is through. A reader that has
  // stopped is cut off, and catches up from the feed when it comes back.
  function check() {
    for (const watch of watched) {
      const { writableLength, bytesWritten } = watch.stream
      const stalled = writableLength > 0 && bytesWritten === watch.bytesWritten
      watch.stalledChecks = stalled ? watch.stalledChecks + 1 : 0
      watch.bytesWritten = bytesWritten
      watch.packets = 0
      if (watch.stalledChecks >= STALLED_CHECKS) watch.stream.destroy()
    }
  }
  every(hub, CHECK_MS, check)

  // Closing the transport, not the socket, tells clients to reconnect by themselves.
  hub.signal.addEventListener('abort', () => {
    engine.close()
    setTimeout(() => watched.forEach(({ stream }) => stream.destroy()), GOODBYE_MS).unref()
  })
}
