import { createSlice } from '@reduxjs/toolkit'

// What is true of this run alone. None of it is stored.
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    started: false,
    connection: { online: true },
    linkUp: false,
    linkCount: 0,
    clockOffset: 0
  },
  reducers: {
    started(state) {
      state.started = true
    },
    cameOnline(state) {
      state.connection = { online: true }
    },
    wentOffline(state) {
      state.connection = { online: false }
    },
    linkOpened(state) {
      state.linkUp = true
      state.linkCount += 1
    },
    linkClosed(state) {
      state.linkUp = false
    },
    clockCompared(state, { payload }) {
      state.clockOffset = payload
    }
  },
  selectors: {
    selectStarted: state => state.started,
    // A new object for each spell online or offline.
    selectConnection: state => state.connection,
    selectOnline: state => state.connection.online,
    // Tells one connection of the realtime link from the next. Null while it is down.
    selectLinkId: state => (state.linkUp ? state.linkCount : null),
    selectClockOffset: state => state.clockOffset
  }
})

export const { started, cameOnline, wentOffline, linkOpened, linkClosed, clockCompared } =
  runtimeSlice.actions

export const { selectStarted, selectConnection, selectOnline, selectLinkId, selectClockOffset } =
  runtimeSlice.selectors

// The server's clock as last seen, in ms. It differs on each call: components use `useServerNow`.
export const selectServerNow = state => Date.now() + selectClockOffset(state)
