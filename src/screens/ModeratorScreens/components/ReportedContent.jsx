import { isEqual } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, Tag, Text } from '../../../ui/index.js'
import { ContextPost } from './ContextPost.jsx'
import { Words } from './Words.jsx'
import { useZonedTime } from '../../components/useZonedTime.js'

const TAKEN_DOWN = ['removed', 'deleted', 'cancelled']

const renderPosts = posts => posts.map(post => <ContextPost key={post.id} post={post} />)

// The words as they were reported, lit up among what was said around them.
export function ReportedContent({ report }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const zoned = useZonedTime()
  const { context, meetup, target, versions } = report

  const reported = versions.map(words => ({ label: t('review.asReported'), words }))
  const edited = target && !versions.some(words => isEqual(words, target.words))
  const showNow = versions.length === 0 || (edited && target.status !== 'deleted')
  const now = showNow ? [{ label: t('review.asNow'), words: target?.words }] : []

  return (
    <Card flush>
      {renderPosts(context.before)}
      <View style={styles.reported}>
        {[...reported, ...now].map(({ label, words }, index) => (
          <View key={index} style={styles.version}>
            <Text variant="titleSmall" style={styles.label}>
              {label}
            </Text>
            <Words words={words} />
          </View>
        ))}
        {meetup && (
          <Text variant="bodyMedium" quiet>
            {t('review.meetupFacts', {
              when: zoned.dateTime(meetup.startsAt, meetup.timeZone),
              count: meetup.attendeeCount
            })}
          </Text>
        )}
        {TAKEN_DOWN.includes(target?.status) && (
          <View style={styles.status}>
            <Tag tone="selected" label={t(`review.status.${target.status}`)} />
          </View>
        )}
      </View>
      {renderPosts([...context.after, ...context.recent])}
    </Card>
  )
}

const makeStyles = ({ colors, space }) => ({
  reported: {
    gap: space * 1.5,
    padding: space * 2,
    backgroundColor: colors.surfaceVariant
  },
  version: { gap: space / 2 },
  label: { color: colors.primary },
  status: { flexDirection: 'row' }
})
