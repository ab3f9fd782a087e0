import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Text } from './Text.jsx'

const MOST_SHOWN = 99

export function CountBadge({ count, style }) {
  const styles = useStyles(makeStyles)
  if (!count) return null
  return (
    <View style={[styles.badge, style]}>
      <Text variant="labelSmall" maxFontSizeMultiplier={1.2} style={styles.label}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  )
}

const makeStyles = ({ colors, fonts, radius }) => ({
  badge: {
    minWidth: fonts.labelSmall.lineHeight + 2,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.onAir
  },
  label: { color: colors.onOnAir }
})
