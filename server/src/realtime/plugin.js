import fastifyPlugin from 'fastify-plugin'
import { Server } from 'socket.io'

import { batchedReads } from '../db/batchedReads.js'
import { readFeedChanges } from '../timeline/index.js'
import { watchAccounts } from './accounts.js'
import { shareAirtime } from './airtime.js'
import { CONNECTION_OPTIONS, watchConnections } from './connections.js'
import { deliver } from './deliveries.js'
import { listenForWakeUps } from './listen.js'
import { openRooms } from './rooms.js'
import { CHANNELS } from './wake.js'

export default fastifyPlugin(async function realtime(app) {
  const closing = new AbortController()
  const io = new Server(app.server, CONNECTION_OPTIONS)
  const hub = {
    io,
    airtime: shareAirtime(io),
    readFeed: batchedReads(asked => readFeedChanges(app.db, asked)),
    db: app.db,
    databaseUrl: app.settings.databaseUrl,
    log: app.log,
    signal: closing.signal
  }

  watchConnections(hub)
  const accounts = watchAccounts(hub)
  const rooms = openRooms(hub)

  const handlers = {
    [CHANNELS.episode]: rooms.wake,
    [CHANNELS.account]: accounts.recheckUser,
    [CHANNELS.delivery]: deliveryId => deliver(hub, deliveryId)
  }
  function catchUp() {
    accounts.recheckAll()
    rooms.wakeAll()
  }

  app.addHook('onReady', async () => listenForWakeUps(hub, handlers, catchUp))
  // The HTTP server waits for open connections, and a socket never ends by itself.
  app.addHook('preClose', async () => closing.abort())
})
