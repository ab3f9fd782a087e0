import { EMOJI_KEYS } from '@dialglow/rules/posts'
import { createSlice } from '@reduxjs/toolkit'
import { mapValues } from 'es-toolkit'

import { signedOut } from '../session/sessionSlice.js'

// Reactions that the server hasn't confirmed: `{ [postId]: { [emojiKey]: { on, count } } }`. The
// count is fixed at the tap, or a batch that overtook the answer would count the tap twice.
export const tapsSlice = createSlice({
  name: 'taps',
  initialState: {},
  reducers: {
    tapped(state, { payload: { postId, emojiKey, on, count } }) {
      state[postId] = { ...state[postId], [emojiKey]: { on, count } }
    },
    tapSettled(state, { payload: { postId, emojiKey } }) {
      delete state[postId][emojiKey]
      if (Object.keys(state[postId]).length === 0) delete state[postId]
    }
  },
  extraReducers: builder => builder.addCase(signedOut, () => ({}))
})

export const { tapped, tapSettled } = tapsSlice.actions

export function withTaps(post, taps) {
  if (!taps) return post
  return {
    ...post,
    reactionCounts: { ...post.reactionCounts, ...mapValues(taps, tap => tap.count) },
    myReactions: EMOJI_KEYS.filter(key => taps[key]?.on ?? post.myReactions.includes(key))
  }
}
