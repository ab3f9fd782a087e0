import { laterCursor } from '@dialglow/rules/posts'
import { keyBy, omit } from 'es-toolkit'

import { draftSent } from '../drafts/draftsSlice.js'
import { signedOut } from '../session/sessionSlice.js'
import * as actions from './actions.js'
import { postChange } from './changes.js'
import { applyChanges, extend, isAtEnd, movePlayhead, newRoom, replace } from './room.js'

const nudged = (room, fields) => ({ ...room, ...fields, nudges: room.nudges + 1 })

const targeted = (room, postId) => ({ ...room, target: { postId }, placeId: postId, unseen: 0 })

const ROOM_REDUCERS = {
  [actions.timelineOpened]: room => ({ ...room, watchers: room.watchers + 1 }),
  [actions.timelineClosed]: room => ({ ...room, watchers: room.watchers - 1 }),
  [actions.timelineGone]: ({ visit, watchers, nudges }, { error }) => ({
    ...newRoom({ visit }),
    status: 'gone',
    error,
    watchers,
    nudges
  }),

  [actions.orderSwitched]: ({ visit, watchers, nudges, stats }, { at, copy }) =>
    nudged({ ...openedRoom({ visit, at, copy }), watchers, nudges, stats }),

  [actions.placeChanged]: (room, { postId = null }) =>
    postId === room.placeId
      ? room
      : { ...room, placeId: postId, unseen: postId === null && isAtEnd(room) ? 0 : room.unseen },
  [actions.playheadMoved]: (room, { moment }) => movePlayhead(room, moment),
  [actions.postTargeted]: (room, { postId }) => ({ ...targeted(room, postId), paging: null }),

  [actions.pageAsked]: (room, { paging }) => ({ ...room, paging, pagingError: null }),

  [actions.pageLoaded](room, { paging, page, bounds }) {
    const next = { ...room, paging: null }
    if (paging.kind !== 'jump') {
      return page.view === room.view ? extend(next, page, bounds) : nudged(next)
    }
    const placed = paging.inPlace ? next : targeted(next, page.anchorId ?? null)
    // A reload that was wanted after this page was asked for is still to do.
    const reload = room.reload === paging.reload ? null : room.reload
    return { ...replace(placed, page, bounds), status: 'ready', error: null, reload }
  },

  [actions.pageFailed]: (room, { error }) =>
    room.status === 'ready'
      ? { ...room, paging: null, pagingError: room.paging.inPlace ? null : error }
      : { ...room, paging: null, status: 'failed', error },

  // The link's cursors count only once the room has caught up on that link.
  [actions.batchArrived]: (room, { changes, cursor, linkId }) =>
    applyChanges(room, changes, linkId !== null && linkId === room.liveOn ? cursor : null),

  [actions.feedRead](room, { changes, cursor, view, caughtUp }) {
    if (view !== room.view) return room
    const next = applyChanges(room, changes, cursor)
    if (!caughtUp) return next
    const recheck = room.recheck === caughtUp.recheck ? null : room.recheck
    return { ...next, liveOn: caughtUp.linkId, recheck }
  },

  [actions.writeAnswered]: (room, { change }) => applyChanges(room, [change]),

  [draftSent](room, { post }) {
    const next = post.deleted ? room : applyChanges(room, [postChange(post)])
    // With no link, others' posts just before this one would be missing until the next poll.
    return room.liveOn === null ? nudged(next) : next
  },

  [actions.statsArrived](room, { items, startAt, version, listeners }) {
    const held = room.stats?.startAt === startAt ? room.stats?.buckets : {}
    const fresh = items.map(bucket => ({ ...bucket, version }))
    const buckets = { ...held, ...keyBy(fresh, bucket => bucket.index) }
    return {
      ...room,
      stats: { startAt, listeners, buckets: items.length > 0 ? buckets : held }
    }
  },

  [actions.catchUpWanted]: room =>
    nudged(room, room.status === 'failed' && { status: 'loading', error: null }),

  [actions.recheckWanted](room, { since }) {
    if (since === null) return room
    const held = room.recheck?.since ?? since
    return nudged(room, { recheck: { since: laterCursor(held, since) === held ? since : held } })
  },

  [actions.reloadWanted]: room =>
    nudged(room, {
      view: null,
      recheck: null,
      reload: { inPlace: room.status === 'ready', ...room.reload }
    })
}

function openedRoom({ visit, at, copy }) {
  const room = newRoom({ visit, at })
  if (!copy) return room
  const { hasOlder, view } = copy
  // Whatever the server says comes before the device's copy, even after going back to a backup.
  const items = copy.items.map(post => ({ ...post, version: 0 }))
  const stretch = { along: false, from: hasOlder ? items[0].seq : -Infinity, to: Infinity }
  return {
    ...replace(targeted(room, null), { items, view, cursor: null }, stretch),
    status: 'ready',
    reload: { inPlace: true }
  }
}

// The open rooms, by episode. No Immer here: it would walk every held post on each batch.
export function timelineReducer(rooms = {}, { type, payload }) {
  if (type === signedOut.type) return {}
  const reduce = ROOM_REDUCERS[type]
  if (!reduce) return rooms

  const { episodeId } = payload
  const room = rooms[episodeId]
  if (!room) {
    return type === actions.timelineOpened.type
      ? { ...rooms, [episodeId]: openedRoom(payload) }
      : rooms
  }
  const next = reduce(room, payload)
  if (next === room) return rooms
  return next.watchers === 0 ? omit(rooms, [episodeId]) : { ...rooms, [episodeId]: next }
}
