import { EMOJI } from '@dialglow/rules/posts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Touchable } from '../../../../ui/index.js'
import { DIAL } from './dialColors.js'
import { CELL_GAP, CELL_HEIGHT, CELL_TOP, LABEL_TOP } from './dialSizes.js'

// The buttons and times that lie over the drawing.
export const DialCells = memo(function DialCells(props) {
  const { cells, first, pitch, labelled, timeOf, onPress } = props
  const styles = useStyles(makeStyles)

  return cells.flatMap(({ kind, index, count, emojiKey }, at) => {
    const left = (first + at) * pitch
    return [
      kind === 'bucket' && (
        <Bucket key={index} {...{ index, count, emojiKey, left, pitch, timeOf, onPress }} />
      ),
      labelled.has(first + at) && (
        <Text
          key={`time ${index}`}
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.time, { left }]}
        >
          {timeOf(index, 'short')}
        </Text>
      )
    ]
  })
})

const Bucket = memo(function Bucket({ index, count, emojiKey, left, pitch, timeOf, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <Touchable
      aria-label={t('dial.bucket', { time: timeOf(index), count })}
      onPress={() => onPress(index)}
      style={[styles.bucket, { left, width: pitch }]}
    >
      {({ pressed }) => (
        <Text allowFontScaling={false} style={[styles.cap, pressed && styles.pressed]}>
          {EMOJI[emojiKey]}
        </Text>
      )}
    </Touchable>
  )
})

const makeStyles = ({ faces, fonts }) => ({
  bucket: { position: 'absolute', top: 0, bottom: 0, paddingTop: CELL_TOP, paddingRight: CELL_GAP },
  cap: {
    height: CELL_HEIGHT,
    overflow: 'hidden',
    borderRadius: 4,
    fontSize: 14,
    lineHeight: CELL_HEIGHT,
    textAlign: 'center',
    userSelect: 'none'
  },
  pressed: { backgroundColor: DIAL.faceTop },
  time: {
    ...fonts.labelSmall,
    ...faces.regular,
    position: 'absolute',
    top: LABEL_TOP,
    color: DIAL.ink,
    pointerEvents: 'none',
    userSelect: 'none'
  }
})
