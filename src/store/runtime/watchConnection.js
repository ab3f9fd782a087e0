import { isAnyOf } from '@reduxjs/toolkit'
import { setupListeners } from '@reduxjs/toolkit/query/react'

import { backoffMs } from '../../tools/backoff.js'
import { request } from '../api/request.js'
import { cameOnline, selectOnline, wentOffline } from './runtimeSlice.js'
import { cameToForeground, connectionDoubted, networkLost, wentToBackground } from './signals.js'

// Online means that our server answers. What the device says of its network is only a hint.
export function watchConnection({ store: { dispatch, getState }, services, listen, onStop }) {
  const online = () => selectOnline(getState())

  listen({
    matcher: isAnyOf(wentOffline, connectionDoubted),
    async effect(action, { cancelActiveListeners, delay }) {
      cancelActiveListeners()
      const askServer = () => dispatch(request({ path: '/health' }))
      let answer = connectionDoubted.match(action) ? await askServer() : {}
      for (let failures = 1; !online(); failures++) {
        await delay(backoffMs(failures, answer.error))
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
