import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { useErrorMessage, useToast } from '../../ui/index.js'

// Dispatches one of the timeline's thunks, and says why if it is refused.
export function useTry() {
  const dispatch = useDispatch()
  const toast = useToast()
  const errorMessage = useErrorMessage()

  return useCallback(
    async thunk => {
      const { error } = await dispatch(thunk)
      if (error) toast(errorMessage(error))
    },
    [dispatch, toast, errorMessage]
  )
}
