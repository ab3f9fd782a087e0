import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

// For a form whose record may exist already: holds the server's 409, and can leave for that record.
export function useClash(form) {
  const navigation = useNavigation()
  const [clash, setClash] = useState()
  const [destination, setDestination] = useState()

  // A render later, when the form no longer asks about unsaved changes.
  useEffect(() => {
    if (destination) navigation.replace(...destination)
  }, [destination, navigation])

  return {
    clash,
    dismiss: () => setClash(undefined),

    catchClash(error) {
      if (error.status !== 409) throw error
      Keyboard.dismiss()
      setClash(error)
    },

    leaveFor(...route) {
      form.reset(form.getValues())
      setClash(undefined)
      setDestination(route)
    }
  }
}
