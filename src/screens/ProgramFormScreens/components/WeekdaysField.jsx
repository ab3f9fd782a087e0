import { WEEKDAYS } from '@dialglow/rules/slots'
import { chunk, xor } from 'es-toolkit'
import { View } from 'react-native'

import { TOUCH_TARGET, useStyles } from '../../../styles/index.js'
import { asField } from '../../../ui/forms/asField.jsx'
import { FieldFrame, Text, Touchable, useFormat } from '../../../ui/index.js'

// A week too wide for one line breaks in the middle, so that no day is left alone.
const HALVES = chunk(WEEKDAYS, 4)

// Round, unlike chips, so that a week fits on one line.
function Weekday({ weekday, chosen, onPress }) {
  const styles = useStyles(makeStyles)
  const format = useFormat()
  return (
    <Touchable
      role="checkbox"
      aria-label={format.weekdayName(weekday, 'long')}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.day, chosen && styles.chosen]}
    >
      <Text variant="labelLarge" style={chosen && styles.chosenName}>
        {format.weekdayName(weekday, 'short')}
      </Text>
    </Touchable>
  )
}

function WeekdaysControl({ label, error, value, onChange }) {
  const styles = useStyles(makeStyles)
  return (
    <FieldFrame label={label} error={error}>
      <View role="group" aria-label={label} style={styles.week}>
        {HALVES.map(half => (
          <View key={half[0]} style={styles.half}>
            {half.map(weekday => (
              <Weekday
                key={weekday}
                weekday={weekday}
                chosen={value.includes(weekday)}
                onPress={() => onChange(xor(value, [weekday]).sort())}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  )
}

export const WeekdaysField = asField(WeekdaysControl)

const makeStyles = ({ colors, radius, space, textScale }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: space * 0.4 },
  half: { flexDirection: 'row', gap: space * 0.4 },
  day: {
    minWidth: TOUCH_TARGET * Math.max(1, textScale),
    minHeight: TOUCH_TARGET * Math.max(1, textScale),
    alignItems: 'center',
    justifyContent: 'center',
    padding: space / 2,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant
  },
  chosen: { backgroundColor: colors.primary },
  chosenName: { color: colors.onPrimary }
})
