import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Text } from './Text.jsx'

export function OnAirBadge({ style }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <View style={[styles.badge, style]}>
      <Text variant="labelSmall" style={styles.label}>
        {t('general.onAir')}
      </Text>
    </View>
  )
}

const makeStyles = ({ colors, faces, space }) => ({
  badge: { paddingHorizontal: space * 0.75, borderRadius: 4, backgroundColor: colors.onAir },
  label: { ...faces.bold, color: colors.onOnAir, letterSpacing: 0.6, textTransform: 'uppercase' }
})
