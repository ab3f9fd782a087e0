import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { usePlayback } from '../../../../store/listening/index.js'
import { useStyles, useTheme } from '../../../../styles/index.js'
import { Button, Icon, Text } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'

// The curtain under the last post, with the way out to the live room or the whole timeline.
export function HiddenAhead({ onAir }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const { episode, format, actions } = useRoom()
  const playback = usePlayback(episode.id)
  if (!playback) return null

  const isOver = playback.moment >= playback.duration
  return (
    <View>
      {/* iOS can't dash one side of a border. */}
      <Svg aria-hidden width="100%" height={1}>
        <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.outline} strokeDasharray="3 3" />
      </Svg>
      <View style={styles.line}>
        <Icon name={isOver ? 'check-circle-outline' : 'eye-off-outline'} size={18} />
        <Text quiet variant="bodySmall" style={styles.words}>
          {isOver ? t('along.over') : t('along.hidden', { time: format.moment(playback.moment) })}
        </Text>
        {(onAir || isOver) && (
          <Button
            mode="text"
            onPress={onAir ? actions.backToLive : actions.stopListeningAlong}
            style={styles.exit}
          >
            {onAir ? t('along.backToLive') : t('along.seeAll')}
          </Button>
        )}
      </View>
    </View>
  )
}

const makeStyles = ({ space }) => ({
  line: {
    minHeight: space * 5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space,
    paddingHorizontal: space * 2
  },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  exit: { marginLeft: 'auto', marginRight: -space }
})
