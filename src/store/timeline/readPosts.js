import { request } from '../api/index.js'
import { selectUserId, selectView, userUpdated } from '../session/index.js'

// Reads from an episode's posts. An answer is always for the listener's present `view`.
export const readPosts = (episodeId, query) => async (dispatch, getState) => {
  const view = selectView(getState())
  const path = `/episodes/${encodeURIComponent(episodeId)}/posts`
  const result = await dispatch(request({ path, query }))
  if (result.error || result.data.view === selectView(getState())) return result
  if (view !== selectView(getState())) return dispatch(readPosts(episodeId, query))
  dispatch(userUpdated({ id: selectUserId(getState()), view: result.data.view }))
  return result
}
