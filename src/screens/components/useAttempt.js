import { useCallback } from 'react'

import { useErrorMessage, useToast } from '../../ui/index.js'

// Waits for a mutation, says how it went, and resolves to whether it worked.
export function useAttempt() {
  const toast = useToast()
  const errorMessage = useErrorMessage()

  return useCallback(
    async (mutation, doneMessage, toastOptions) => {
      const { error } = await mutation
      if (error) toast(errorMessage(error))
      else toast(doneMessage, toastOptions)
      return !error
    },
    [errorMessage, toast]
  )
}
