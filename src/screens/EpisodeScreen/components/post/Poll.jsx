import { sum } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useServerNow } from '../../../../store/runtime/index.js'
import { selectUserId } from '../../../../store/session/index.js'
import { TOUCH_TARGET, useStyles, useTheme } from '../../../../styles/index.js'
import { Button, Icon, Text, Touchable } from '../../../../ui/index.js'
import { ROW_INDENT } from '../../../components/PostFrame.jsx'
import { useRoom } from '../RoomContext.js'

// Voting changes no heights, so the room doesn't shift when the results come in.
export function Poll({ post }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { format, isCramped, actions } = useRoom()
  const isAuthor = useSelector(selectUserId) === post.authorId
  const now = useServerNow()

  const { options, counts, myVote, closed, closesAt } = post.poll
  const total = counts && sum(counts)
  const ending = () => {
    if (closed) return t('poll.closed')
    if (!closesAt) return t('poll.open')
    if (new Date(closesAt) - now < 60_000) return t('poll.closing')
    return t('poll.closes', { when: format.relative(closesAt, now) })
  }

  return (
    <View
      role="group"
      aria-label={t('poll.title')}
      style={[styles.poll, isCramped && styles.fullWidth]}
    >
      {options.map((option, index) => (
        <Option
          key={index}
          option={option}
          percent={counts && Math.round((100 * counts[index]) / (total || 1))}
          isMine={myVote === index}
          onPress={() => actions.vote(post, index)}
        />
      ))}
      <View style={styles.foot}>
        <Text quiet variant="bodyMedium" style={styles.summary}>
          {`${counts ? t('poll.votes', { count: total }) : t('poll.voteToSee')} · ${ending()}`}
        </Text>
        {isAuthor && !closed && (
          <Button mode="text" onPress={() => actions.closePoll(post)} style={styles.close}>
            {t('poll.close')}
          </Button>
        )}
      </View>
    </View>
  )
}

function Option({ option, percent, isMine, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const hasResult = percent !== null
  const spoken = hasResult ? (isMine ? 'poll.myResult' : 'poll.result') : 'poll.voteFor'

  return (
    <Touchable
      aria-label={t(spoken, { option, percent })}
      onPress={onPress}
      style={[styles.option, !hasResult && styles.choice]}
    >
      {hasResult && <View style={[styles.bar, isMine && styles.myBar, { width: `${percent}%` }]} />}
      <View style={styles.line}>
        <Text variant="titleSmall" style={[styles.label, !hasResult && styles.choiceLabel]}>
          {option}
        </Text>
        <View style={styles.tick}>
          {isMine && <Icon name="check-circle" size={16} color={colors.onSurface} />}
        </View>
        <Text variant="titleSmall" style={styles.percent}>
          {hasResult ? `${percent}%` : ''}
        </Text>
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, space, textScale }) => ({
  poll: { gap: space * 0.75, marginTop: space },
  fullWidth: { marginLeft: -ROW_INDENT },
  option: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant
  },
  choice: { borderColor: colors.outline },
  choiceLabel: { color: colors.primary },
  bar: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surfaceVariant },
  myBar: { backgroundColor: colors.primaryContainer },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space / 2,
    paddingHorizontal: space * 1.5,
    paddingVertical: space / 2
  },
  label: { flexShrink: 1, minWidth: 0 },
  tick: { minWidth: 16, flexGrow: 1 },
  percent: { minWidth: 36 * textScale, textAlign: 'right' },
  foot: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  close: { marginRight: -space * 1.5, marginVertical: -space / 2 }
})
