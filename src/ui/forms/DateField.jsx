import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices } from '../../services/ServicesContext.js'
import { useStyles } from '../../styles/index.js'
import { IconButton } from '../IconButton.jsx'
import { asField } from './asField.jsx'
import { FieldFrame } from './FieldFrame.jsx'
import { makeWellStyles } from './wellStyles.js'

// The value is 'YYYY-MM-DD' or 'HH:mm', by `mode`, and null while empty.
function DateControl({
  ref,
  mode = 'date',
  label,
  hint,
  error,
  min,
  max,
  clearable,
  value,
  onChange,
  style
}) {
  const { t } = useTranslation()
  const { DateTimeField } = useServices()
  const styles = useStyles(makeWellStyles)

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={[styles.well, error && styles.invalid]}>
        <DateTimeField
          ref={ref}
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
          min={min}
          max={max}
          error={error}
          style={styles.input}
        />
        {clearable && value ? (
          <IconButton
            icon="close"
            size={20}
            label={t('general.clear')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  )
}

export const DateField = asField(DateControl)
