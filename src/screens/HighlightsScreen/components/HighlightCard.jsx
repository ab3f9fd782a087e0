import { BUCKET_SECONDS } from '@dialglow/rules/buckets'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Avatar, Card, Icon, Text, useFormat } from '../../../ui/index.js'
import { Meter } from '../../components/Meter.jsx'
import { ReactionTally } from '../../components/ReactionTally.jsx'

const SIDE = 36

export function HighlightCard({ moment, count, post, isMuted, rank, intensity, onPress }) {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles(makeStyles)

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Text variant="headlineMedium" style={styles.rank}>
          {rank}
        </Text>
        <View style={styles.grows}>
          <Text variant="titleMedium">
            {t('highlights.stretch', {
              from: format.moment(moment),
              to: format.moment(moment + BUCKET_SECONDS)
            })}
          </Text>
          <Text quiet variant="bodyMedium">
            {t('highlights.reactions', { count })}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <Meter share={intensity} />
      {isMuted ? (
        <Text quiet variant="bodyMedium">
          {t('highlights.muted')}
        </Text>
      ) : (
        <View style={styles.post}>
          <Avatar handle={post.authorHandle} size={SIDE} />
          <View style={[styles.grows, styles.words]}>
            <Text variant="titleSmall" numberOfLines={1}>
              {post.authorHandle}
            </Text>
            <Text numberOfLines={6}>{post.text}</Text>
            <ReactionTally counts={post.reactionCounts} />
          </View>
        </View>
      )}
    </Card>
  )
}

const makeStyles = ({ colors, space }) => ({
  card: { gap: space * 1.5, paddingTop: space * 1.5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  rank: { minWidth: SIDE, textAlign: 'center', color: colors.primary },
  grows: { flex: 1 },
  post: { flexDirection: 'row', gap: space * 1.5 },
  words: { gap: space / 4 }
})
