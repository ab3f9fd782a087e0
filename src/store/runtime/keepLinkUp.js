import { createAction, isAnyOf } from '@reduxjs/toolkit'

import { backoffMs } from '../../tools/backoff.js'
import { isPassing } from '../api/request.js'
import {
  refreshUser,
  selectOnboarded,
  selectToken,
  selectUserId,
  userUpdated
} from '../session/index.js'
import { changed } from '../workers.js'
import {
  cameOnline,
  linkClosed,
  linkOpened,
  selectOnline,
  selectStarted,
  started
} from './runtimeSlice.js'
import { cameToForeground, connectionDoubted, networkLost } from './signals.js'

const linkRefused = createAction('runtime/linkRefused')

const selectLinkToken = state =>
  selectStarted(state) && selectOnboarded(state) ? selectToken(state) : null

// Holds the realtime link open while a listener is signed in, and their own record fresh.
export function keepLinkUp({ store: { dispatch, getState }, services: { link }, listen, onStop }) {
  let refusals = 0

  function connect() {
    const token = selectLinkToken(getState())
    if (token) link.connect(token)
    else disconnect()
  }

  function disconnect() {
    link.disconnect()
    dispatch(linkClosed())
  }

  listen({ predicate: changed(selectLinkToken), effect: connect })
  listen({ matcher: isAnyOf(cameOnline, cameToForeground), effect: connect })
  // A socket on a network that has gone would look open until its ping timed out.
  listen({ actionCreator: networkLost, effect: disconnect })
  listen({
    actionCreator: linkRefused,
    async effect(action, { cancelActiveListeners, delay }) {
      cancelActiveListeners()
      await delay(backoffMs(++refusals))
      connect()
    }
  })

  // Each of these is a time at which an `account:changed` may have been missed.
  listen({
    matcher: isAnyOf(started, cameOnline, cameToForeground, linkOpened, linkRefused),
    async effect(action, { cancelActiveListeners, delay }) {
      cancelActiveListeners()
      for (let failures = 1; ; failures++) {
        const { error } = await dispatch(refreshUser())
        if (!error || !isPassing(error) || !selectOnline(getState())) return
        await delay(backoffMs(failures, error))
      }
    }
  })

  const handlers = {
    'link:up'() {
      refusals = 0
      dispatch(linkOpened())
    },
    'link:down'() {
      dispatch(linkClosed())
      if (selectLinkToken(getState())) dispatch(connectionDoubted())
    },
    'link:refused': () => dispatch(linkRefused()),
    'account:changed'(changes) {
      dispatch(userUpdated({ ...changes, id: selectUserId(getState()) }))
    }
  }
  Object.entries(handlers).forEach(entry => onStop(link.on(...entry)))
  onStop(() => link.disconnect())
}
