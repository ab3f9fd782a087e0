import { EMOJI, EMOJI_KEYS } from '@dialglow/rules/posts'
import { memo, startTransition, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'
import Animated from 'react-native-reanimated'
import useLatestCallback from 'use-latest-callback'

import { TOUCH_TARGET, useStyles, useTheme } from '../../../../styles/index.js'
import { Touchable } from '../../../../ui/index.js'
import { ROW_INDENT } from '../../../components/PostFrame.jsx'
import { useRoom } from '../RoomContext.js'

const scaled = scale => ({ transform: [{ scale }] })
const POP = {
  animationName: { from: scaled(1), '45%': scaled(1.5), to: scaled(1) },
  animationDuration: 280
}

// Always the same five places, so that a thumb finds them without looking.
export function Reactions({ post }) {
  const { t } = useTranslation()
  const { reducedMotion } = useTheme()
  const styles = useStyles(makeStyles)
  const { format, isCramped, actions } = useRoom()
  const [tapped, setTapped] = useState(null)

  const onPress = useLatestCallback(emojiKey => {
    // The count is drawn first: the pop costs as much again, and can wait a frame.
    if (!reducedMotion) startTransition(() => setTapped({ postId: post.id, emojiKey }))
    actions.react(post, emojiKey)
  })

  return (
    <View style={[styles.bar, isCramped && styles.fullWidth]}>
      {EMOJI_KEYS.map(emojiKey => {
        const isMine = post.myReactions.includes(emojiKey)
        return (
          <Reaction
            key={emojiKey}
            emojiKey={emojiKey}
            count={post.reactionCounts[emojiKey]}
            isMine={isMine}
            pops={isMine && tapped?.postId === post.id && tapped.emojiKey === emojiKey}
            {...{ onPress, t, format, styles }}
          />
        )
      })}
    </View>
  )
}

const Reaction = memo(function Reaction(props) {
  const { emojiKey, count, isMine, pops, onPress, t, format, styles } = props
  const emoji = (
    <Text allowFontScaling={false} style={styles.emoji}>
      {EMOJI[emojiKey]}
    </Text>
  )

  return (
    <Touchable
      aria-label={`${t(`post.reactions.${emojiKey}`)}, ${count}`}
      aria-pressed={isMine}
      accessibilityState={{ selected: isMine }}
      onPress={() => onPress(emojiKey)}
      style={styles.target}
    >
      <View style={[styles.chip, count > 0 && styles.counted, isMine && styles.mine]}>
        {pops ? <Animated.View style={POP}>{emoji}</Animated.View> : emoji}
        {count > 0 && (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.count}>
            {format.compact(count)}
          </Text>
        )}
      </View>
    </Touchable>
  )
})

const GAP = 5

const makeStyles = ({ colors, faces, radius }) => ({
  bar: { flexDirection: 'row', maxWidth: 380, marginHorizontal: -GAP / 2, marginTop: 2 },
  fullWidth: { marginLeft: -ROW_INDENT - GAP / 2 },
  target: {
    flex: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: GAP / 2,
    borderRadius: radius.full
  },
  chip: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outlineVariant
  },
  counted: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  mine: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  emoji: { fontSize: 15, lineHeight: 20, color: colors.onSurface, userSelect: 'none' },
  count: { ...faces.regular, fontSize: 13, color: colors.onSurface, userSelect: 'none' }
})
