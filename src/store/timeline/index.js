export { placeChanged, postTargeted } from './actions.js'
export { useGetHighlightsQuery, useGetMyPostsInfiniteQuery } from './endpoints.js'
export { jumpTo, loadNewer, loadOlder, openTimeline, retryTimeline } from './pages.js'
export {
  selectIsOutOfReach,
  selectLandingId,
  selectListeners,
  selectPlaceTime,
  selectPost,
  selectPostIds,
  selectTimeline,
  selectUnseenCount
} from './selectors.js'
export { useGetHeatmapQuery } from './useGetHeatmapQuery.js'
export { closePoll, deletePost, toggleReaction, vote } from './writes.js'
