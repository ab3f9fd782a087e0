import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useStyles, useTheme } from '../../../styles/index.js'
import { Avatar, IconButton, Text, useFormat } from '../../../ui/index.js'

export function ProfileCard({ user, onChangeHandle }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const format = useFormat()
  const { width } = useWindowDimensions()

  return (
    <View style={styles.profile}>
      <Avatar handle={user.handle} size={width < 360 ? 48 : 64} />
      <View style={styles.words}>
        <Text variant={user.handle.length > 12 ? 'titleLarge' : 'headlineSmall'}>
          {user.handle}
        </Text>
        <Text variant="bodyMedium" quiet>
          {t('myPage.since', { month: format.monthAndYear(user.createdAt) })}
        </Text>
      </View>
      {user.status === 'active' && (
        <IconButton
          icon="pencil-outline"
          size={22}
          label={t('handle.change.title')}
          color={colors.onPrimaryContainer}
          onPress={onChangeHandle}
          style={styles.change}
        />
      )}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    paddingVertical: space / 2
  },
  words: { flex: 1 },
  change: { backgroundColor: colors.primaryContainer }
})
