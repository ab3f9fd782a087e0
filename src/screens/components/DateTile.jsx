import { wallClock } from '@dialglow/rules/clock'
import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Text, useFormat } from '../../ui/index.js'

// A leaf of a calendar, for a day ('YYYY-MM-DD') or for an instant in `timeZone`.
export function DateTile({ date, timeZone }) {
  const styles = useStyles(makeStyles)
  const day = timeZone ? wallClock(date, timeZone).date : date
  return (
    <View style={styles.tile}>
      <Text variant="labelSmall" quiet style={styles.month}>
        {useFormat().month(day)}
      </Text>
      <Text variant="titleLarge">{Number(day.slice(-2))}</Text>
    </View>
  )
}

const makeStyles = ({ colors, radius, space, textScale }) => ({
  tile: {
    minWidth: space * 6.25 * textScale,
    alignItems: 'center',
    padding: space * 0.75,
    borderRadius: radius.medium,
    backgroundColor: colors.surfaceVariant
  },
  month: { textTransform: 'uppercase' }
})
