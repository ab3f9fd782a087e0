import { feedRead, reloadWanted, timelineGone } from './actions.js'
import { changesSince } from './changes.js'
import { readPosts } from './readPosts.js'
import { selectRoom } from './selectors.js'
import { LARGEST_PAGE } from './stretch.js'

// Past this many pages of changes, it is quicker to read the room afresh.
const MOST_PAGES = 3

// Reads the feed from the room's cursor to its end. `linkId` is the link that had joined the room
// beforehand, if any, and can carry on from there.
export const catchUp = (episodeId, linkId) => async (dispatch, getState) => {
  const { visit, cursor, recheck } = selectRoom(getState(), episodeId)
  let since = recheck?.since ?? cursor

  for (let pages = 0; pages < MOST_PAGES; pages++) {
    const { data, error } = await dispatch(readPosts(episodeId, { since, limit: LARGEST_PAGE }))
    if (selectRoom(getState(), episodeId).visit !== visit) return {}
    // The cursor is ahead of the feed: the server has gone back to a backup.
    if (error?.status === 400) break
    if (error?.status === 404) dispatch(timelineGone({ episodeId, error }))
    if (error) return { error }

    const { view, more } = data
    const caughtUp = !more && { linkId, recheck }
    since = data.cursor
    dispatch(feedRead({ episodeId, changes: changesSince(data), cursor: since, view, caughtUp }))
    if (caughtUp) return {}
  }
  dispatch(reloadWanted({ episodeId }))
  return {}
}
