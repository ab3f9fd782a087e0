import { throttle } from 'es-toolkit'
import { useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform } from 'react-native'

// The listener came for the radio, so the room speaks up seldom, and only with a count.
const ANNOUNCE_EVERY_MS = 30_000

// A browser can't tell, and always says yes.
export function useScreenReaderIsOn() {
  const [isOn, setIsOn] = useState(false)
  useEffect(() => {
    if (Platform.OS === 'web') return
    AccessibilityInfo.isScreenReaderEnabled().then(enabled => enabled && setIsOn(true))
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn)
    return () => listener.remove()
  }, [])
  return isOn
}

// Gives the words for a live region, and a function to call with the number of posts that came.
export function useArrivals() {
  const { t } = useTranslation()
  const [announcement, setAnnouncement] = useState(null)
  const untold = useRef(0)

  const announce = useMemo(
    () =>
      throttle(() => {
        const text = t('timeline.arrived', { count: untold.current })
        untold.current = 0
        setAnnouncement(last => ({ text, serial: (last?.serial ?? 0) + 1 }))
        // iOS has no live regions.
        if (Platform.OS === 'ios') {
          AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
        }
      }, ANNOUNCE_EVERY_MS),
    [t]
  )
  useEffect(() => announce.cancel, [announce])

  const noteArrivals = count => {
    untold.current += count
    announce()
  }
  return [announcement, noteArrivals]
}
