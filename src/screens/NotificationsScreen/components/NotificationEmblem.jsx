import { EMOJI } from '@dialglow/rules/posts'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles/index.js'
import { Avatar, Icon, Text } from '../../../ui/index.js'

const SIZE = 40

const WARM = ['primaryContainer', 'onPrimaryContainer']
const PLAIN = ['surfaceVariant', 'onSurfaceVariant']
const ALARMING = ['errorContainer', 'onErrorContainer']

const EMBLEMS = {
  on_air: ['access-point', 'onAir', 'onOnAir'],
  program_posts: ['forum-outline', ...WARM],
  meetup_changed: ['calendar-edit', ...WARM],
  meetup_reminder: ['calendar-clock', ...WARM],
  meetup_cancelled: ['calendar-remove', ...ALARMING],
  meetup_removed: ['account-minus-outline', ...ALARMING],
  request_approved: ['radio', ...WARM],
  request_rejected: ['radio-off', ...PLAIN],
  report_reviewed: ['shield-check-outline', ...PLAIN]
}

// The person who replied or reacted, marked with what they did. Other kinds have an icon.
export function NotificationEmblem({ notification: { type, handles, emojiKey } }) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)

  if (type in EMBLEMS) {
    const [icon, ground, ink] = EMBLEMS[type]
    return (
      <View style={[styles.disc, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} size={22} color={colors[ink]} />
      </View>
    )
  }

  return (
    <View aria-hidden>
      <Avatar handle={handles[0]} size={SIZE} />
      <View style={[styles.disc, styles.mark]}>
        {emojiKey ? (
          <Text allowFontScaling={false} style={styles.emoji}>
            {EMOJI[emojiKey]}
          </Text>
        ) : (
          <Icon name="reply" size={14} color={colors.onPrimaryContainer} />
        )}
      </View>
    </View>
  )
}

const makeStyles = ({ colors, radius }) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full
  },
  mark: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    width: 25,
    height: 25,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primaryContainer
  },
  emoji: { fontSize: 12, lineHeight: 16, letterSpacing: 0 }
})
