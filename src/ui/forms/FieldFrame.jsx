import { useContext, useEffect, useRef } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Text } from '../Text.jsx'
import { FaultsContext } from './FaultsContext.js'

// The label above a control, and its hint or error below. The control speaks the label itself.
export function FieldFrame({ label, hint, error, noteId, counter, style, children }) {
  const styles = useStyles(makeStyles)
  const faults = useContext(FaultsContext)
  const frame = useRef(null)
  const note = error || hint

  useEffect(() => {
    if (!error) return
    const view = frame.current
    AccessibilityInfo.announceForAccessibility(error)
    faults.add(view)
    return () => faults.delete(view)
  }, [error, faults])

  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
      {label ? (
        <Text variant="titleSmall" aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {note || counter ? (
        <View style={styles.foot}>
          <Text
            key={error ? 'error' : 'hint'}
            id={noteId}
            variant="bodyMedium"
            quiet
            role={error ? 'alert' : undefined}
            style={[styles.note, error && styles.error]}
          >
            {note}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  frame: { gap: space * 0.75 },
  foot: { flexDirection: 'row', gap: space * 2 },
  note: { flex: 1, minWidth: 0 },
  error: { color: colors.error }
})
