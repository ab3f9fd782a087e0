import { isEqual } from 'es-toolkit'

import { request } from '../api/request.js'
import { selectUser, userUpdated } from './sessionSlice.js'

// Learns of a changed status, role or `view`, or that the session has ended.
export const refreshUser = () => async (dispatch, getState) => {
  const user = selectUser(getState())
  if (!user) return {}
  const result = await dispatch(request({ path: '/me' }))
  if (result.error) return result
  // The answer may be older than what has been learned meanwhile.
  if (!isEqual(user, selectUser(getState()))) return dispatch(refreshUser())
  dispatch(userUpdated(result.data))
  return result
}
