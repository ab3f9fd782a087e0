import { isAnyOf } from '@reduxjs/toolkit'
import { throttle } from 'es-toolkit'

import { backoffMs } from '../../tools/backoff.js'
import { OFFLINE, isPassing } from '../api/index.js'
import { draftSent } from '../drafts/draftsSlice.js'
import { cameOnline, cameToForeground, selectLinkId, wentToBackground } from '../runtime/index.js'
import { selectView } from '../session/index.js'
import { changed, until } from '../workers.js'
import { batchArrived, catchUpWanted, feedRead, timelineClosed, timelineOpened } from './actions.js'
import { catchUp } from './catchUp.js'
import { copyTimeline } from './copies.js'
import { heatmapOutdated } from './endpoints.js'
import { reloadRoom } from './pages.js'
import { selectOpenEpisodeIds, selectRoom } from './selectors.js'

const POLL_EVERY_MS = 20_000
const COPY_EVERY_MS = 10_000

// Keeps each open room in step with the server: read it, join it, catch up, and from then on let
// the link carry it, or poll while there is none.
export function followRooms({ store, persistor, services: { link }, listen, onStop }) {
  const { dispatch, getState } = store
  const eachRoom = act => selectOpenEpisodeIds(getState()).forEach(id => dispatch(act(id)))

  async function follow({ episodeId, visit }, listener) {
    const room = () => selectRoom(getState(), episodeId)
    const isOpen = () => room().visit === visit
    const isOutdated = () => room().reload !== null || room().view !== selectView(getState())
    let joinedOn = null

    async function join() {
      const linkId = selectLinkId(getState())
      if (linkId === joinedOn) return {}
      joinedOn = null
      if (linkId === null) return {}
      const answer = await link.join(episodeId).catch(error => ({ error }))
      if (answer.error) return { error: OFFLINE }
      joinedOn = linkId
      return {}
    }

    async function getInStep() {
      if (isOutdated()) {
        const reloaded = await dispatch(reloadRoom(episodeId))
        if (!isOpen() || isOutdated()) return reloaded
      }
      const joined = await join()
      if (!isOpen() || isOutdated()) return {}
      const missedStats = joinedOn === null || joinedOn !== room().liveOn
      const caughtUp = await dispatch(catchUp(episodeId, joinedOn))
      if (caughtUp.error) return caughtUp
      if (missedStats) dispatch(heatmapOutdated(episodeId))
      return joined
    }

    for (let failures = 0; isOpen();) {
      // A jump that the reader asked for comes first, and may leave nothing to do.
      await until(listener, () => room().paging?.kind !== 'jump')
      const { nudges } = room()
      const { error } = isOpen() ? await listener.pause(getInStep()) : {}
      const isNudged = () => !isOpen() || room().nudges !== nudges
      failures = error ? failures + 1 : 0

      if (error?.retryAfter) await listener.delay(backoffMs(failures, error))
      else if (error && isPassing(error)) await until(listener, isNudged, backoffMs(failures))
      else if (error || joinedOn === null) await until(listener, isNudged, POLL_EVERY_MS)
      else if (!isOutdated()) await until(listener, isNudged)
    }
  }

  listen({
    actionCreator: timelineOpened,
    effect: ({ payload }, listener) =>
      selectRoom(getState(), payload.episodeId).watchers === 1 && follow(payload, listener)
  })

  listen({
    actionCreator: timelineClosed,
    effect({ payload: { episodeId } }) {
      if (!selectRoom(getState(), episodeId).visit) link.leave(episodeId)
    }
  })

  const nudgeAll = () => eachRoom(episodeId => catchUpWanted({ episodeId }))
  const mayHaveMissed = [
    isAnyOf(cameOnline, cameToForeground),
    changed(selectLinkId),
    changed(selectView)
  ]
  listen({ predicate: (...args) => mayHaveMissed.some(test => test(...args)), effect: nudgeAll })

  const copyAll = throttle(() => eachRoom(copyTimeline), COPY_EVERY_MS)
  listen({ matcher: isAnyOf(batchArrived, feedRead, draftSent), effect: () => copyAll() })
  listen({
    actionCreator: wentToBackground,
    effect() {
      eachRoom(copyTimeline)
      persistor.flush()
    }
  })
  onStop(copyAll.cancel)
}
