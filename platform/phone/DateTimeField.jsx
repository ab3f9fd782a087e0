import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { clamp } from 'date-fns/clamp'
import { maxTime } from 'date-fns/constants'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, View } from 'react-native'

import { useStyles, useTheme } from '../../src/styles/index.js'
import { Icon, Text, Touchable, useFormat } from '../../src/ui/index.js'

// A time of day is picked on a day when no zone's clocks change.
const MODES = {
  date: { icon: 'calendar-outline', pattern: 'yyyy-MM-dd', read: parseISO },
  time: { icon: 'clock-outline', pattern: 'HH:mm', read: time => parseISO(`2001-01-15T${time}`) }
}

// Android's picker is a dialog. iOS's is a wheel that opens under the field.
export function DateTimeField({ mode, label, value, onChange, min, max }) {
  const { t } = useTranslation()
  const { dark } = useTheme()
  const styles = useStyles(makeStyles)
  const format = useFormat()
  const [wheelOpen, setWheelOpen] = useState(false)

  const { icon, pattern, read } = MODES[mode]
  const [date, minimumDate, maximumDate] = [value, min, max].map(text =>
    text ? read(text) : undefined
  )
  const now = read(lightFormat(new Date(), pattern))
  const shown = date ? { date: format.day, time: format.time }[mode](date) : t('general.choose')
  const picker = {
    mode,
    minimumDate,
    maximumDate,
    value: date ?? clamp(now, { start: minimumDate ?? now, end: maximumDate ?? maxTime }),
    onValueChange: (event, picked) => onChange(lightFormat(picked, pattern))
  }

  const open = () => {
    Keyboard.dismiss()
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true })
    // A wheel says nothing until it is turned, so what it opens at counts as picked.
    if (!date) onChange(lightFormat(picker.value, pattern))
    setWheelOpen(!wheelOpen || !date)
  }

  return (
    <View style={styles.field}>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={styles.row}>
        <Text quiet={!date} style={styles.field}>
          {shown}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
      {wheelOpen && date && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={format.locale}
          themeVariant={dark ? 'dark' : 'light'}
          style={styles.wheel}
        />
      )}
    </View>
  )
}

const makeStyles = ({ space }) => ({
  field: { flex: 1 },
  row: {
    minHeight: space * 6,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space * 1.5
  },
  wheel: { alignSelf: 'center' }
})
