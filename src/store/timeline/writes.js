import { OFFLINE, api, request } from '../api/index.js'
import { connectionDoubted, selectOnline } from '../runtime/index.js'
import { catchUpWanted, recheckWanted, writeAnswered } from './actions.js'
import { pollChange, reactionChange, removal } from './changes.js'
import { forgetCopyOfPost } from './copies.js'
import { selectPost, selectRoom } from './selectors.js'
import { tapSettled, tapped } from './tapsSlice.js'

// Unlike a post, these aren't queued: offline they say so at once, and change nothing.
const whenOnline = thunk => input => async (dispatch, getState) => {
  if (selectOnline(getState())) return thunk(input, dispatch, getState)
  dispatch(connectionDoubted())
  return { error: OFFLINE }
}

const write = (episodeId, call, toChange) => async (dispatch, getState) => {
  const { cursor } = selectRoom(getState(), episodeId)
  const { data, error } = await dispatch(request(call))
  if (!error || error.existing) {
    dispatch(writeAnswered({ episodeId, change: toChange(error?.existing ?? data) }))
  } else if (error.status === 0 || error.status >= 500) {
    // It may have gone through, and only the feed can tell the viewer's own part in it.
    dispatch(recheckWanted({ episodeId, since: cursor }))
  } else if (error.status === 404) {
    dispatch(catchUpWanted({ episodeId }))
  }
  return error ? { error } : {}
}

export const toggleReaction = whenOnline(
  async ({ episodeId, postId, emojiKey }, dispatch, getState) => {
    const post = selectPost(getState(), episodeId, postId)
    if (!post) return {}
    const sending = postId in getState().taps
    const on = !post.myReactions.includes(emojiKey)
    const count = Math.max(0, post.reactionCounts[emojiKey] + (on ? 1 : -1))
    dispatch(tapped({ postId, emojiKey, on, count }))
    return sending ? {} : dispatch(sendTaps(episodeId, postId))
  }
)

// One request at a time for a post, until the server has the last tap of each emoji.
const sendTaps = (episodeId, postId) => async (dispatch, getState) => {
  const waiting = () => getState().taps[postId]
  let outcome = {}
  while (waiting()) {
    const [[emojiKey, { on }]] = Object.entries(waiting())
    const call = { method: on ? 'PUT' : 'DELETE', path: `/posts/${postId}/reactions/${emojiKey}` }
    const result = await dispatch(write(episodeId, call, reactionChange))
    if (waiting()?.[emojiKey]?.on !== on) continue
    dispatch(tapSettled({ postId, emojiKey }))
    if (result.error) outcome = result
  }
  return outcome
}

const writeToPoll = verb =>
  whenOnline(({ episodeId, postId, ...body }, dispatch, getState) => {
    const poll = selectPost(getState(), episodeId, postId)?.poll
    if (!poll) return {}
    const call = { method: 'POST', path: `/polls/${poll.id}/${verb}`, body }
    return dispatch(write(episodeId, call, pollChange))
  })

export const vote = writeToPoll('vote')
export const closePoll = writeToPoll('close')

export const deletePost = whenOnline(async ({ episodeId, postId }, dispatch) => {
  // No version of a deleted post ever comes back.
  const forGood = () => removal({ postId, version: Infinity })
  const call = { method: 'DELETE', path: `/posts/${postId}` }
  const result = await dispatch(write(episodeId, call, forGood))
  if (!result.error) {
    dispatch(api.util.invalidateTags(['MyPosts', { type: 'Highlights', id: episodeId }]))
    dispatch(forgetCopyOfPost(episodeId, postId))
  }
  return result
})
