import { Picker } from '@react-native-picker/picker'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../styles/index.js'
import { asField } from './asField.jsx'
import { FieldFrame } from './FieldFrame.jsx'
import { makeWellStyles } from './wellStyles.js'

function PickerControl({ ref, label, hint, error, options, placeholder, value, onChange, style }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const well = useStyles(makeWellStyles)
  const styles = useStyles(makeStyles)
  const chosen = options.some(option => option.value === value)
  const items = chosen
    ? options
    : [{ value: '', label: placeholder ?? t('general.choose') }, ...options]

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={[well.well, styles.well, error && well.invalid]}>
        <Picker
          ref={ref}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={chosen ? value : ''}
          onValueChange={picked => onChange(picked)}
          dropdownIconColor={colors.onSurfaceVariant}
          style={well.input}
          itemStyle={styles.wheel}
        >
          {items.map(item => (
            <Picker.Item key={item.value} value={item.value} label={item.label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  )
}

export const PickerField = asField(PickerControl)

const makeStyles = ({ colors, fonts, space }) => ({
  well: { paddingRight: space },
  wheel: { height: space * 16, fontSize: fonts.bodyLarge.fontSize, color: colors.onSurface }
})
