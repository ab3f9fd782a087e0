import { backoffMs } from '../../tools/backoff.js'
import { selectOnline } from '../runtime/index.js'
import { playheadMoved, timelineOpened } from '../timeline/actions.js'
import { jumpTo, readAhead } from '../timeline/pages.js'
import { MOST_ALONG, shownCount } from '../timeline/room.js'
import { selectRoom } from '../timeline/selectors.js'
import { LARGEST_PAGE, momentOfKey } from '../timeline/stretch.js'
import { until } from '../workers.js'
import { msToNextSecond } from './playback.js'
import { selectClocks, selectMoment, selectPlace } from './selectors.js'

// In the listener's own time, so twice as much of the show at double speed.
const READ_AHEAD_SECONDS = 90
// A needle this far past what is loaded starts a new stretch, and doesn't read its way there.
const FAR_SECONDS = 30
const SCREENFUL = 15

// While a room listens along, moves its playhead with the clock and keeps posts loaded around it.
export function followPlayback({ store: { dispatch, getState }, listen }) {
  async function follow({ episodeId, visit }, listener) {
    const room = () => selectRoom(getState(), episodeId)
    const place = () => selectPlace(getState(), episodeId)
    const isClosed = () => room().visit !== visit
    const isAlong = () => room().stretch.along && place()

    async function movePlayhead() {
      const held = place()
      const moment = selectMoment(getState(), episodeId)
      if (moment !== room().playhead) dispatch(playheadMoved({ episodeId, moment }))
      const wait = held.since === null ? undefined : msToNextSecond(held, selectClocks(getState()))
      await until(listener, () => isClosed() || isAlong() !== held, wait)
    }

    function nextRead() {
      const { stretch, playhead, list, paging, reload } = room()
      if (!isAlong() || paging || reload || !selectOnline(getState())) return undefined
      if (Math.abs(playhead - selectMoment(getState(), episodeId)) > 1) return undefined
      const ahead = momentOfKey(stretch.to) - playhead
      const isBare = stretch.from !== -Infinity && shownCount(room()) < SCREENFUL
      if (isBare || ahead < -FAR_SECONDS) return jumpTo(episodeId, { along: true })
      const hasSpace = list.length + LARGEST_PAGE <= MOST_ALONG
      return hasSpace && ahead < READ_AHEAD_SECONDS * place().speed && readAhead(episodeId)
    }

    let failures = 0
    async function read() {
      const { error } = await listener.pause(dispatch(nextRead()))
      failures = error ? failures + 1 : 0
      if (error) await listener.delay(backoffMs(failures, error))
    }

    async function repeat(step, isDue) {
      for (;;) {
        await until(listener, () => isClosed() || isDue())
        if (isClosed()) return
        if (isDue()) await step()
      }
    }

    await Promise.all([repeat(movePlayhead, isAlong), repeat(read, nextRead)])
  }

  listen({
    actionCreator: timelineOpened,
    effect: ({ payload }, listener) =>
      selectRoom(getState(), payload.episodeId).watchers === 1 && follow(payload, listener)
  })
}
