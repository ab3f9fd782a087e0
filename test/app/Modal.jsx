import { useEffect, useRef } from 'react'
import { View } from 'react-native'

// React Native's own mock never says that it has been dismissed, as iOS does.
export default function Modal({ visible = true, onDismiss, ...props }) {
  const wasVisible = useRef(visible)
  useEffect(() => {
    const dismissed = wasVisible.current && !visible
    wasVisible.current = visible
    if (dismissed) onDismiss?.()
  })
  return visible ? <View testID="modal" {...props} /> : null
}
