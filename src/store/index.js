import { configureStore } from '@reduxjs/toolkit'
import { mapValues } from 'es-toolkit'
import { persistStore } from 'redux-persist'

import { api } from './api/index.js'
import { cacheSchema, cacheSlice } from './cache/index.js'
import { keepQueries } from './cache/keepQueries.js'
import { draftsSlice } from './drafts/draftsSlice.js'
import { keepDrafts } from './drafts/keepDrafts.js'
import { sendDrafts } from './drafts/sendDrafts.js'
import { followOtherTabs } from './followOtherTabs.js'
import { followPlayback } from './listening/followPlayback.js'
import { listeningSlice } from './listening/listeningSlice.js'
import { persisted } from './persisted.js'
import { runtimeSlice, started } from './runtime/index.js'
import { keepLinkUp } from './runtime/keepLinkUp.js'
import { watchConnection } from './runtime/watchConnection.js'
import { sessionSlice } from './session/index.js'
import { settingsSlice } from './settings/index.js'
import { followRooms } from './timeline/followRooms.js'
import { hearRooms } from './timeline/hearRooms.js'
import { tapsSlice } from './timeline/tapsSlice.js'
import { timelineReducer } from './timeline/timelineReducer.js'
import { createWorkers } from './workers.js'

const WORKERS = [
  watchConnection,
  keepLinkUp,
  keepQueries,
  followRooms,
  hearRooms,
  keepDrafts,
  sendDrafts,
  followPlayback,
  followOtherTabs
]

// `stop` ends everything that the store does by itself, and resolves once its state is stored.
export function createStore(services) {
  const { storage } = services
  const workers = createWorkers(services)
  const rows = {
    session: persisted(sessionSlice, storage),
    settings: persisted(settingsSlice, storage),
    cache: persisted(cacheSlice, storage, { schema: cacheSchema, throttle: 250 }),
    listening: persisted(listeningSlice, storage)
  }

  const store = configureStore({
    reducer: {
      ...mapValues(rows, row => row.reducer),
      drafts: draftsSlice.reducer,
      timeline: timelineReducer,
      taps: tapsSlice.reducer,
      runtime: runtimeSlice.reducer,
      api: api.reducer
    },
    middleware: defaults =>
      // The two checks walk the whole state on each action, which a busy room can't afford.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false
      })
        .prepend(workers.middleware)
        .concat(api.middleware),
    // Animation frames, the default, stop while the app is in the background.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } })
  })

  const persistor = persistStore(store, null, () => store.dispatch(started()))
  workers.start(WORKERS, { store, persistor, rows })

  async function stop() {
    workers.stop()
    store.dispatch(api.util.resetApiState())
    persistor.pause()
    await persistor.flush()
  }

  return { store, persistor, stop }
}
