import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

// A screen stays mounted beneath others, so coming back to it has to refresh it.
export function useOnReturn(refresh) {
  const wasLeft = useRef(false)
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current) refresh()
      return () => (wasLeft.current = true)
    }, [refresh])
  )
}
