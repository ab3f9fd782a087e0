import { api, pagedList, request } from '../api/index.js'
import { refreshUser, signedOut } from '../session/index.js'
import { setMutedWords } from '../settings/index.js'

export const { useGetProfileQuery, useGetBlocksInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      query: userId => ({ path: `/users/${encodeURIComponent(userId)}` })
    }),
    getBlocks: pagedList(build, { query: () => ({ path: '/me/blocks' }) })
  })
})

// These raise the listener's `view`, and learning of that resets the whole API cache. So they are
// plain requests, which the reset can't cut short.
const changeView = call => async dispatch => {
  const result = await dispatch(request(call))
  if (!result.error) dispatch(refreshUser())
  return result
}

const blockPath = userId => `/me/blocks/${encodeURIComponent(userId)}`

export const blockUser = userId => changeView({ method: 'PUT', path: blockPath(userId) })

export const unblockUser = userId => changeView({ method: 'DELETE', path: blockPath(userId) })

export const sendReport = body => changeView({ method: 'POST', path: '/reports', body })

export const deleteAccount = () => async dispatch => {
  const result = await dispatch(request({ method: 'DELETE', path: '/me' }))
  if (result.error) return result
  dispatch(setMutedWords([]))
  dispatch(signedOut())
  return result
}
