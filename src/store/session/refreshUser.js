import { request } from '../api/request.js'
import { selectToken, userUpdated } from './sessionSlice.js'

// Learns of a changed status, role or `view`, or that the session has ended.
export const refreshUser = () => async (dispatch, getState) => {
  if (!selectToken(getState())) return {}
  const result = await dispatch(request({ path: '/me' }))
  if (result.data) dispatch(userUpdated(result.data))
  return result
}
