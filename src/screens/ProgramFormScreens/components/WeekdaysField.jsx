import { WEEKDAYS } from '@dialglow/rules/slots'
import { xor } from 'es-toolkit'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { asField } from '../../../ui/forms/asField.jsx'
import { Chip, FieldFrame, useFormat } from '../../../ui/index.js'

function WeekdaysControl({ label, error, value, onChange }) {
  const styles = useStyles(makeStyles)
  const format = useFormat()

  return (
    <FieldFrame label={label} error={error}>
      <View role="group" aria-label={label} style={styles.days}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={format.weekdayName(weekday, 'long')}
            selected={value.includes(weekday)}
            onPress={() => onChange(xor(value, [weekday]).sort())}
          >
            {format.weekdayName(weekday, 'short')}
          </Chip>
        ))}
      </View>
    </FieldFrame>
  )
}

export const WeekdaysField = asField(WeekdaysControl)

const makeStyles = ({ space }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space * 0.75 }
})
