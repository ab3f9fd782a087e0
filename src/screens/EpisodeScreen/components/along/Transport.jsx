import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { changeSpeed, pause, play, seekBy, SPEEDS } from '../../../../store/listening/index.js'
import { TOUCH_TARGET, useStyles, useTheme } from '../../../../styles/index.js'
import { IconButton, Text, Touchable } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'
import { GoToSheet } from './GoToSheet.jsx'

const SKIP_SECONDS = 15
// Five buttons leave a small phone no room for larger words.
const FIXED_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1 }

export function Transport({ playback, moment }) {
  const { t } = useTranslation()
  const color = useTheme().colors.onSurface
  const styles = useStyles(makeStyles)
  const dispatch = useDispatch()
  const { episode, format, isCramped, actions } = useRoom()
  const [isTyping, setIsTyping] = useState(false)

  const { playing, speed } = playback
  const time = format.moment(moment)
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]
  const skip = seconds => {
    dispatch(seekBy(episode.id, seconds))
    actions.showLatest()
  }

  return (
    <View style={[styles.transport, isCramped && styles.cramped]}>
      <Touchable
        aria-label={t('along.typeTime', { time })}
        onPress={() => setIsTyping(true)}
        style={styles.clock}
      >
        <Text variant="titleLarge" style={styles.time} {...FIXED_LINE}>
          {time}
        </Text>
        <Text quiet variant="bodySmall" style={styles.state} {...FIXED_LINE}>
          {playing ? t('along.playing') : t('along.paused')}
        </Text>
      </Touchable>
      <IconButton
        icon="rewind-15"
        size={28}
        color={color}
        label={t('along.back')}
        onPress={() => skip(-SKIP_SECONDS)}
      />
      <IconButton
        mode="contained"
        icon={playing ? 'pause' : 'play'}
        size={26}
        label={playing ? t('along.pause') : t('along.play')}
        onPress={() => dispatch(playing ? pause(episode.id) : play(episode.id))}
      />
      <IconButton
        icon="fast-forward-15"
        size={28}
        color={color}
        label={t('along.forward')}
        onPress={() => skip(SKIP_SECONDS)}
      />
      <Touchable
        aria-label={t('along.speed', { speed })}
        onPress={() => dispatch(changeSpeed(episode.id, nextSpeed))}
        style={styles.speed}
      >
        <Text style={styles.speedLabel} {...FIXED_LINE}>{`${speed}×`}</Text>
      </Touchable>
      <IconButton
        icon="close"
        color={color}
        label={t('along.stop')}
        onPress={actions.stopListeningAlong}
      />
      {isTyping && <GoToSheet aired={playback.aired} onDismiss={() => setIsTyping(false)} />}
    </View>
  )
}

const makeStyles = ({ faces, radius, space }) => ({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 0.75,
    marginTop: -space / 2,
    paddingLeft: space * 2.5,
    paddingRight: space,
    paddingBottom: space
  },
  cramped: { gap: 0, paddingLeft: space * 1.75, paddingRight: 0 },
  clock: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.small },
  time: { fontSize: 20, lineHeight: 25, fontVariant: ['tabular-nums'] },
  state: { fontSize: 12, lineHeight: 16 },
  speed: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full
  },
  speedLabel: { ...faces.bold, fontSize: 15 }
})
