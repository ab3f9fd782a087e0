import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectOnline } from '../../store/runtime/index.js'
import { useStyles, useTheme } from '../../styles/index.js'
import { Icon, Text } from '../../ui/index.js'

export function OfflineBanner({ message }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const online = useSelector(selectOnline)

  return (
    <View aria-live="polite">
      {!online && (
        <View style={styles.banner}>
          <Icon name="cloud-off-outline" size={20} color={colors.onPrimaryContainer} />
          <Text variant="bodyMedium" style={styles.text}>
            {message ?? t('frame.offline')}
          </Text>
        </View>
      )}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.25,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.25,
    backgroundColor: colors.primaryContainer
  },
  text: { flex: 1, color: colors.onPrimaryContainer }
})
