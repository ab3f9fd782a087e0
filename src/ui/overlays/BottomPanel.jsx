import { useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { useStyles } from '../../styles/index.js'
import { Text } from '../Text.jsx'
import { Backdrop } from './Backdrop.jsx'
import { useWindowInsets } from './OverlayContext.js'

const RISE = 24

export function BottomPanel({ title, label = title, above, children, ...backdrop }) {
  const styles = useStyles(makeStyles)
  const insets = useWindowInsets()

  return (
    <Backdrop label={label} style={{ paddingTop: insets.top }} {...backdrop}>
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Rising style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.lip} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {title ? (
              <Text
                variant="titleLarge"
                role="heading"
                aria-level={2}
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
            ) : null}
            {children}
          </ScrollView>
        </Rising>
      </KeyboardAvoidingView>
      {above}
    </Backdrop>
  )
}

function Rising({ style, children }) {
  const offset = useSharedValue(RISE)
  useEffect(() => offset.set(withTiming(0, { duration: 140 })), [offset])
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  return <Animated.View style={[style, motion]}>{children}</Animated.View>
}

const makeStyles = ({ colors, column, space }) => ({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...column,
    maxWidth: 520,
    maxHeight: '90%',
    borderTopLeftRadius: space * 3,
    borderTopRightRadius: space * 3,
    backgroundColor: colors.elevation.level2
  },
  lip: { height: space * 2 },
  content: { paddingBottom: space * 2 },
  title: { marginHorizontal: space * 2, marginTop: space / 2, marginBottom: space }
})
