import { request } from '../api/index.js'
import { signedOut } from '../session/index.js'

// The device forgets the account at once, whether or not the server can be told.
export const signOut = () => dispatch => {
  dispatch(request({ method: 'DELETE', path: '/auth/session' }))
  dispatch(signedOut())
}

// Deletes an account that never got as far as a handle.
export const abandonAccount = () => async dispatch => {
  const result = await dispatch(request({ method: 'DELETE', path: '/me' }))
  if (!result.error) dispatch(signedOut())
  return result
}
