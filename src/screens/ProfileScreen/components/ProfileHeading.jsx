import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import {
  Avatar,
  Notice,
  Skeleton,
  Tag,
  Text,
  useErrorMessage,
  useFormat
} from '../../../ui/index.js'

const AVATAR_SIZE = 56

export function ProfileHeading({ query, isMe }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()
  const errorMessage = useErrorMessage()
  const { currentData: profile, error, refetch } = query

  if (error) {
    const hidden = error.status === 404
    return (
      <View style={styles.notice}>
        <Notice
          icon={hidden ? 'eye-off-outline' : 'cloud-off-outline'}
          message={hidden ? t('profile.unavailable') : errorMessage(error)}
          actions={hidden ? [] : [{ label: t('general.retry'), onPress: refetch }]}
        />
      </View>
    )
  }

  if (!profile) {
    return (
      <View style={styles.heading} role="progressbar" aria-label={t('general.loading')}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
        <View style={styles.names}>
          <Skeleton width="55%" height={22} />
          <Skeleton width="75%" height={16} />
        </View>
      </View>
    )
  }

  return (
    <View style={styles.heading}>
      <Avatar handle={profile.handle} size={AVATAR_SIZE} />
      <View style={styles.names}>
        <Text variant="titleLarge" role="heading" aria-level={2}>
          {profile.handle}
        </Text>
        <Text variant="bodyMedium" quiet>
          {t('myPage.since', { month: format.monthAndYear(profile.createdAt) })}
        </Text>
      </View>
      {isMe && <Tag label={t('profile.you')} tone="selected" />}
    </View>
  )
}

const makeStyles = ({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space * 2, padding: space * 2 },
  names: { flex: 1, gap: space / 2 },
  notice: { padding: space * 2 }
})
