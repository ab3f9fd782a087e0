import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'
import { dropWhile } from 'es-toolkit'
import { shallowEqual } from 'react-redux'

import { isPostMuted } from '../../tools/mutedWords.js'
import { selectLinkId, selectOnline } from '../runtime/index.js'
import { selectUserId } from '../session/sessionSlice.js'
import { selectMutedWords } from '../settings/index.js'
import { bodyOf, postOf } from './changes.js'
import { isAtEnd, newRoom, shownCount } from './room.js'
import { momentOfKey } from './stretch.js'
import { withTaps } from './tapsSlice.js'

const UNOPENED = newRoom({})

export const selectOpenEpisodeIds = state => Object.keys(state.timeline)

export const selectRoom = (state, episodeId) => state.timeline[episodeId] ?? UNOPENED

const fromRoom = pick => (state, episodeId) => pick(selectRoom(state, episodeId))

// Hands back an earlier result that is equal, for the few rooms that may be open at once.
export const KEEPING_EQUAL_RESULTS = {
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 8, resultEqualityCheck: shallowEqual }
}

export const selectTimeline = createSelector(
  [selectRoom],
  room => ({
    status: room.status,
    error: room.error,
    along: room.stretch.along,
    hasOlder: room.status === 'ready' && room.stretch.from !== -Infinity,
    hasNewer: room.status === 'ready' && !isAtEnd(room),
    paging: room.paging && !room.paging.inPlace ? room.paging.kind : null,
    pagingError: room.pagingError,
    target: room.target
  }),
  KEEPING_EQUAL_RESULTS
)

const hasMutedWord = weakMapMemoize(isPostMuted)

export const selectPostIds = createSelector(
  [fromRoom(room => room.list), fromRoom(shownCount), selectMutedWords, selectUserId],
  (list, count, mutedWords, userId) =>
    list
      .slice(0, count)
      .filter(post => post.authorId === userId || !hasMutedWord(post, mutedWords))
      .map(post => post.id),
  KEEPING_EQUAL_RESULTS
)

// Where a jump lands: on its post, or if that is muted on the next one that isn't.
export const selectLandingId = createSelector(
  [fromRoom(room => room.list), fromRoom(room => room.target?.postId), selectPostIds],
  (list, targetId, ids) =>
    dropWhile(list, post => post.id !== targetId).find(post => ids.includes(post.id))?.id,
  KEEPING_EQUAL_RESULTS
)

// Listening along with no connection, the needle has left the posts that the device has.
export function selectIsOutOfReach(state, episodeId) {
  const { stretch, playhead } = selectRoom(state, episodeId)
  const isLoaded = momentOfKey(stretch.from) <= playhead && playhead <= momentOfKey(stretch.to)
  return stretch.along && !isLoaded && !selectOnline(state)
}

const shownPost = weakMapMemoize((entry, taps, hidesQuote) => {
  const post = withTaps(postOf(entry), taps)
  return hidesQuote ? { ...post, replyTo: null } : post
})

export function selectPost(state, episodeId, postId) {
  const { entries, stretch, playhead } = selectRoom(state, episodeId)
  const body = bodyOf(entries.get(postId))
  if (!body) return undefined
  const quote = body.replyTo
  const spoils = () => stretch.along && (quote.moment ?? Infinity) > playhead
  const hidesQuote = Boolean(quote) && (spoils() || hasMutedWord(quote, selectMutedWords(state)))
  return shownPost(entries.get(postId), state.taps[postId], hidesQuote)
}

export const selectUnseenCount = fromRoom(room => room.unseen)

export const selectListeners = (state, episodeId) =>
  selectLinkId(state) === null ? null : (selectRoom(state, episodeId).stats?.listeners ?? null)

export const selectPlaceTime = fromRoom(
  room => (bodyOf(room.entries.get(room.placeId)) ?? room.list.at(-1))?.createdAt
)
