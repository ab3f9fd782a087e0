import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles/index.js'
import { Icon, Text } from '../../../ui/index.js'

const POINTS = { kind: 'heart-outline', private: 'lock-outline', report: 'flag-outline' }

export function GuidelinesSummary() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.points}>
      {Object.entries(POINTS).map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} size={28} color={colors.primary} />
          <View style={styles.words}>
            <Text variant="titleMedium">{t(`guidelines.summary.${point}.title`)}</Text>
            <Text variant="bodyMedium" quiet>
              {t(`guidelines.summary.${point}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

const makeStyles = ({ space }) => ({
  points: { gap: space * 2 },
  point: { flexDirection: 'row', alignItems: 'center', gap: space * 2 },
  words: { flex: 1 }
})
