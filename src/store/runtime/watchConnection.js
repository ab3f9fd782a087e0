import { isAnyOf } from '@reduxjs/toolkit'
import { setupListeners } from '@reduxjs/toolkit/query/react'

import { backoffMs } from '../../tools/backoff.js'
import { request } from '../api/request.js'
import { cameOnline, selectOnline, wentOffline } from './runtimeSlice.js'
import { cameToForeground, connectionDoubted, networkLost, wentToBackground } from './signals.js'

// A connection that is lost again sooner than this carries on with its backoff.
const STEADY_MS = 2000

// Online means that our server answers. What the device says of its network is only a hint.
export function watchConnection({ store: { dispatch, getState }, services, listen, onStop }) {
  const online = () => selectOnline(getState())
  let failures = 0
  let onlineSince = 0

  listen({ actionCreator: cameOnline, effect: () => (onlineSince = Date.now()) })
  listen({
    matcher: isAnyOf(wentOffline, connectionDoubted),
    async effect(action, { cancelActiveListeners, delay }) {
      cancelActiveListeners()
      if (wentOffline.match(action) && Date.now() - onlineSince > STEADY_MS) failures = 0
      const askServer = () => dispatch(request({ path: '/health' }))
      let answer = connectionDoubted.match(action) ? await askServer() : {}
      while (!online()) {
        await delay(backoffMs(++failures, answer.error))
        if (!online()) answer = await askServer()
      }
    }
  })

  // Queries on screen are read again after a time offline or in the background.
  setupListeners(dispatch, (_, { onFocus, onOnline }) => {
    listen({ actionCreator: cameOnline, effect: () => dispatch(onOnline()) })
    listen({ actionCreator: cameToForeground, effect: () => dispatch(onFocus()) })
  })

  onStop(
    services.network.subscribe(connected => {
      if (connected !== online()) dispatch(connected ? connectionDoubted() : wentOffline())
      if (!connected) dispatch(networkLost())
    })
  )
  onStop(
    services.foreground.subscribe(active => {
      dispatch(active ? cameToForeground() : wentToBackground())
    })
  )
}
