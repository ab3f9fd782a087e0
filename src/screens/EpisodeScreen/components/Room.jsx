import { memo, useMemo, useRef } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../../styles/index.js'
import { useFormat } from '../../../ui/index.js'
import { HiddenAhead } from './along/HiddenAhead.jsx'
import { Player } from './along/Player.jsx'
import { ComposerBar } from './composer/ComposerBar.jsx'
import { TimelineDial } from './dial/TimelineDial.jsx'
import { Posts } from './list/Posts.jsx'
import { RoomContext } from './RoomContext.js'
import { clockTimeNear } from './times.js'
import { useRoomActions } from './useRoomActions.js'

// Below this the reactions need the whole row.
const ROOMY_WIDTH = 375
// With less than this above the keyboard, the dial gives its place to the posts.
const ROOMY_HEIGHT = 480

export const Room = memo(function Room({ episode, along, onAir }) {
  const format = useFormat()
  const styles = useStyles(makeStyles)
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height)
  const list = useRef(null)
  const composer = useRef(null)
  const actions = useRoomActions({ episode, along, list, composer })

  const isCramped = width < ROOMY_WIDTH
  const showsDial = !keyboardHeight || height - keyboardHeight >= ROOMY_HEIGHT
  const room = useMemo(() => {
    const clockTime = clockTimeNear(format, episode.startAt)
    return { episode, along, isCramped, format, clockTime, actions }
  }, [episode, along, isCramped, format, actions])

  return (
    <RoomContext value={room}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={styles.stage}>
          {along ? <Player showsDial={showsDial} /> : showsDial && <TimelineDial />}
          <View style={styles.rule} />
          <Posts listRef={list} />
          {along && <HiddenAhead onAir={onAir} />}
        </View>
        <ComposerBar composerRef={composer} />
      </KeyboardAvoidingView>
    </RoomContext>
  )
})

const makeStyles = ({ colors }) => ({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  // Lies over the first row's own line, so the two never show as one thick one.
  rule: { height: 1, marginBottom: -1, zIndex: 1, backgroundColor: colors.outlineVariant }
})
