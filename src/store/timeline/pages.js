import { nanoid } from '@reduxjs/toolkit'

import { selectMoment } from '../listening/selectors.js'
import {
  catchUpWanted,
  orderSwitched,
  pageAsked,
  pageFailed,
  pageLoaded,
  postTargeted,
  timelineClosed,
  timelineGone,
  timelineOpened
} from './actions.js'
import { copyTimeline, readTimelineCopy } from './copies.js'
import { readPosts } from './readPosts.js'
import { isAtEnd, isFollowing } from './room.js'
import { selectRoom } from './selectors.js'
import { readAgainUpTo, readAround, readNewer, readOlder, readUpToMoment } from './stretch.js'

// `at` is `{ postId }`, `{ time }`, `{ along: true }`, or nothing for the latest posts.
const isLatest = at => !at?.postId && !at?.time && !at?.along

// Keeps the episode's timeline in step with the server until the returned function is called.
export const openTimeline = (episodeId, at) => (dispatch, getState) => {
  const { visit: held, stretch } = selectRoom(getState(), episodeId)
  const visit = held ?? nanoid()
  const copy = isLatest(at) && dispatch(readTimelineCopy(episodeId))
  dispatch(timelineOpened({ episodeId, visit, at, copy }))
  if (held) dispatch(jumpTo(episodeId, at))

  return function close() {
    if (selectRoom(getState(), episodeId).visit !== visit) return
    dispatch(copyTimeline(episodeId))
    dispatch(timelineClosed({ episodeId }))
    // A screen of the same episode lay under this one, and gets its own order back.
    const left = selectRoom(getState(), episodeId)
    if (held && left.visit && left.stretch.along !== stretch.along) {
      dispatch(jumpTo(episodeId, { along: stretch.along }))
    }
  }
}

export const retryTimeline = episodeId => catchUpWanted({ episodeId })

// A room waits for one page at a time: asking for another gives up on the one before.
const loadPage =
  (episodeId, { query, bounds }, { kind, inPlace = false }) =>
  async (dispatch, getState) => {
    const paging = { kind, inPlace, reload: selectRoom(getState(), episodeId).reload }
    dispatch(pageAsked({ episodeId, paging }))
    const { data: page, error } = await dispatch(readPosts(episodeId, query))
    if (selectRoom(getState(), episodeId).paging !== paging) return {}
    if (error) {
      const gone = error.status === 404 && !query.aroundPost
      dispatch((gone ? timelineGone : pageFailed)({ episodeId, error }))
      return { error }
    }
    dispatch(pageLoaded({ episodeId, paging, page, bounds: bounds(page, query) }))
    if (kind === 'jump') dispatch(copyTimeline(episodeId))
    return {}
  }

const readAt = (state, episodeId, at) =>
  at?.along ? readUpToMoment(selectMoment(state, episodeId)) : readAround(at)

export const jumpTo = (episodeId, at) => async (dispatch, getState) => {
  const room = selectRoom(getState(), episodeId)
  // Listening along begins by emptying the room, so that a slow line shows no spoiler meanwhile.
  if (room.stretch.along !== Boolean(at?.along)) {
    dispatch(copyTimeline(episodeId))
    const copy = isLatest(at) && dispatch(readTimelineCopy(episodeId))
    dispatch(orderSwitched({ episodeId, at, copy }))
    return {}
  }

  const postId = at?.postId ?? null
  const isLoaded = isLatest(at) ? isAtEnd(room) : room.list.some(post => post.id === postId)
  if (room.status === 'ready' && !room.stretch.along && isLoaded) {
    dispatch(postTargeted({ episodeId, postId }))
    return {}
  }
  return dispatch(loadPage(episodeId, readAt(getState(), episodeId, at), { kind: 'jump' }))
}

// Reads the room afresh: where it was opened, or else the stretch that the reader is in.
export const reloadRoom = episodeId => async (dispatch, getState) => {
  const room = selectRoom(getState(), episodeId)
  const { at, inPlace } = room.reload ?? { inPlace: true }
  const load = read => dispatch(loadPage(episodeId, read, { kind: 'jump', inPlace }))

  if (inPlace && !room.stretch.along && !isFollowing(room) && room.list.length > 0) {
    return load(readAgainUpTo(room.list.at(-1)))
  }
  const result = await load(readAt(getState(), episodeId, inPlace ? room.stretch : at))
  // A link that is cut short, or whose post has gone, still opens its room.
  return at?.postId && [400, 404].includes(result.error?.status) ? load(readAround()) : result
}

const extendRoom = (kind, read, isWanted, inPlace) => episodeId => async (dispatch, getState) => {
  const room = selectRoom(getState(), episodeId)
  if (room.reload || room.paging || !isWanted(room)) return {}
  return dispatch(loadPage(episodeId, read(room.stretch), { kind, inPlace }))
}

export const loadOlder = extendRoom('older', readOlder, room => room.stretch.from !== -Infinity)

export const loadNewer = extendRoom('newer', readNewer, room => !isAtEnd(room))

export const readAhead = extendRoom('newer', readNewer, room => room.stretch.to !== Infinity, true)
