import { request } from '../api/index.js'
import { selectUser, userUpdated } from '../session/index.js'

// The server writes its mail and texts in the language that the app is read in.
export const shareLanguage = language => async (dispatch, getState) => {
  if (selectUser(getState()).language === language) return
  const { data } = await dispatch(
    request({ method: 'PUT', path: '/me/language', body: { language } })
  )
  if (data) dispatch(userUpdated({ id: data.id, language }))
}
