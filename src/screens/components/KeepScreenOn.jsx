import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { useServices } from '../../services/ServicesContext.js'
import { selectSettings } from '../../store/settings/index.js'

// Holds the display awake while its screen is in front, if the listener has asked for that.
export function KeepScreenOn() {
  const { keepAwake } = useServices()
  const wanted = useSelector(state => selectSettings(state).keepAwake)
  const focused = useIsFocused()

  useEffect(() => (wanted && focused ? keepAwake() : undefined), [wanted, focused, keepAwake])
  return null
}
