import { BUCKET_SECONDS } from '@dialglow/rules/buckets'
import { clamp } from 'es-toolkit'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

import { TOUCH_TARGET, useStyles } from '../../../../styles/index.js'
import { useFormat } from '../../../../ui/index.js'
import { CELL_HEIGHT, CELL_TOP } from './dialSizes.js'

const WIDTH = 3
const KNOB = 11
const STEPS = {
  increment: 15,
  decrement: -15,
  ArrowRight: 15,
  ArrowUp: 15,
  ArrowLeft: -15,
  ArrowDown: -15,
  PageUp: BUCKET_SECONDS,
  PageDown: -BUCKET_SECONDS
}

export function Needle({ x }) {
  const styles = useStyles(makeStyles)
  return <View testID="needle" style={[styles.needle, { left: x - WIDTH / 2 }]} />
}

// A drag only seeks when it is let go, so overshooting on the way spoils nothing.
export function SeekNeedle({ second, pitch, limit, dragged, onDrag, onSeek }) {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles(makeStyles)
  const grabbedAt = useRef(0)

  const secondAt = ({ translationX }) =>
    clamp(Math.round(grabbedAt.current + (translationX / pitch) * BUCKET_SECONDS), 0, limit)
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onBegin: () => {
      grabbedAt.current = second
    },
    onUpdate: event => onDrag(secondAt(event)),
    onDeactivate: event => event.canceled || onSeek(secondAt(event)),
    onFinalize: () => onDrag(null)
  })
  const stepBy = name => name in STEPS && onSeek(second + STEPS[name])
  const x = ((dragged ?? second) / BUCKET_SECONDS) * pitch

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('along.position')}
        aria-valuemin={0}
        aria-valuemax={limit}
        aria-valuenow={second}
        aria-valuetext={format.moment(second)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event => stepBy(event.nativeEvent.actionName)}
        onKeyDown={event => stepBy(event.key)}
        style={[styles.grip, { left: x - TOUCH_TARGET / 2 }]}
      >
        <Needle x={TOUCH_TARGET / 2} />
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  )
}

const makeStyles = ({ colors, radius }) => ({
  needle: {
    position: 'absolute',
    top: CELL_TOP - 5,
    width: WIDTH,
    height: CELL_HEIGHT + 15,
    borderRadius: radius.full,
    backgroundColor: colors.onAir,
    // Keeps it in sight over the darkest bucket.
    boxShadow: '0 0 0 1px rgba(255, 240, 206, 0.7)',
    pointerEvents: 'none'
  },
  grip: { position: 'absolute', top: 0, bottom: 0, width: TOUCH_TARGET, cursor: 'pointer' },
  knob: {
    top: 2,
    width: KNOB,
    height: KNOB,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.onAir
  }
})
